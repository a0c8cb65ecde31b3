import type { ImportKind } from '@sro/domain/imports/importFields';
import type { ImportOptions, ImportProgress, ImportResult } from '@sro/domain/imports/schemas';
import { newId } from '@/utils/newId';
import { request } from './request';

const TIMEOUT_MS = 600_000;
const POLL_MS = 700;

/** Follows the server's progress while it waits for the answer. */
export async function sendImport(
  kind: ImportKind,
  file: Blob,
  options: ImportOptions,
  onProgress: (progress: ImportProgress) => void,
): Promise<ImportResult> {
  const progressId = newId();
  const data = new FormData();
  for (const [name, value] of Object.entries({ ...options, progressId })) {
    if (value !== undefined) data.append(name, typeof value === 'string' ? value : JSON.stringify(value));
  }
  data.append('file', file);

  let isWaiting = true;
  let timer = setTimeout(() => void poll(), POLL_MS);
  async function poll(): Promise<void> {
    // There is no progress to find until the file has arrived and been read.
    const progress = await request<ImportProgress>({ url: `/imports/${progressId}` }).catch(() => undefined);
    if (!isWaiting) return;
    if (progress) onProgress(progress);
    timer = setTimeout(() => void poll(), POLL_MS);
  }
  try {
    return await request({ url: `/imports/${kind}`, method: 'POST', data, timeout: TIMEOUT_MS });
  } finally {
    isWaiting = false;
    clearTimeout(timer);
  }
}
