import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { json } from 'node:stream/consumers';
import { afterAll, vi } from 'vitest';

/** A number that the SMS stand-in fails to deliver to. */
export const UNREACHABLE = '+447700900000';

/** As much of SMTP as one plain message needs. */
async function speakSmtp(socket, messages) {
  let to, lines;
  socket.write('220 ready\r\n');
  for await (const line of createInterface({ input: socket, crlfDelay: Infinity })) {
    if (lines && line !== '.') {
      lines.push(line);
      continue;
    }
    if (lines) messages.push({ to, text: lines.slice(lines.indexOf('') + 1).join('\n') });
    to = /^RCPT TO:<(.*)>/.exec(line)?.[1] ?? to;
    lines = line === 'DATA' ? [] : undefined;
    socket.write(lines ? '354 go on\r\n' : '250 ok\r\n');
  }
}

/** Local stand-ins for the operator's SMTP server and SMS address. `inbox.open` gives the settings that name them. */
export function useInbox() {
  const messages = [];
  const mail = createServer((socket) => void speakSmtp(socket, messages));
  const sms = createHttpServer(async (request, response) => {
    const message = await json(request);
    if (message.to === UNREACHABLE) response.statusCode = 502;
    else messages.push({ ...message, authorization: request.headers.authorization });
    response.end();
  });
  afterAll(() => [mail, sms].forEach((listener) => listener.close()));

  return {
    messages,
    async open() {
      await Promise.all([mail, sms].map((listener) => once(listener.listen(0, '127.0.0.1'), 'listening')));
      return {
        SMTP_URL: `smtp://127.0.0.1:${mail.address().port}`,
        MAIL_FROM: 'orders@example.test',
        SMS_URL: `http://gateway:p%40ss@127.0.0.1:${sms.address().port}/send`,
      };
    },
    /** Waits for a message to this person, and removes it. */
    async take(identifier) {
      const message = await vi.waitUntil(() => messages.find(({ to }) => to === identifier), { timeout: 30_000 });
      messages.splice(messages.indexOf(message), 1);
      return { ...message, code: /\d{6}/.exec(message.text)[0] };
    },
  };
}
