import type { ImportKind } from '@sro/domain/imports/importFields';
import { FileLayout, type ImportOptions, type ImportProgress, type ImportResult } from '@sro/domain/imports/schemas';
import { limits } from '@sro/domain/limits';
import { useRef, useState } from 'react';
import { markAllStale } from '@/services/api/api';
import { isProblem } from '@/services/api/ApiError';
import { sendImport } from '@/services/api/sendImport';
import type { PickedFile } from '@/services/pickSpreadsheet';
import { useAppDispatch } from '@/store/hooks';

/** One sending of a file, and how far it has come. With neither a result nor an error, it is under way. */
export interface Attempt {
  file: PickedFile;
  options: ImportOptions;
  layout?: FileLayout;
  progress?: ImportProgress;
  result?: ImportResult;
  error?: unknown;
}

interface Import {
  attempt?: Attempt;
  send: (file: PickedFile, options: ImportOptions) => Promise<void>;
  close: () => void;
}

const TOO_LARGE = { status: 413, code: 'too-large', params: { limit: `${limits.importBytes / 2 ** 20} MB` } };

export function useImport(kind: ImportKind): Import {
  const dispatch = useAppDispatch();
  const [attempt, setAttempt] = useState<Attempt>();
  const latest = useRef<object>(undefined);

  async function send(file: PickedFile, options: ImportOptions): Promise<void> {
    const started = { file, options, layout: attempt?.file === file ? attempt.layout : undefined };
    latest.current = started;
    // The answer to an earlier choice of options may arrive after that to a later one.
    const show = (more: Partial<Attempt>): void =>
      void (latest.current === started && setAttempt({ ...started, ...more }));
    if ((file.size ?? 0) > limits.importBytes) return show({ error: TOO_LARGE });
    show({});
    try {
      const result = await sendImport(kind, file.part, options, (progress) => show({ progress }));
      show({ result, layout: result.layout });
    } catch (error) {
      show({ error, layout: (isProblem(error) && FileLayout.safeParse(error.layout).data) || started.layout });
    }
    if (!options.dryRun) dispatch(markAllStale);
  }

  function close(): void {
    latest.current = undefined;
    setAttempt(undefined);
  }

  return { attempt, send, close };
}
