import type { Problem } from '../errors';
import type { Message, MessageSend } from './schemas';

export type SendAnswer = { message: Message } | { error: Problem };

/** What a socket hears of its business's issues. */
export interface ChatEvents {
  'message:new': (message: Message) => void;
  'issue:closed': (issue: { issueId: string }) => void;
}

export interface ClientEvents {
  'message:send': (message: MessageSend, answer: (answer: SendAnswer) => void) => void;
}
