import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Me } from '@sro/domain/accounts/schemas';
import { accountsApi } from '@/services/api/accounts';

interface SessionState {
  /** False until the device's saved sign-in has been read. */
  isKnown: boolean;
  profile: Me | null;
  /** The person signed in by code, and has not yet set or declined a new password. */
  mayResetPassword: boolean;
  /** The server ended the sign-in, rather than the person. */
  hasExpired: boolean;
}

export interface Opening {
  profile: Me;
  /** The person's saved slices, by name. */
  saved: Record<string, unknown>;
  byCode?: boolean;
}

const initialState: SessionState = { isKnown: false, profile: null, mayResetPassword: false, hasExpired: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionOpened: (_, { payload }: PayloadAction<Opening>) => ({
      ...initialState,
      isKnown: true,
      profile: payload.profile,
      mayResetPassword: payload.byCode ?? false,
    }),
    sessionClosed: (_, { payload }: PayloadAction<{ hasExpired: boolean }>) => ({
      ...initialState,
      ...payload,
      isKnown: true,
    }),
    passwordResetClosed: (state) => ({ ...state, mayResetPassword: false }),
  },
  extraReducers: (builder) => {
    builder.addMatcher(accountsApi.endpoints.getMe.matchFulfilled, (state, { payload }) => {
      if (state.profile?.user.id === payload.user.id) state.profile = payload;
    });
  },
});

export const { sessionOpened, sessionClosed, passwordResetClosed } = sessionSlice.actions;
