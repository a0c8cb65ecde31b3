import type { FastifyError, FastifyRequest } from 'fastify';
import { invalidField, Refusal } from '../Refusal';

/** The content of a multipart form's `file`. */
export async function readSentFile(request: FastifyRequest): Promise<Buffer> {
  const bytes = await request
    .file()
    .then((part) => part?.toBuffer())
    .catch((error: unknown) => {
      // The parser gives no status to a form that is malformed or cut short.
      const { statusCode, message } = error as FastifyError;
      throw statusCode ? error : new Refusal('bad-request', { cause: message });
    });
  if (!bytes) throw invalidField('/file', { rule: 'required' });
  return bytes;
}
