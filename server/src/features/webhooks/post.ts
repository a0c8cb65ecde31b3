import { request as http, type IncomingMessage } from 'node:http';
import { request as https } from 'node:https';
import { TLSSocket } from 'node:tls';
import type { Attempt } from '@sro/domain/webhooks/schemas';
import { mayBeOpen } from './addressGuard';
import { ClosedAddress, guardedLookup } from './guardedLookup';

export const ANSWER_WITHIN_MS = 15_000;

interface Letter {
  url: string;
  headers: Record<string, string>;
  body: string;
  allowed: readonly string[];
  signal?: AbortSignal;
}

export interface Answer extends Pick<Attempt, 'outcome' | 'httpStatus'> {
  retryAfter?: string;
}

function answerOf({ statusCode = 0, headers }: IncomingMessage): Answer {
  const outcome = ({ 2: 'accepted', 3: 'redirected' } as const)[Math.floor(statusCode / 100)] ?? 'refused';
  return { outcome, httpStatus: statusCode, retryAfter: headers['retry-after'] };
}

/** Sends one request and gives how it went. It follows no redirect, and reads nothing past the answer's headers. */
export async function post({ url, headers, body, allowed, signal }: Letter): Promise<Answer> {
  // Node looks nothing up for an IP address.
  if (!mayBeOpen(url, allowed)) return { outcome: 'private-address', httpStatus: null };
  let timer: NodeJS.Timeout | undefined;
  try {
    return await new Promise<Answer>((resolve, reject) => {
      const send = new URL(url).protocol === 'https:' ? https : http;
      // With no agent, each try has a connection of its own, and so meets the guard.
      const request = send(url, { method: 'POST', headers, signal, agent: false, lookup: guardedLookup(allowed) });
      const finish = (answer: Answer): void => {
        resolve(answer);
        request.destroy();
      };
      timer = setTimeout(finish, ANSWER_WITHIN_MS, { outcome: 'timed-out', httpStatus: null });
      request.on('response', (response) => finish(answerOf(response)));
      request.on('error', (error) => {
        const isUntrusted = request.socket instanceof TLSSocket && request.socket.authorizationError;
        if (isUntrusted) finish({ outcome: 'bad-certificate', httpStatus: null });
        else reject(error);
      });
      request.end(body);
    });
  } catch (error) {
    return { outcome: error instanceof ClosedAddress ? 'private-address' : 'unreachable', httpStatus: null };
  } finally {
    clearTimeout(timer);
  }
}
