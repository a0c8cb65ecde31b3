import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useOrderQuery } from '@/services/api/orders';
import { MoveButtons } from './MoveButtons';
import { OrderDetail } from './OrderDetail';
import { useMoveDialog } from './useMoveDialog';

export function OrderScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const query = useOrderQuery(id);
  const order = query.currentData;
  const { askToMove, moveDialog } = useMoveDialog();

  return (
    <Screen
      section="orders"
      title={order ? t('orders.numbered', { number: order.number }) : t('orders.title')}
      back
      scroll={false}
      footer={order?.nextStatuses.length ? <MoveButtons order={order} onMove={askToMove} /> : null}
    >
      <QueryState query={query}>{(loaded) => <OrderDetail key={id} order={loaded} query={query} />}</QueryState>
      {moveDialog}
    </Screen>
  );
}
