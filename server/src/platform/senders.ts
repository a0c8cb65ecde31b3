import { createTransport } from 'nodemailer';
import type { Config } from './config';

export type Sender = (message: { to: string; subject: string; text: string }) => Promise<void>;

const TIMEOUT_MS = 15_000;

/** Null unless the operator has set up an SMTP server. */
export function mailSender({ SMTP_URL, MAIL_FROM }: Config): Sender | null {
  if (!SMTP_URL) return null;
  return async (message) => {
    await createTransport(SMTP_URL).sendMail({ from: MAIL_FROM, ...message });
  };
}

/** Null unless the operator has set up an SMS address, which is sent `{to, text}` as JSON. */
export function smsSender({ SMS_URL }: Config): Sender | null {
  if (!SMS_URL) return null;
  return async ({ to, text }) => {
    const url = new URL(SMS_URL);
    const headers = new Headers({ 'content-type': 'application/json' });
    // fetch refuses an address that holds a user name or password.
    if (url.username || url.password) {
      const credentials = Buffer.from(decodeURIComponent(`${url.username}:${url.password}`));
      headers.set('authorization', `Basic ${credentials.toString('base64')}`);
      url.username = url.password = '';
    }
    const body = JSON.stringify({ to, text });
    const response = await fetch(url, {
      method: 'POST',
      headers,
      body,
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    await response.body?.cancel();
    if (!response.ok) throw new Error(`The SMS address answered ${response.status}.`);
  };
}
