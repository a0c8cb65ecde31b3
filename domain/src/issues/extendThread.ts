import type { Message } from './schemas';

export interface Thread {
  /** Newest first. */
  messages: Message[];
  /** Some messages between the history and those heard are missing, so the history must be loaded again. */
  hasGap: boolean;
}

/** Puts an issue's messages that came over the socket, in any order and even twice, on top of its loaded history. */
export function extendThread(history: Message[], heard: Message[]): Thread {
  const last = history[0]?.timetoken ?? 0;
  const newer = new Map(heard.filter(({ timetoken }) => timetoken > last).map((message) => [message.id, message]));
  const added = [...newer.values()].sort((a, b) => b.timetoken - a.timetoken);
  return { messages: [...added, ...history], hasGap: (added[0]?.timetoken ?? last) !== last + added.length };
}
