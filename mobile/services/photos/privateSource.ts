import type { ImageSource } from 'expo-image';
import { currentCredentials, renewAccessToken, unexpiredAccessToken } from '../api/credentials';
import { absoluteUrl } from '../serverAddress';
import { findHeldPhoto } from './heldPhotos';

/** Where to load a private photo from: the device's copy while it waits to send, and otherwise the server. */
export async function privateSource(url: string, failed?: ImageSource): Promise<ImageSource> {
  const held = await findHeldPhoto(url).catch(() => undefined);
  const credentials = currentCredentials();
  if (held || !credentials) return { uri: held };
  // A device whose clock is behind takes an expired token for a good one.
  const refused = failed?.headers?.Authorization?.replace('Bearer ', '');
  const renewal = refused ? renewAccessToken(credentials, refused) : unexpiredAccessToken(credentials);
  // With no signal there is no new token, and the image cache may still have the photo.
  const token = await renewal.catch(() => credentials.tokens.accessToken);
  const uri = absoluteUrl(url);
  return { uri, cacheKey: `${credentials.personId} ${uri}`, headers: { Authorization: `Bearer ${token}` } };
}
