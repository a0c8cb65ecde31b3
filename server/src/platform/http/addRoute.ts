import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { Person, Services } from '../context';
import type { Creation } from '../createOnce';
import { brokenUnique } from '../database/failures';
import { readInput, Refusal } from '../Refusal';
import { describeRoute, statusOf } from './describeRoute';
import type { Route } from './route';

declare module 'fastify' {
  interface FastifyRequest {
    person: Person | null;
  }
}

const read = (schema: z.ZodType | undefined, input: unknown): unknown => schema && readInput(schema, input);

function readParams(route: Route, request: FastifyRequest): unknown {
  const result = route.params?.safeParse(request.params);
  if (result?.error) throw new Refusal('not-found');
  return result?.data;
}

function explain(route: Route, error: unknown): unknown {
  const constraint = brokenUnique(error);
  const code =
    constraint && (route.conflicts?.[constraint] ?? (route.creates && constraint.endsWith('_pkey') && 'id-reused'));
  return code ? new Refusal(code) : error;
}

export function addRoute(app: FastifyInstance, services: Services, route: Route): void {
  if (!('access' in route)) throw new Error('A route must declare who may call it.');
  app.route({
    method: route.method,
    url: route.url,
    schema: describeRoute(route),
    // The schemas above are for the document: input is checked below, in the words that the app's forms use.
    validatorCompiler: () => () => true,
    serializerCompiler: () => JSON.stringify,
    preParsing: async (request) => void route.access.admit(request.person),
    async handler(request, reply) {
      const ctx = { services, db: services.db, now: services.clock(), caller: route.access.admit(request.person) };
      const params = readParams(route, request);
      const input = {
        params,
        query: read(route.query, request.query),
        body: read(route.body, request.body),
        request,
        reply,
      };
      void reply.code(statusOf(route)).header('cache-control', 'no-store');
      try {
        const result = await route.handle(ctx, input);
        if (!route.creates) return result;
        const { created, record } = result as Creation<unknown>;
        void reply.code(created ? 201 : 200);
        return record;
      } catch (error) {
        throw explain(route, error);
      }
    },
  });
}
