import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export const ALLOW_LOOPBACK = { WEBHOOK_ALLOW: '127.0.0.1/32' };

/** A webhook receiver on loopback. Set `status` and `headers` for its answers; with a null status it never answers. */
export async function startReceiver(status: number | null = 204) {
  const http = createServer(async (request, response) => {
    const body = await text(request);
    receiver.received.push({ headers: request.headers, body, event: JSON.parse(body) });
    if (receiver.status) response.writeHead(receiver.status, receiver.headers).end();
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');
  const receiver = {
    url: `http://127.0.0.1:${(http.address() as AddressInfo).port}/hook`,
    status,
    headers: {},
    received: [] as { headers: IncomingHttpHeaders; body: string; event: object }[],
    close: () => void http.close().closeAllConnections(),
  };
  return receiver;
}
