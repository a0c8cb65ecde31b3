import { DAY_MS } from '@sro/domain/dates';
import { newId } from '@/utils/newId';
import { currentCredentials } from '../api/credentials';
import { findCopy, listCopies, removeCopy, saveCopy } from './photoCopies';

const PREFIX = '/uploads/';

export const uploadIdOf = (url: string): string => url.slice(PREFIX.length, PREFIX.length + 36);

function signedInPerson(): string {
  const personId = currentCredentials()?.personId;
  if (!personId) throw new Error('Nobody is signed in.');
  return personId;
}

/**
 * Keeps a copy of a photo on the device. The device chooses the upload's id, so this can return the address that the
 * photo will have at the server, and a form's body is complete before anything is sent.
 */
export async function holdPhoto(jpegUri: string): Promise<string> {
  const id = newId();
  await saveCopy(signedInPerson(), id, jpegUri);
  return PREFIX + id;
}

export async function findHeldPhoto(url: string, personId?: string): Promise<string | undefined> {
  return findCopy(personId ?? signedInPerson(), uploadIdOf(url));
}

/** Never rejects: a copy that cannot be removed now is swept later. */
export async function releasePhotos(urls: string[], personId?: string): Promise<void> {
  await Promise.allSettled(urls.map(async (url) => removeCopy(personId ?? signedInPerson(), uploadIdOf(url))));
}

/** Removes what abandoned forms left behind. Today's copies stay, since a form may be open in another browser tab. */
export async function sweepPhotos(personId: string, isNeeded: (url: string) => boolean): Promise<void> {
  // A version 7 uuid starts with the time of its making.
  const isOld = (id: string): boolean => parseInt(id.replace('-', '').slice(0, 12), 16) < Date.now() - DAY_MS;
  const old = (await listCopies(personId)).filter(isOld).map((id) => PREFIX + id);
  await releasePhotos(
    old.filter((url) => !isNeeded(url)),
    personId,
  );
}

export async function erasePhotos(personId: string): Promise<void> {
  await Promise.all((await listCopies(personId)).map((id) => removeCopy(personId, id)));
}
