import type { Problem } from '@sro/domain/errors';
import { cartActions, isRequote, orderableLines, type CartLine } from '../carts';
import type { AppThunk } from '../store';
import { withdraw } from './changeOutbox';
import type { OrderWork, OutboxItem } from './outboxSlice';

function multiplesIn(problem: Problem, sent: CartLine[]): Record<string, number> {
  const named = (problem.errors ?? []).flatMap(({ pointer, rule, params }) => {
    const line = sent[Number(pointer.split('/')[2])];
    return line && rule === 'order-multiple' ? [[line.productId, Number(params?.multiple)] as const] : [];
  });
  return Object.fromEntries(named);
}

/** Moves an order back into its cart, with what a refusal said written in. False if it may have been sent. */
export function returnToCart({ id, draft, problem }: OutboxItem<OrderWork>): AppThunk<Promise<boolean>> {
  const { supplierId, cart, total } = draft;
  return async (dispatch) => {
    if (!(await dispatch(withdraw(id)))) return false;
    dispatch(cartActions.orderReturned({ supplierId, orderId: id, cart }));
    if (problem && isRequote(problem)) {
      dispatch(cartActions.orderRequoted({ supplierId, requote: problem, previousTotal: total }));
    } else if (problem) {
      dispatch(cartActions.orderRefused({ supplierId, multiples: multiplesIn(problem, orderableLines(cart)) }));
    }
    return true;
  };
}
