import { carts } from './carts';
import { outboxSlice } from './outbox/outboxSlice';
import { reportDrafts } from './reportDrafts';

/** Slices that belong to one person. They are saved on the device, outlast a sign-out, and are hidden from others. */
export const personalReducers = {
  carts: carts.reducer,
  outbox: outboxSlice.reducer,
  reportDrafts: reportDrafts.reducer,
};
