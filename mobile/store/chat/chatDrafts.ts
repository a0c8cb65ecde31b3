import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface ChatDraft {
  text: string;
  imageUrl?: string;
}

/** What is in each issue's composer, by the issue's id. */
export const chatDrafts = createSlice({
  name: 'chatDrafts',
  initialState: {} as Record<string, ChatDraft>,
  reducers: {
    draftChanged(state, { payload: { issueId, ...change } }: PayloadAction<Partial<ChatDraft> & { issueId: string }>) {
      const draft = { text: '', ...state[issueId], ...change };
      if (draft.text || draft.imageUrl) state[issueId] = draft;
      else delete state[issueId];
    },
  },
});

export const { draftChanged } = chatDrafts.actions;
