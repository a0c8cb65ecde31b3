import { monitorFilters, type Monitor } from '@sro/domain/stock/statusSchemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '@/components/ui/Chips';
import { SearchBox } from '@/components/ui/SearchBox';
import type { MonitorChoices } from './useMonitorFilters';

export function MonitorToolbar({
  choices,
  counts,
}: {
  choices: MonitorChoices;
  counts?: Monitor['counts'];
}): ReactElement {
  const { t } = useTranslation();
  const options = [undefined, ...monitorFilters].map((value) => {
    const label = t(`monitor.filters.${value ?? 'all'}`);
    return { value, label: counts ? t('monitor.counted', { label, total: counts[value ?? 'all'] }) : label };
  });
  return (
    <>
      <SearchBox value={choices.search} onChangeText={choices.setSearch} placeholder={t('monitor.search')} />
      <Chips label={t('monitor.show')} options={options} value={choices.request.filter} onChange={choices.setFilter} />
    </>
  );
}
