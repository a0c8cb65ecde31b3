import { limits } from '@sro/domain/limits';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from '../Refusal';
import { refusalOf } from '../refusalOf';

const megabytes = (bytes: number): string => `${bytes / 2 ** 20} MB`;

function refusalFor(error: FastifyError, request: FastifyRequest): Refusal {
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE')
    return new Refusal('too-large', { limit: megabytes(limits.jsonBytes) });
  if (error.code === 'FST_ERR_CTP_INVALID_MEDIA_TYPE')
    return new Refusal('bad-request', { cause: 'send JSON, with the header Content-Type: application/json' });
  if (error.statusCode && error.statusCode < 500) return new Refusal('bad-request', { cause: error.message });
  return refusalOf(error, request.log);
}

export function sendProblem(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const { problem } = refusalFor(error as FastifyError, request);
  if (problem.code === 'too-many-requests') void reply.header('retry-after', problem.params?.seconds);
  void reply.code(problem.status).type('application/problem+json').send(JSON.stringify(problem));
}
