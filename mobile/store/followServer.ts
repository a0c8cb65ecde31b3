import { sideOf } from '@sro/domain/organizations/schemas';
import { accountsApi } from '@/services/api/accounts';
import { api, markAllStale } from '@/services/api/api';
import { currentCredentials } from '@/services/api/credentials';
import { followChanges } from '@/services/followChanges';
import { pushLocally } from '@/services/push/localPush';
import { followChat } from './chat/followChat';
import { sendOutbox } from './outbox/sendOutbox';
import type { AppThunk } from './store';

/** Keeps the profile and all open screens current, until the returned function is called. */
export function followServer(): AppThunk<(() => void) | undefined> {
  return (dispatch, getState) => {
    const credentials = currentCredentials();
    if (!credentials) return undefined;

    const profile = dispatch(accountsApi.endpoints.getMe.initiate());
    const { socket, stop } = followChanges(credentials, {
      onChanges: (events) => {
        dispatch(api.util.invalidateTags([...new Set(events.map(({ kind }) => kind))]));
        const { organization } = getState().session.profile ?? {};
        if (organization) pushLocally(events, sideOf(organization.kind));
      },
      onGap: () => {
        dispatch(markAllStale);
        void dispatch(sendOutbox());
      },
    });
    const stopChat = dispatch(followChat(socket));
    return () => {
      stopChat();
      stop();
      profile.unsubscribe();
    };
  };
}
