import type { Me, Tokens } from '@sro/domain/accounts/schemas';
import { errors, type ErrorCode } from '@sro/domain/errors';
import axios from 'axios';

export interface Call {
  url: string;
  token: string | undefined;
  params: unknown;
  body: unknown;
}

export type Reply = { status: number; data: unknown } | 'no-signal';

export const ok = (data: unknown): Reply => ({ status: 200, data });

export function refusal(code: ErrorCode): Reply {
  const { status, text } = errors[code];
  return { status, data: { status, code, title: text } };
}

/** Answers in the network's place, under the app's real client. Returns the calls, as they come. */
export function fakeServer(answer: (call: Call) => Reply | Promise<Reply>): Call[] {
  const calls: Call[] = [];
  axios.defaults.adapter = async (config) => {
    const call = {
      url: config.url ?? '',
      token: /^Bearer (.+)/.exec(String(config.headers.Authorization))?.[1],
      params: config.params as unknown,
      body: (typeof config.data === 'string' ? JSON.parse(config.data) : config.data) as unknown,
    };
    calls.push(call);
    const reply = await answer(call);
    if (reply === 'no-signal') throw new Error('Network Error');
    return { ...reply, statusText: '', headers: {}, config };
  };
  return calls;
}

export function tokensOf(personId: string, turn = 1): Tokens {
  const claims = btoa(JSON.stringify({ sub: personId, turn })).replaceAll('=', '');
  return { accessToken: `header.${claims}.signature`, refreshToken: `refresh-${personId}-${turn}` };
}

export function profileOf(personId: string): Me {
  return {
    user: { id: personId, name: personId, identifier: `${personId}@example.com` },
    organization: null,
    role: null,
  };
}
