import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Problem } from '@sro/domain/errors';
import type { Message, MessageSend } from '@sro/domain/issues/schemas';

export interface UnsentMessage {
  body: MessageSend & { id: string };
  /** Set once the server has refused it. It then waits to be sent again or discarded. */
  problem?: Problem;
}

interface ChatState {
  /** The latest messages that came over the socket, which a thread adds to its loaded history. */
  heard: Message[];
  unsent: UnsentMessage[];
}

const MOST_HEARD = 100;

const initialState: ChatState = { heard: [], unsent: [] };

const without = (unsent: UnsentMessage[], id: string): UnsentMessage[] => unsent.filter(({ body }) => body.id !== id);

export const chatSlice = createSlice({
  name: 'chat',
  initialState,
  reducers: {
    messageQueued(state, { payload: body }: PayloadAction<UnsentMessage['body']>) {
      state.unsent = [...without(state.unsent, body.id), { body }];
    },
    messageRefused(state, { payload }: PayloadAction<{ id: string; problem: Problem }>) {
      const message = state.unsent.find(({ body }) => body.id === payload.id);
      if (message) message.problem = payload.problem;
    },
    messageDiscarded(state, { payload: id }: PayloadAction<string>) {
      state.unsent = without(state.unsent, id);
    },
    messageHeard(state, { payload: message }: PayloadAction<Message>) {
      state.unsent = without(state.unsent, message.id);
      state.heard = [...state.heard.filter(({ id }) => id !== message.id), message].slice(-MOST_HEARD);
    },
  },
});

export const { messageQueued, messageRefused, messageDiscarded, messageHeard } = chatSlice.actions;
