import type { Problem } from '@sro/domain/errors';
import type { Order } from '@sro/domain/orders/schemas';
import { i18n } from '@/constants/translations/i18n';
import { api } from '@/services/api/api';
import { isProblem } from '@/services/api/ApiError';
import { currentCredentials, type Credentials } from '@/services/api/credentials';
import { request } from '@/services/api/request';
import { serverAnswers } from '@/services/api/serverAnswers';
import { oneAtATime } from '@/utils/oneAtATime';
import { toast } from '@/utils/toast';
import { cartActions } from '../carts';
import type { AppThunk } from '../store';
import { changeOutbox } from './changeOutbox';
import { selectWaitingCount, type OutboxItem } from './outboxSlice';

const inTurn = oneAtATime();

/** An expired token, a rate limit or a fault of the server says nothing about the item, which stays queued. */
function isRefusal(error: unknown): error is Problem {
  return isProblem(error) && error.status < 500 && error.status !== 401 && error.status !== 429;
}

/** Tries each waiting item once, oldest first. Never rejects: the outbox shows how each one fared. */
export function sendOutbox(): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    inTurn(async () => {
      const credentials = currentCredentials();
      // Asking first keeps items editable for as long as nothing could have reached the server.
      if (!credentials || selectWaitingCount(getState()) === 0 || !(await serverAnswers())) return;
      for (const { id } of getState().outbox) await dispatch(sendItem(id, credentials));
    }).catch(() => undefined);
}

/** Rejects when trying the next item would be pointless. */
function sendItem(id: string, credentials: Credentials): AppThunk<Promise<void>> {
  const { personId } = credentials;
  const mark = (change: Partial<Pick<OutboxItem, 'state' | 'problem'>>): ReturnType<typeof changeOutbox> =>
    changeOutbox(personId, (items) =>
      items.map((item) => (item.id === id && item.state !== 'refused' ? { ...item, ...change } : item)),
    );

  return async (dispatch) => {
    const { after } = await dispatch(mark({ state: 'sent' }));
    const item = after.find((other) => other.id === id);
    if (item?.state !== 'sent' || currentCredentials() !== credentials) return;
    try {
      const order = await request<Order>({ url: '/orders', method: 'POST', data: item.body });
      if (order.id !== id) return;
      await dispatch(changeOutbox(personId, (items) => items.filter((other) => other.id !== id)));
      if (currentCredentials() !== credentials) return;
      dispatch(cartActions.orderPlaced({ supplierId: order.supplierId, orderId: id }));
      dispatch(api.util.invalidateTags(['order']));
      toast.success(i18n.t('cart.placed', { number: order.number }));
    } catch (error) {
      if (isRefusal(error)) await dispatch(mark({ state: 'refused', problem: error }));
      // A server's fault may lie with this item alone, and must not hold up the others.
      else if (!isProblem(error) || error.status < 500) throw error;
    }
  };
}
