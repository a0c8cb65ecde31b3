import { StockSettings } from '@sro/domain/stock/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { QueryState } from '@/components/ui/QueryState';
import { Sheet } from '@/components/ui/Sheet';
import { useAction } from '@/hooks/useAction';
import { useZodForm } from '@/hooks/useZodForm';
import { useStockSettingsQuery, useUpdateStockSettingsMutation } from '@/services/api/stockMonitor';
import { typedNumber } from '@/utils/typedNumber';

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
        {(settings) => <SettingsForm key={JSON.stringify(settings)} settings={settings} onSaved={onClose} />}
      </QueryState>
    </Sheet>
  );
}

function SettingsForm({ settings, onSaved }: { settings: StockSettings; onSaved: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(Typed, {
    countIntervalDays: String(settings.countIntervalDays),
    coverDays: String(settings.coverDays),
  });
  const [update] = useUpdateStockSettingsMutation();
  const { run, busy } = useAction(update, { form, success: t('common.saved'), onDone: onSaved });
  const save = (): void => void form.handleSubmit((values) => run(values))();
  return (
    <>
      {(['countIntervalDays', 'coverDays'] as const).map((name) => (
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
