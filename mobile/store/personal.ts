import { carts } from './carts';
import { chatDrafts } from './chat/chatDrafts';
import { chatSlice } from './chat/chatSlice';
import { notificationSettings } from './notificationSettings';
import { outboxSlice } from './outbox/outboxSlice';
import { reportDrafts } from './reportDrafts';
import { surveyDrafts } from './surveyDrafts';

/** Slices that belong to one person. They are saved on the device, outlast a sign-out, and are hidden from others. */
export const personalReducers = {
  carts: carts.reducer,
  chat: chatSlice.reducer,
  chatDrafts: chatDrafts.reducer,
  notificationSettings: notificationSettings.reducer,
  outbox: outboxSlice.reducer,
  reportDrafts: reportDrafts.reducer,
  surveyDrafts: surveyDrafts.reducer,
};
