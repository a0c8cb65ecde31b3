import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** By question id. A number is still the text that was typed. */
export type TypedAnswers = Record<string, string | string[] | undefined>;

/** The answers that have not been submitted yet, by the survey's id. */
export const surveyDrafts = createSlice({
  name: 'surveyDrafts',
  initialState: {} as Partial<Record<string, TypedAnswers>>,
  reducers: {
    /** `opened` is what the form showed before its first change. */
    answersTyped(drafts, { payload }: PayloadAction<{ surveyId: string; opened: TypedAnswers; change: TypedAnswers }>) {
      drafts[payload.surveyId] = { ...(drafts[payload.surveyId] ?? payload.opened), ...payload.change };
    },
    answersDropped(drafts, { payload: surveyId }: PayloadAction<string>) {
      delete drafts[surveyId];
    },
  },
});

export const { answersTyped, answersDropped } = surveyDrafts.actions;
