import type { ChangeEvent, ServerEvents } from '@sro/domain/changes';
import type { ClientEvents } from '@sro/domain/issues/events';
import { AppState } from 'react-native';
import { io, type Socket } from 'socket.io-client';
import { renewAccessToken, unexpiredAccessToken, type Credentials } from './api/credentials';
import { serverAnswers } from './api/serverAnswers';
import type { ChatSocket } from './chat/ChatSocket';
import { isReachable, watchReachability } from './reachability';
import { serverAddress } from './serverAddress';

const FIRST_DELAY_MS = 500;
const LONGEST_DELAY_MS = 15_000;
const ANSWER_WAIT_MS = 15_000;

interface Listeners {
  onChanges: (events: ChangeEvent[]) => void;
  /** Changes may have gone unheard, while the socket was down or the app was in the background. */
  onGap: () => void;
}

interface Following {
  socket: ChatSocket;
  stop: () => void;
}

/** Keeps a socket open until `stop` is called. */
export function followChanges(credentials: Credentials, { onChanges, onGap }: Listeners): Following {
  // Socket.IO's own reconnection stops once the server refuses or drops a client, as it does for an expired
  // token. One loop here covers that and a lost signal alike.
  const socket: Socket<ServerEvents, ClientEvents> = io(serverAddress(), {
    transports: ['websocket'],
    autoConnect: false,
    reconnection: false,
    forceNew: true,
    ackTimeout: ANSWER_WAIT_MS,
  });
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let refusedToken: string | undefined;
  let stopped = false;

  async function connect(): Promise<void> {
    clearTimeout(timer);
    try {
      const token = await (refusedToken
        ? renewAccessToken(credentials, refusedToken)
        : unexpiredAccessToken(credentials));
      refusedToken = undefined;
      socket.auth = { token };
      if (!stopped) socket.connect();
    } catch {
      connectLater();
    }
  }

  function connectLater(): void {
    if (stopped) return;
    const delay = Math.min(FIRST_DELAY_MS * 2 ** failures++, LONGEST_DELAY_MS);
    clearTimeout(timer);
    // The random part spreads out the phones that lost a restarting server together.
    timer = setTimeout(() => void connect(), delay * (0.5 + Math.random()));
  }

  socket.on('changes', onChanges);
  socket.on('connect', () => {
    failures = 0;
    onGap();
  });
  socket.on('connect_error', () => {
    // A socket that is still active was not refused but unreachable. The question raises the offline banner.
    if (socket.active) void serverAnswers();
    else refusedToken = credentials.tokens.accessToken;
    connectLater();
  });
  socket.on('disconnect', connectLater);

  const foreground = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    onGap();
    if (!socket.connected) void connect();
  });

  const stopWatching = watchReachability(() => {
    if (isReachable() && !socket.connected) void connect();
  });

  void connect();
  function stop(): void {
    stopped = true;
    clearTimeout(timer);
    foreground.remove();
    stopWatching();
    socket.disconnect();
  }
  return { socket, stop };
}
