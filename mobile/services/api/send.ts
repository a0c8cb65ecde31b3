import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { noteReachable } from '../reachability';
import { serverAddress } from '../serverAddress';
import { noteServerTime } from '../serverClock';
import { vaultHeaders } from '../tokenVault';
import { isProblem, networkError } from './ApiError';

const TIMEOUT_MS = 20_000;

export type ApiRequest = Pick<
  AxiosRequestConfig,
  'url' | 'method' | 'params' | 'data' | 'baseURL' | 'timeout' | 'responseType' | 'onUploadProgress'
> & {
  /** The version of the record that an update was made from. The server refuses it with `stale` if there is a newer one. */
  ifMatch?: number;
};

/** A call for a file gets bytes whatever the answer is: our file, our refusal, or someone else's page. */
function fileOf<Result>({ headers, data }: AxiosResponse<Result>): Result | undefined {
  if (headers['content-disposition']) return data;
  const isRefusal = String(headers['content-type']).startsWith('application/problem+json');
  return isRefusal ? (JSON.parse(new TextDecoder().decode(data as ArrayBuffer)) as Result) : undefined;
}

/** One HTTP exchange. Rejects with an `ApiError`. */
export async function send<Result>({ ifMatch, ...request }: ApiRequest, accessToken?: string): Promise<Result> {
  const response = await axios
    .request<Result>({
      baseURL: serverAddress(),
      timeout: TIMEOUT_MS,
      ...request,
      headers: {
        ...vaultHeaders,
        Authorization: accessToken && `Bearer ${accessToken}`,
        'If-Match': ifMatch && `"${ifMatch}"`,
      },
      paramsSerializer: { indexes: null },
      validateStatus: null,
    })
    .catch(unanswered);

  const { status } = response;
  const data = request.responseType === 'arraybuffer' ? fileOf(response) : response.data;
  // A Wi-Fi portal or a proxy answers in the server's place with a page of its own, even with a 200.
  const isOurs = typeof data === 'object' || ((status === 202 || status === 204) && !data);
  if (!isProblem(data) && (status >= 300 || !isOurs)) unanswered();
  noteReachable(true);
  noteServerTime(response.headers.date);
  if (isProblem(data)) throw data;
  return data as Result;
}

function unanswered(): never {
  noteReachable(false);
  throw networkError;
}
