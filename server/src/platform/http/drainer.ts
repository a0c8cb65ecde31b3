import type { Duplex } from 'node:stream';
import type { FastifyInstance } from 'fastify';

const GRACE_MS = 20_000;
const GOODBYE_MS = 500;
const IDLE_CHECK_MS = 50;

/** Gives a function that stops taking connections, and waits for the requests that are under way, within a limit. */
export function drainer(app: FastifyInstance): () => Promise<void> {
  const { server } = app;
  const upgraded = new Set<Duplex>();
  server.on('upgrade', (_request, socket) => upgraded.add(socket.once('close', () => upgraded.delete(socket))));

  return async () => {
    // Node leaves a kept-alive connection open once its last answer has gone.
    const idle = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_MS);
    // A phone that has lost its signal never answers a socket's goodbye.
    const goodbye = setInterval(() => upgraded.forEach((socket) => socket.destroy()), GOODBYE_MS);
    const grace = setTimeout(() => server.closeAllConnections(), GRACE_MS);
    await app.close().finally(() => [idle, goodbye, grace].forEach(clearTimeout));
  };
}
