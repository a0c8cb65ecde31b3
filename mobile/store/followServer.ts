import { accountsApi } from '@/services/api/accounts';
import { api, markAllStale } from '@/services/api/api';
import { currentCredentials } from '@/services/api/credentials';
import { followChanges } from '@/services/followChanges';
import { sendOutbox } from './outbox/sendOutbox';
import type { AppThunk } from './store';

/** Keeps the profile and all open screens current, until the returned function is called. */
export function followServer(): AppThunk<(() => void) | undefined> {
  return (dispatch) => {
    const credentials = currentCredentials();
    if (!credentials) return undefined;

    const profile = dispatch(accountsApi.endpoints.getMe.initiate());
    const stop = followChanges(credentials, {
      onChanges: (events) => dispatch(api.util.invalidateTags([...new Set(events.map(({ kind }) => kind))])),
      onGap: () => {
        dispatch(markAllStale);
        void dispatch(sendOutbox());
      },
    });
    return () => {
      stop();
      profile.unsubscribe();
    };
  };
}
