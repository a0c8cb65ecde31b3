import type { FastifyBaseLogger } from 'fastify';
import { causeOf, isOutage } from './database/failures';
import { Refusal } from './Refusal';

/** What a caller is told of an error. One that is not the caller's fault is logged. */
export function refusalOf(error: unknown, log: FastifyBaseLogger): Refusal {
  if (error instanceof Refusal) return error;
  log.error({ err: causeOf(error) }, 'request failed');
  return new Refusal(isOutage(error) ? 'unavailable' : 'server-error');
}
