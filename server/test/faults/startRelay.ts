import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** Stands between a server and its PostgreSQL, so that a test can take the database away from that server alone. */
export async function startRelay(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432), noDelay: true };
  const open = new Set();
  let isCut = false;

  const listener = createServer({ noDelay: true }, (socket) => {
    if (isCut) return void socket.resetAndDestroy();
    open.add(socket);
    pipeline(socket, connect(target), socket, () => open.delete(socket));
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${listener.address().port}`;

  return {
    url,
    cut() {
      isCut = true;
      for (const socket of open) socket.destroy();
    },
    mend() {
      isCut = false;
    },
    close: () => void listener.close(),
  };
}
