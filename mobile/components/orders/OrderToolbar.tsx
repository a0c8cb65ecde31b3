import type { OrderStatus } from '@sro/domain/orders/statuses';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { SearchBox } from '@/components/ui/SearchBox';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useSession } from '@/hooks/useSession';
import { useOrderCountsQuery } from '@/services/api/orders';
import { formatDate, formatNumber } from '@/utils/format';
import type { ListFilters } from './useOrderFilters';

function spanOf(from?: string, to?: string): 'on' | 'between' | 'since' | 'until' {
  if (!from) return 'until';
  if (!to) return 'since';
  return from === to ? 'on' : 'between';
}

export function OrderToolbar({ filters }: { filters: ListFilters }): ReactElement {
  const { t } = useTranslation();
  const { side } = useSession();
  const { from, to } = filters;
  const { status: _status, ...narrowing } = filters.request;
  const counts: Partial<Record<OrderStatus, number>> | undefined = useOrderCountsQuery(narrowing).currentData;

  function labelOf(status: OrderStatus): string {
    const label = t(`orders.status.${status}`);
    const count = counts?.[status];
    return count ? t('orders.filters.counted', { label, total: formatNumber(count) }) : label;
  }

  return (
    <View style={styles.toolbar}>
      <SearchBox
        value={filters.search}
        onChangeText={filters.setSearch}
        placeholder={t(`orders.filters.${side}.search`)}
      />
      <Chips<OrderStatus | undefined>
        label={t('orders.filters.status')}
        value={filters.status}
        onChange={filters.setStatus}
        options={[
          { value: undefined, label: t('common.all') },
          ...filters.statuses.map((status) => ({ value: status, label: labelOf(status) })),
        ]}
      />
      {filters.hasDays ? (
        <View style={styles.day}>
          <Text variant="label">
            {t(`orders.days.${spanOf(from, to)}`, { from: from && formatDate(from), to: to && formatDate(to) })}
          </Text>
          <Button variant="text" label={t('orders.days.any')} onPress={() => filters.setDays()} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, gap: spacing.xs },
  day: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
