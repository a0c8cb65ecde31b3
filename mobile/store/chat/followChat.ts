import type { Problem } from '@sro/domain/errors';
import { api } from '@/services/api/api';
import type { ChatSocket } from '@/services/chat/ChatSocket';
import type { AppThunk } from '../store';
import { messageHeard, messageQueued, messageRefused, type UnsentMessage } from './chatSlice';
import { socketChanged } from './socketState';

const RETRY_MS = 5000;

/** The fault is not the message's, so it is sent again as it is. */
const isPassing = ({ status }: Problem): boolean => status === 401 || status === 429 || status >= 500;

let sendWaiting: (() => Promise<void>) | undefined;

/** Keeps the message on the device until the server has it. Its id makes sending it twice harmless. */
export function sendMessage(body: UnsentMessage['body']): AppThunk {
  return (dispatch) => {
    dispatch(messageQueued(body));
    void sendWaiting?.();
  };
}

/** Takes in what the socket hears, and sends waiting messages in order, until the returned function is called. */
export function followChat(socket: ChatSocket): AppThunk<() => void> {
  return (dispatch, getState) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isSending = false;
    let stopped = false;

    const nextWaiting = (): UnsentMessage | undefined => getState().chat.unsent.find(({ problem }) => !problem);

    /** Whether the server settled it, one way or the other. */
    async function sendOne({ body }: UnsentMessage): Promise<boolean> {
      const answer = await socket.emitWithAck('message:send', body).catch(() => undefined);
      if (stopped || !answer) return false;
      if ('message' in answer) {
        dispatch(messageHeard(answer.message));
        return true;
      }
      if (isPassing(answer.error)) return false;
      dispatch(messageRefused({ id: body.id, problem: answer.error }));
      dispatch(api.util.invalidateTags(['issue']));
      return true;
    }

    async function sendAll(): Promise<void> {
      if (isSending) return;
      isSending = true;
      clearTimeout(timer);
      let next = nextWaiting();
      while (next && socket.connected && (await sendOne(next))) next = nextWaiting();
      isSending = false;
      if (next && socket.connected && !stopped) timer = setTimeout(() => void sendAll(), RETRY_MS);
    }

    socket.on('connect', () => {
      dispatch(socketChanged(true));
      void sendAll();
    });
    socket.on('disconnect', () => dispatch(socketChanged(false)));
    socket.on('message:new', (message) => stopped || dispatch(messageHeard(message)));
    socket.on('issue:closed', () => dispatch(api.util.invalidateTags(['issue'])));
    sendWaiting = sendAll;

    return () => {
      stopped = true;
      sendWaiting = undefined;
      clearTimeout(timer);
    };
  };
}
