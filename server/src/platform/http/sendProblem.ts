import { limits } from '@sro/domain/limits';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { causeOf } from '../database/failures';
import { Refusal } from '../Refusal';

/** PostgreSQL's classes for a lost connection, no resources and a shutdown, and the system's own such failures. */
const OUTAGE = /^(08|53|57|58|ECONN|EPIPE|ETIMEDOUT|ENOSPC|EROFS|EIO)/;

const megabytes = (bytes: number): string => `${bytes / 2 ** 20} MB`;

function refusalFor(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE')
    return new Refusal('too-large', { limit: megabytes(limits.jsonBytes) });
  if (error.statusCode && error.statusCode < 500) return new Refusal('bad-request', { cause: error.message });
  const cause = causeOf(error);
  request.log.error({ err: cause }, 'request failed');
  return new Refusal(OUTAGE.test(cause.code ?? '') ? 'unavailable' : 'server-error');
}

export function sendProblem(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { problem } = refusalFor(error, request);
  if (problem.code === 'too-many-requests') void reply.header('retry-after', problem.params?.seconds);
  void reply.code(problem.status).type('application/problem+json').send(JSON.stringify(problem));
}
