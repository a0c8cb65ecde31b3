import type { FastifyError, FastifyRequest } from 'fastify';
import { invalidField, Refusal } from '../Refusal';

interface Form {
  file: Buffer;
  fields: Record<string, unknown>;
}

/** A multipart form's one file, and its other fields, whether they come before or after it. */
export async function readSentForm(request: FastifyRequest, mostBytes: number): Promise<Form> {
  const fields = new Map<string, unknown>();
  let file: Buffer | undefined;
  try {
    for await (const part of request.parts({ limits: { fileSize: mostBytes } })) {
      if (part.type === 'field') {
        fields.set(part.fieldname, part.value);
        continue;
      }
      file = await part.toBuffer();
      // `toBuffer` misses the size limit when it falls between two chunks, and gives the file cut short.
      if (part.file.truncated) throw new request.server.multipartErrors.RequestFileTooLargeError();
    }
  } catch (error) {
    const { code, statusCode, message } = error as FastifyError;
    if (code === 'FST_REQ_FILE_TOO_LARGE') throw new Refusal('too-large', { limit: `${mostBytes / 2 ** 20} MB` });
    // The parser gives no status to a form that is malformed or cut short.
    throw statusCode ? error : new Refusal('bad-request', { cause: message });
  }
  if (!file) throw invalidField('/file', { rule: 'required' });
  return { file, fields: Object.fromEntries(fields) };
}
