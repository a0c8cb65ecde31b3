import type { FastifyRequest } from 'fastify';
import { invalidField } from '../Refusal';
import type { Route } from './route';

const MOST_NAMED = 10;

/**
 * A misspelt filter that went unnoticed would give a program the wrong records, and a `?dryRun=true` would write. A
 * person's reads are let through, so that a newer app works with an older server.
 */
export function assertKnownQuery({ method, query, multipart }: Route, request: FastifyRequest): void {
  if (method === 'GET' && !request.person?.scopes) return;
  const shapes = [query?.shape, multipart !== true && multipart?.shape];
  const unknown = Object.keys(request.query as object).filter(
    (name) => !shapes.some((shape) => shape && Object.hasOwn(shape, name)),
  );
  if (unknown.length > 0)
    throw invalidField('', {
      rule: 'unknown-field',
      params: { names: `?${unknown.slice(0, MOST_NAMED).join(', ?')}` },
    });
}
