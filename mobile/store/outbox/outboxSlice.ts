import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Problem } from '@sro/domain/errors';
import type { NewOrder } from '@sro/domain/orders/schemas';
import type { Cart } from '../carts';

/** `id` is also the record's id at the server, which is what makes sending it twice harmless. */
export interface OrderWork {
  kind: 'order';
  id: string;
  body: NewOrder;
  /** What the buyer saw, to show while it waits and to put back in the cart. */
  draft: { supplierId: string; supplierName: string; currency: string; total: string; cart: Cart };
}

export type Work = OrderWork;

export type OutboxItem = Work & {
  queuedAt: string;
  /** `sent` may have arrived, so it can be neither edited nor withdrawn. */
  state: 'waiting' | 'sent' | 'refused';
  problem?: Problem;
};

/** A mirror of what is on disk. Change it through `changeOutbox`. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: [] as OutboxItem[],
  reducers: { outboxSaved: (_, { payload }: PayloadAction<OutboxItem[]>) => payload },
});

export const { outboxSaved } = outboxSlice.actions;

export function selectWaitingCount({ outbox }: { outbox: OutboxItem[] }): number {
  return outbox.filter(({ state }) => state !== 'refused').length;
}
