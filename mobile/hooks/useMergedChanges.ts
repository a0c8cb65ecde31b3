import { useEffect, useEffectEvent, useRef } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from '@/utils/toast';

interface Options<Values extends FieldValues> {
  form: Pick<UseFormReturn<Values>, 'getValues' | 'reset' | 'setValue' | 'setError'>;
  /** The record as the server last gave it, in the form's terms. */
  stored: Values;
  version: number | undefined;
  /** Fields whose value can be quoted to the person as it is. */
  quotable: readonly FieldPath<Values>[];
  /** While the form's own save is under way or done, a new version is not someone else's. */
  paused: boolean;
}

const differ = (one: unknown, other: unknown): boolean => JSON.stringify(one) !== JSON.stringify(other);

/**
 * Brings someone else's changes into an open editor, whether they arrive live or after a save was refused as stale.
 * What was typed stays, and a field that both changed says so.
 */
export function useMergedChanges<Values extends FieldValues>(options: Options<Values>): void {
  const { t } = useTranslation();
  const { form, stored, version, quotable, paused } = options;
  const base = useRef(stored);

  const merge = useEffectEvent((): void => {
    const before = base.current;
    if (!differ(before, stored)) return;
    base.current = stored;
    const typed = form.getValues();
    const edited = (Object.keys(stored) as FieldPath<Values>[]).filter((name) => differ(typed[name], before[name]));
    form.reset(stored);
    for (const name of edited) {
      form.setValue(name, typed[name], { shouldDirty: true });
      if (!differ(stored[name], before[name]) || !differ(stored[name], typed[name])) continue;
      const value = quotable.includes(name) ? String(stored[name]) : '';
      form.setError(name, { message: value ? t('common.clashTo', { value }) : t('common.clash') });
    }
    if (edited.length > 0) toast.error(t('common.merged'));
  });

  useEffect(() => {
    if (version !== undefined && !paused) merge();
  }, [version, paused]);
}
