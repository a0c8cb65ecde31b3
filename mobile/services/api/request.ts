import { isProblem } from './ApiError';
import { currentCredentials, expire, renewAccessToken } from './credentials';
import { send, type ApiRequest } from './send';

/** Calls the API as whoever is signed in. A 401 gets one refresh and one retry, and then ends the sign-in. */
export async function request<Result>(call: ApiRequest): Promise<Result> {
  const credentials = currentCredentials();
  if (!credentials) return send(call);

  const token = await renewAccessToken(credentials);
  try {
    return await send(call, token);
  } catch (error) {
    if (!isUnauthorized(error)) throw error;
  }

  const renewed = await renewAccessToken(credentials, token);
  try {
    return await send(call, renewed);
  } catch (error) {
    if (isUnauthorized(error)) await expire(credentials);
    throw error;
  }
}

function isUnauthorized(error: unknown): boolean {
  return isProblem(error) && error.code === 'not-signed-in';
}
