import { errors, Problem, type ErrorCode } from '@sro/domain/errors';
import type { FastifySchema } from 'fastify';
import { z } from 'zod';
import type { Route } from './route';

export const statusOf = (route: Route): number => route.status ?? (route.response ? 200 : 204);

function refusalsOf({ access, params, query, body, versioned, errors: own = [], conflicts = {} }: Route): ErrorCode[] {
  const codes: ErrorCode[] = [...own, ...Object.values(conflicts), 'too-many-requests'];
  if (access.who !== 'anyone') codes.push('not-signed-in');
  if (access.who === 'member') codes.push('no-organization');
  if (access.side ?? access.adminOnly) codes.push('forbidden');
  if (access.area && access.area !== 'any') codes.push('missing-scope');
  if (versioned) codes.push('stale');
  if (params) codes.push('not-found');
  if (body) codes.push('bad-request', 'too-large');
  if (query ?? body) codes.push('invalid');
  return [...new Set(codes)];
}

/** A route's entry in the OpenAPI document. */
export function describeRoute(route: Route): FastifySchema {
  const refusals = refusalsOf(route);
  const response: Record<number, unknown> = { [statusOf(route)]: route.response ?? z.undefined() };
  if (route.creates) response[201] = route.response;
  for (const code of refusals) {
    const { status } = errors[code];
    response[status] = {
      description: refusals.filter((other) => errors[other].status === status).join(', '),
      content: { 'application/problem+json': { schema: Problem } },
    };
  }
  return {
    summary: route.summary,
    tags: [route.url.split('/')[1] ?? ''],
    security: route.access.who === 'anyone' ? [] : [{ bearer: [] }],
    ...(route.params && { params: route.params }),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    ...(route.multipart && {
      consumes: ['multipart/form-data'],
      body: z.object({ ...(route.multipart !== true && route.multipart.shape), file: z.file() }),
    }),
    response,
  };
}
