import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchSelectField } from '@/components/ui/SearchSelectField';
import { useOrdersInfiniteQuery, type OrderFilters } from '@/services/api/orders';
import { itemsOf } from '@/services/api/pagedList';
import { formatDate, formatMoney } from '@/utils/format';

interface Props {
  filters: OrderFilters;
  value: string | undefined;
  onChange: (orderId: string | undefined) => void;
}

/** Offers the latest page of orders. An older order raises its issue from its own screen. */
export function OrderField({ filters, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const orders = itemsOf(useOrdersInfiniteQuery(filters).currentData).map((order) => ({
    value: order.id,
    label: t('orders.numbered', { number: order.number }),
    subtitle: `${formatDate(order.createdAt)} · ${formatMoney(order.total, order.currency)}`,
  }));
  return (
    <SearchSelectField
      label={t('issues.new.order')}
      options={[{ value: '', label: t('issues.new.noOrder') }, ...orders]}
      value={value ?? ''}
      onChange={(orderId) => onChange(orderId || undefined)}
    />
  );
}
