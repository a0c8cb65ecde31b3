import type { Problem } from '@sro/domain/errors';
import type { UploadPurpose } from '@sro/domain/uploads/schemas';
import { isProblem } from '@/services/api/ApiError';
import { currentCredentials, type Credentials } from '@/services/api/credentials';
import { request } from '@/services/api/request';
import { uploadPhoto } from '@/services/api/uploadPhoto';
import { findHeldPhoto, releasePhotos, uploadIdOf } from '@/services/photos/heldPhotos';
import type { AppThunk } from '../store';
import { changeOutbox } from './changeOutbox';
import type { OutboxItem } from './outboxSlice';
import { uploadMoved } from './uploadProgress';
import { workKinds } from './workKinds';

type Dispatch = Parameters<AppThunk>[0];

/** The device refuses this itself, since no retry would bring the photo back. */
export const photoLost: Problem = { status: 422, code: 'not-an-image', title: 'photo-lost' };

/** The server would take the item as the work of the person's new business. */
export const otherBusiness: Problem = { status: 403, code: 'forbidden', title: 'other-business' };

/** An expired token, a rate limit or a fault of the server says nothing about the item, which stays queued. */
function isRefusal(error: unknown): error is Problem {
  return isProblem(error) && error.status < 500 && error.status !== 401 && error.status !== 429;
}

function nextPhoto({ photos, uploaded = [] }: OutboxItem): { url: string; purpose: UploadPurpose } | undefined {
  const url = photos?.urls.find((other) => !uploaded.includes(other));
  return photos && url ? { url, purpose: photos.purpose } : undefined;
}

/** Uploads an item's photos, then posts it. Rejects when trying the next item would be pointless. */
export function sendItem(id: string, credentials: Credentials): AppThunk<Promise<void>> {
  const { personId } = credentials;

  async function update(
    dispatch: Dispatch,
    change: (item: OutboxItem) => Partial<Pick<OutboxItem, 'state' | 'problem' | 'uploaded'>>,
  ): Promise<OutboxItem | undefined> {
    const isOpen = (item: OutboxItem): boolean => item.id === id && item.state !== 'refused';
    const { after } = await dispatch(
      changeOutbox(personId, (items) => items.map((item) => (isOpen(item) ? { ...item, ...change(item) } : item))),
    );
    return after.find(isOpen);
  }

  async function upload(dispatch: Dispatch, url: string, purpose: UploadPurpose): Promise<void> {
    const uri = await findHeldPhoto(url, personId);
    if (!uri) throw photoLost;
    if (currentCredentials() !== credentials) return;
    const showProgress = (share: number): void => void dispatch(uploadMoved({ url, share }));
    showProgress(0);
    try {
      const stored = await uploadPhoto(uri, { id: uploadIdOf(url), purpose }, showProgress);
      if (stored.url !== url) throw new Error('Something else answered in the server’s place.');
      await update(dispatch, ({ uploaded = [] }) => ({ uploaded: [...uploaded, url] }));
    } finally {
      dispatch(uploadMoved(null));
    }
  }

  async function post(dispatch: Dispatch, { kind, body, photos }: OutboxItem): Promise<void> {
    const record = await request<{ id: string }>({ url: workKinds[kind].url, method: 'POST', data: body });
    if (record.id !== id) return;
    await dispatch(changeOutbox(personId, (items) => items.filter((other) => other.id !== id)));
    if (currentCredentials() === credentials) dispatch(workKinds[kind].onSent(record));
    await releasePhotos(photos?.urls ?? [], personId);
  }

  return async (dispatch, getState) => {
    try {
      for (;;) {
        // An item can be edited or withdrawn until its last photo is in, so each step starts from the disk.
        const item = await update(dispatch, (latest) => (nextPhoto(latest) ? {} : { state: 'sent' }));
        if (!item || currentCredentials() !== credentials) return;
        if (item.orgId !== getState().session.profile?.organization?.id) throw otherBusiness;
        const photo = nextPhoto(item);
        if (!photo) return await post(dispatch, item);
        await upload(dispatch, photo.url, photo.purpose);
      }
    } catch (error) {
      if (isRefusal(error)) await update(dispatch, () => ({ state: 'refused', problem: error }));
      // A server's fault may lie with this item alone, and must not hold up the others.
      else if (!isProblem(error) || error.status < 500) throw error;
    }
  };
}
