import { EventEmitter } from 'node:events';
import { errors } from '@sro/domain/errors';
import type { SendAnswer } from '@sro/domain/issues/events';
import { channelOf, type Message, type MessageSend } from '@sro/domain/issues/schemas';
import type { ChatSocket } from '@/services/chat/ChatSocket';

/** Stands in for the socket and the server behind it, in memory and with the same events. */
export class MemoryChat extends EventEmitter implements ChatSocket {
  connected = false;
  /** The next message is stored, and the connection drops before anything comes back. */
  dropsAfterStoring = false;
  readonly stored: Message[] = [];
  private readonly closed = new Set<string>();

  setConnected(connected: boolean): void {
    this.connected = connected;
    this.emit(connected ? 'connect' : 'disconnect');
  }

  closeIssue(issueId: string): void {
    this.closed.add(issueId);
    if (this.connected) this.emit('issue:closed', { issueId });
  }

  async emitWithAck(_event: 'message:send', input: MessageSend): Promise<SendAnswer> {
    const twin = this.stored.find(({ id }) => id === input.id);
    if (twin) return { message: twin };
    if (this.closed.has(input.issueId)) {
      const { status, text: title } = errors['issue-closed'];
      return { error: { status, title, code: 'issue-closed' } };
    }
    const message = this.store(input);
    if (this.dropsAfterStoring) {
      this.dropsAfterStoring = false;
      this.setConnected(false);
      throw new Error('socket has been disconnected');
    }
    this.emit('message:new', message);
    return { message };
  }

  private store({ id, issueId, text, imageUrl = null }: MessageSend): Message {
    const timetoken = this.stored.filter((other) => other.issueId === issueId).length + 1;
    const sender = { sender: 'ana', senderName: 'Ana', senderSide: 'outlet' } as const;
    const place = { issueId, timetoken, channel: channelOf(issueId), createdAt: new Date().toISOString() };
    const message = { ...sender, ...place, id: id ?? `${issueId} ${timetoken}`, text, imageUrl };
    this.stored.push(message);
    return message;
  }
}
