import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Topic } from '@sro/domain/notifications/schemas';

const initialState: Record<Topic, boolean> = { orders: true, reviews: true, chat: true };

/** Which topics raise a toast and count on the app's icon, for this person on this device. */
export const notificationSettings = createSlice({
  name: 'notificationSettings',
  initialState,
  reducers: {
    topicSwitched(state, { payload }: PayloadAction<{ topic: Topic; isOn: boolean }>) {
      state[payload.topic] = payload.isOn;
    },
  },
});

export const { topicSwitched } = notificationSettings.actions;
