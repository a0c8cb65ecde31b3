import type { FastifyError, FastifyRequest } from 'fastify';
import { invalidField, Refusal } from '../Refusal';

/** The parser gives no status to a form that is malformed or cut short. */
function refuseBrokenForm(error: unknown): never {
  const { statusCode, message } = error as FastifyError;
  throw statusCode ? error : new Refusal('bad-request', { cause: message });
}

/** The content of a multipart form's `file`. */
export async function readSentFile(request: FastifyRequest): Promise<Buffer> {
  const part = await request.file().catch(refuseBrokenForm);
  if (!part) throw invalidField('/file', { rule: 'required' });
  const bytes = await part.toBuffer().catch(refuseBrokenForm);
  // `toBuffer` misses the size limit when it falls between two chunks, and gives the file cut short.
  if (part.file.truncated) throw new request.server.multipartErrors.RequestFileTooLargeError();
  return bytes;
}
