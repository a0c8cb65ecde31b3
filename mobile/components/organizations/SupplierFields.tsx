import { currencyChoices } from '@sro/domain/money';
// Hermes cannot list the zones that it knows.
import timeZoneNames from '@vvo/tzdb/time-zones-names.json';
import { useMemo, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PhotoField } from '@/components/photos/PhotoField';
import { SearchSelectField } from '@/components/ui/SearchSelectField';
import type { BusinessFieldsProps } from './businessForm';

const currencyOptions = currencyChoices.map(({ code, name }) => ({ value: code, label: `${name} (${code})` }));

export function SupplierFields({ form: { control }, onUploading }: BusinessFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { field: logo } = useController({ control, name: 'logoUrl' });
  const { field: currency, fieldState: currencyState } = useController({ control, name: 'currency' });
  const { field: zone, fieldState: zoneState } = useController({ control, name: 'timeZone' });

  // The chosen zone comes first, and stays on offer when the device spells it in an older way.
  const zoneOptions = useMemo(() => {
    const zones = new Set(zone.value ? [zone.value, ...timeZoneNames] : timeZoneNames);
    return [...zones].map((value) => ({ value, label: value.replaceAll('_', ' ') }));
  }, [zone.value]);

  return (
    <>
      <SearchSelectField
        label={t('onboarding.business.currency')}
        hint={t('onboarding.business.currencyHint')}
        error={currencyState.error?.message}
        options={currencyOptions}
        value={currency.value}
        onChange={currency.onChange}
      />
      <SearchSelectField
        label={t('onboarding.business.timeZone')}
        hint={t('onboarding.business.timeZoneHint')}
        error={zoneState.error?.message}
        options={zoneOptions}
        value={zone.value}
        onChange={zone.onChange}
      />
      <PhotoField
        label={t('onboarding.business.logo')}
        purpose="logo"
        max={1}
        onBusyChange={onUploading}
        value={logo.value ? [logo.value] : []}
        onChange={([url]) => logo.onChange(url ?? null)}
      />
    </>
  );
}
