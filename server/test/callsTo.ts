import { expect } from 'vitest';
import { expectDocumented } from './apiDocument';

/** `call(token, 'POST /orders', body)` gives `{status, body, headers}`. */
export function callsTo(urlOf) {
  const calls = {
    async call(token, call, body = undefined, headers = {}) {
      const [method, path] = call.split(' ');
      const isJson = body !== undefined && !(body instanceof FormData || body instanceof Blob);
      const response = await fetch(urlOf() + path, {
        method,
        body: isJson ? JSON.stringify(body) : body,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(isJson && { 'content-type': 'application/json' }),
          ...headers,
        },
      });
      const isAnswerJson = response.headers.get('content-type')?.includes('json');
      const answer = isAnswerJson ? await response.json() : Buffer.from(await response.arrayBuffer());
      const result = { status: response.status, body: answer, headers: response.headers };
      expectDocumented(method, path.split('?')[0], result);
      return result;
    },
    /** As `call`, for a step that must succeed. Gives the body. */
    async ok(token, call, body = undefined) {
      const answer = await calls.call(token, call, body);
      expect(answer.status, `${call}: ${JSON.stringify(answer.body)}`).toBeLessThan(300);
      return answer.body;
    },
  };
  return calls;
}
