import { io } from 'socket.io-client';
import { onTestFinished, vi } from 'vitest';

/** Opens a socket as this person until the test ends. `hears` waits for a change event that has the given fields. */
export async function listen(server, { accessToken }) {
  const socket = io(server.url, {
    transports: ['websocket'],
    auth: { token: accessToken },
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.close());
  const events = [];
  socket.on('changes', (changes) => events.push(...changes));
  const closed = new Promise((resolve) => socket.on('disconnect', resolve));
  await new Promise((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));

  const find = (fields) =>
    events.find((event) => Object.entries(fields).every(([name, value]) => event[name] === value));
  return { socket, events, closed, hears: (fields) => vi.waitUntil(() => find(fields), { timeout: 30_000 }) };
}
