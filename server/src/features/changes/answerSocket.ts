import type { SendAnswer } from '@sro/domain/issues/events';
import { MessageSend, type Message } from '@sro/domain/issues/schemas';
import type { Services } from '../../platform/context';
import { admit, member } from '../../platform/http/access';
import type { Identify } from '../../platform/http/buildHttp';
import { readInput, Refusal } from '../../platform/Refusal';
import { refusalOf } from '../../platform/refusalOf';
import { sendMessage } from '../issues/messages';
import type { ClientSocket } from './sockets';

/** How many events one socket may have waiting for their answers. */
const MOST_WAITING = 100;

/** Takes a socket's events one at a time, so that its messages keep their order, and answers each. */
export function answerSocket(services: Services, socket: ClientSocket, identify: Identify): void {
  let queue = Promise.resolve();
  let waiting = 0;

  async function handle(event: unknown, payload: unknown): Promise<Message> {
    if (event !== 'message:send') throw new Refusal('bad-request', { cause: 'the only event is message:send.' });
    const caller = admit(member({ area: 'issues' }), 'POST', await identify(socket.data.token));
    const { issueId, ...input } = readInput(MessageSend, payload);
    const ctx = { services, db: services.db, now: services.clock(), caller };
    return (await sendMessage(ctx, issueId, input)).record;
  }

  socket.onAny((event: unknown, ...args: unknown[]) => {
    const acknowledge = typeof args.at(-1) === 'function' ? (args.pop() as (answer: SendAnswer) => void) : undefined;

    function refuse(error: unknown): void {
      const { problem } = refusalOf(error, services.log);
      if (acknowledge) acknowledge({ error: problem });
      else socket.emit('refused', problem);
      // The token has expired, and a socket can only present a new one by connecting again.
      if (problem.code === 'not-signed-in') socket.disconnect();
    }

    if (waiting >= MOST_WAITING) return refuse(new Refusal('too-many-requests', { seconds: 1 }));
    waiting++;
    queue = queue
      .then(() => handle(event, args[0]))
      .then((message) => acknowledge?.({ message }), refuse)
      .finally(() => waiting--);
  });
}
