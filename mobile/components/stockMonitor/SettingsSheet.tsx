import { StockSettings } from '@sro/domain/stock/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { QueryState } from '@/components/ui/QueryState';
import { Sheet } from '@/components/ui/Sheet';
import { useAction } from '@/hooks/useAction';
import { useMergedChanges } from '@/hooks/useMergedChanges';
import { useZodForm } from '@/hooks/useZodForm';
import { useStockSettingsQuery, useUpdateStockSettingsMutation } from '@/services/api/stockMonitor';
import { typedNumber } from '@/utils/typedNumber';

const names = ['countIntervalDays', 'coverDays'] as const;

const Typed = z
  .object({ countIntervalDays: typedNumber, coverDays: typedNumber })
  .transform((days): unknown => days)
  .pipe(StockSettings);

export function SettingsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const query = useStockSettingsQuery();
  return (
    <Sheet visible title={t('monitor.settings.title')} onClose={onClose}>
      <QueryState query={query}>
        {(settings) => <SettingsForm settings={settings} readAt={query.fulfilledTimeStamp} onSaved={onClose} />}
      </QueryState>
    </Sheet>
  );
}

interface FormProps {
  settings: StockSettings;
  readAt?: number;
  onSaved: () => void;
}

function SettingsForm({ settings, readAt, onSaved }: FormProps): ReactElement {
  const { t } = useTranslation();
  const stored = { countIntervalDays: String(settings.countIntervalDays), coverDays: String(settings.coverDays) };
  const form = useZodForm(Typed, stored);
  const [update] = useUpdateStockSettingsMutation();
  const { run, busy } = useAction(update, { form, success: t('common.saved'), onDone: onSaved });
  useMergedChanges({ form, stored, version: readAt, quotable: names, paused: busy });

  // Only what was changed is sent, so that a colleague's change to the other number stands.
  const submit = form.handleSubmit((values) =>
    run(
      Object.fromEntries(names.filter((name) => values[name] !== settings[name]).map((name) => [name, values[name]])),
    ),
  );
  const save = (): void => void submit();

  return (
    <>
      {names.map((name) => (
        <FormField
          key={name}
          control={form.control}
          name={name}
          label={t(`monitor.settings.${name}`)}
          hint={t(`monitor.settings.${name}Hint`)}
          inputMode="numeric"
          onSubmitEditing={save}
        />
      ))}
      <Button label={t('common.save')} busy={busy} onPress={save} />
    </>
  );
}
