import type { AccountDeletion } from '@sro/domain/accounts/schemas';
import { currentCredentials } from '@/services/api/credentials';
import { request } from '@/services/api/request';
import { erasePhotos } from '@/services/photos/heldPhotos';
import { dropAnswers } from '@/services/savedAnswers';
import { erasePersonalSlices } from './savedState';
import { signOut } from './session';
import type { AppThunk } from './store';

/** Unlike signing out, this leaves nothing of the person on the device. Rejects with an `ApiError`. */
export function deleteAccount(data: AccountDeletion): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const personId = currentCredentials()?.personId;
    await request({ url: '/auth/delete-account', method: 'POST', data });
    const signedOut = dispatch(signOut());
    const erased = personId ? [erasePersonalSlices(personId), erasePhotos(personId)] : [];
    await Promise.allSettled([signedOut, dropAnswers(), ...erased]);
  };
}
