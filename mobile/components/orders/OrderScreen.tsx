import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useSession } from '@/hooks/useSession';
import { useOrderQuery } from '@/services/api/orders';
import { hasButtons, OrderButtons } from './OrderButtons';
import { OrderDetail } from './OrderDetail';
import { useMoveDialog } from './useMoveDialog';

export function OrderScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const query = useOrderQuery(id);
  const order = query.currentData;
  const { askToMove, moveDialog } = useMoveDialog();
  const { side } = useSession();

  return (
    <Screen
      section="orders"
      title={order ? t('orders.numbered', { number: order.number }) : t('orders.title')}
      back
      scroll={false}
      footer={order && hasButtons(order, side) && <OrderButtons order={order} onMove={askToMove} />}
    >
      <QueryState query={query} showsAge={false}>
        {(loaded) => <OrderDetail key={id} order={loaded} query={query} />}
      </QueryState>
      {moveDialog}
    </Screen>
  );
}
