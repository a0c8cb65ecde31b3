import type { Me, Tokens } from '@sro/domain/accounts/schemas';
import { api } from '@/services/api/api';
import {
  adoptTokens,
  currentCredentials,
  forgetCredentials,
  onSignInExpired,
  restoreCredentials,
} from '@/services/api/credentials';
import { send } from '@/services/api/send';
import { loadServerAddress } from '@/services/serverAddress';
import { loadPersonalSlices, loadProfile, saveProfile } from './savedState';
import { sessionClosed, sessionOpened } from './sessionSlice';
import type { AppThunk } from './store';

function close(hasExpired: boolean): AppThunk {
  return (dispatch) => {
    dispatch(sessionClosed({ hasExpired }));
    dispatch(api.util.resetApiState());
  };
}

/** Opens the app as whoever used it last. It asks nothing of the server, so it works with no signal. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    onSignInExpired(() => dispatch(close(true)));
    try {
      await loadServerAddress();
      const profile = await loadProfile();
      if (!profile) return dispatch(close(false));
      await restoreCredentials(profile.user.id);
      dispatch(sessionOpened({ profile, saved: await loadPersonalSlices(profile.user.id) }));
    } catch {
      // Android cannot decrypt its secure store after a restore from backup. Signing in writes it afresh.
      await forgetCredentials().finally(() => dispatch(close(true)));
    }
  };
}

/** Takes up the tokens of any call that issues them. Rejects with an `ApiError`, and may then be run again. */
export function signIn(tokens: Tokens, { byCode = false } = {}): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const profile = await send<Me>({ url: '/me' }, tokens.accessToken);
    const saved = await loadPersonalSlices(profile.user.id);
    await adoptTokens(tokens);
    // On disk before the screen changes, so that closing the app at once keeps the sign-in.
    await saveProfile(profile);
    dispatch(api.util.resetApiState());
    dispatch(sessionOpened({ profile, saved, byCode }));
  };
}

export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const data = { refreshToken: currentCredentials()?.tokens.refreshToken };
    const erased = forgetCredentials();
    dispatch(close(false));
    // With no signal the device still forgets the sign-in, and the server lets it lapse.
    await Promise.allSettled([erased, send({ url: '/auth/logout', method: 'POST', data })]);
  };
}
