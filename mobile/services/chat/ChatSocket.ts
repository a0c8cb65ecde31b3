import type { ChatEvents, SendAnswer } from '@sro/domain/issues/events';
import type { MessageSend } from '@sro/domain/issues/schemas';

/** The part of a Socket.IO client that chat uses. */
export interface ChatSocket {
  readonly connected: boolean;
  on(event: 'connect' | 'disconnect', listener: () => void): unknown;
  on(event: 'message:new', listener: ChatEvents['message:new']): unknown;
  on(event: 'issue:closed', listener: ChatEvents['issue:closed']): unknown;
  /** Rejects when no answer comes, in which case the message may or may not be stored. */
  emitWithAck(event: 'message:send', message: MessageSend): Promise<SendAnswer>;
}
