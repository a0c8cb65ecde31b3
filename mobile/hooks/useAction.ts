import type { Problem } from '@sro/domain/errors';
import { useEffect, useRef, useState } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { i18n } from '@/constants/translations/i18n';
import { markAllStale } from '@/services/api/api';
import { currentCredentials } from '@/services/api/credentials';
import { isProblem } from '@/services/api/ApiError';
import { useAppDispatch } from '@/store/hooks';
import { errorText } from '@/utils/errorText';
import { fieldErrorText } from '@/utils/fieldErrorText';
import { toast } from '@/utils/toast';

type Form<Values extends FieldValues> = Pick<UseFormReturn<Values>, 'getValues' | 'setError'>;

interface Options<Arg, Result, Values extends FieldValues> {
  /** Gets the server's field errors. */
  form?: Form<Values>;
  /** Text for a toast. */
  success?: string;
  onDone?: (result: Result, arg: Arg) => unknown;
  /** Return true to say that the refusal has been shown. */
  onRefused?: (problem: Problem) => boolean | void;
}

interface Action<Arg> {
  /** Never rejects. Does nothing while an earlier run is under way. */
  run: (arg: Arg) => Promise<void>;
  busy: boolean;
}

/** Runs a mutation, or any promise, and tells the person how it went. */
export function useAction<Arg, Result, Values extends FieldValues = FieldValues>(
  trigger: (arg: Arg) => { unwrap: () => Promise<Result> } | (Promise<Result> & { unwrap?: undefined }),
  options: Options<Arg, Result, Values> = {},
): Action<Arg> {
  const dispatch = useAppDispatch();
  const [busy, setBusy] = useState(false);
  const isRunning = useRef(false);
  const latest = useRef(options);
  useEffect(() => {
    latest.current = options;
  });

  function report(error: unknown, retry: () => void): void {
    if (!isProblem(error) || error.status >= 500) return toast.retry(errorText(error), retry);
    // What is on screen was out of date, and the refusal does not say which record.
    if ([404, 409, 412, 422].includes(error.status)) dispatch(markAllStale);
    const { form, onRefused } = latest.current;
    if (onRefused?.(error)) return;
    const isInForm = form && showFieldErrors(form, error);
    toast.error(isInForm && error.code === 'invalid' ? i18n.t('errors.invalid') : errorText(error));
  }

  async function run(arg: Arg): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    const personId = currentCredentials()?.personId;
    try {
      const started = trigger(arg);
      const result = await (started.unwrap ? started.unwrap() : started);
      if (latest.current.success) toast.success(latest.current.success);
      await latest.current.onDone?.(result, arg);
    } catch (error) {
      // The toast can outlast a sign-out, and must not send one person's work as another's.
      report(error, () => void (currentCredentials()?.personId === personId && run(arg)));
    } finally {
      isRunning.current = false;
      setBusy(false);
    }
  }

  return { run, busy };
}

/** Whether the form had a field for any of them. */
function showFieldErrors<Values extends FieldValues>(form: Form<Values>, problem: Problem): boolean {
  let shown = false;
  for (const error of problem.errors ?? []) {
    const name = error.pointer.slice(1).replaceAll('/', '.') as FieldPath<Values>;
    if (!name || form.getValues(name) === undefined) continue;
    const message = problem.code === 'invalid' ? fieldErrorText(error) : errorText(problem);
    form.setError(name, { type: error.rule, message }, { shouldFocus: !shown });
    shown = true;
  }
  return shown;
}
