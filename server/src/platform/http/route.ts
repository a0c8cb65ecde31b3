import type { ErrorCode } from '@sro/domain/errors';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { Context } from '../context';
import type { Creation } from '../createOnce';
import type { Access } from './access';
import type { VersionedTable } from './ifMatch';
import type { JsonText } from './JsonText';

interface Input<Params, Query, Body> {
  params: Params;
  query: Query;
  body: Body;
  request: FastifyRequest;
  reply: FastifyReply;
}

interface Declaration<Caller, Params, Query, Body, Answer, Result> {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  url: string;
  summary: string;
  /** More for the OpenAPI document, in Markdown. */
  details?: string;
  access: Access<Caller>;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query> & Pick<z.ZodObject, 'shape'>;
  body?: z.ZodType<Body>;
  /** For a `Batch`, what the handler checks each item against. */
  batchItem?: z.ZodType;
  /** The body is a multipart form with one `file` and any fields given here, which the handler reads from `request`. */
  multipart?: true | z.ZodObject;
  /** Left out where the answer is empty or is not JSON. */
  response?: z.ZodType<Answer>;
  /** What the answer is, where it is a file. */
  file?: 'spreadsheet' | 'image';
  /** By default 200, or 204 for an empty answer. */
  status?: number;
  /** Refusals beyond those that follow from the access rule and the schemas. */
  errors?: ErrorCode[];
  /** Unique constraints that this call may break, and the refusal that each stands for. */
  conflicts?: Record<string, ErrorCode>;
  /** The table of the record that `:id` names, for an update that honours `If-Match`. */
  versioned?: VersionedTable;
  handle(ctx: Context<Caller>, input: Input<Params, Query, Body>): Promise<Result>;
}

export type Route = Declaration<unknown, unknown, unknown, unknown, unknown, unknown> & { creates?: boolean };

export const statusOf = ({ status, response, file }: Route): number => status ?? (response || file ? 200 : 204);

export function route<Caller, Params, Query, Body, Answer>(
  declaration: Declaration<Caller, Params, Query, Body, Answer, NoInfer<Answer | JsonText<Answer>>>,
): Route {
  return declaration;
}

/** A POST that answers 201, or 200 to a retry. */
export function creationRoute<Caller, Params, Query, Body, Answer>(
  declaration: Omit<Declaration<Caller, Params, Query, Body, Answer, Creation<NoInfer<Answer>>>, 'method' | 'status'>,
): Route {
  return { ...declaration, method: 'POST', creates: true, errors: ['id-reused', ...(declaration.errors ?? [])] };
}
