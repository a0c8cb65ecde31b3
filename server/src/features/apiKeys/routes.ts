import { ApiKey, IssuedApiKey, NewApiKey } from '@sro/domain/apiKeys/schemas';
import { IdParams, pageOf, PageQuery } from '@sro/domain/fields';
import { member } from '../../platform/http/access';
import { creationRoute, route, type Route } from '../../platform/http/route';
import { createApiKey, listApiKeys, readApiKey, revokeApiKey } from './service';

const supplierAdmin = member({ side: 'supplier', adminOnly: true });

export const apiKeyRoutes: Route[] = [
  creationRoute({
    url: '/api-keys',
    summary: 'Make an API key, which is shown only in this answer',
    access: supplierAdmin,
    body: NewApiKey,
    response: IssuedApiKey,
    handle: (ctx, { body }) => createApiKey(ctx, body),
  }),
  route({
    method: 'GET',
    url: '/api-keys',
    summary: 'List the API keys that are not revoked, newest first',
    access: supplierAdmin,
    query: PageQuery,
    response: pageOf(ApiKey),
    handle: (ctx, { query }) => listApiKeys(ctx, query),
  }),
  route({
    method: 'GET',
    url: '/api-keys/:id',
    summary: "Read an API key's name, scopes and last use",
    access: supplierAdmin,
    params: IdParams,
    response: ApiKey,
    handle: (ctx, { params }) => readApiKey(ctx, params.id),
  }),
  route({
    method: 'DELETE',
    url: '/api-keys/:id',
    summary: 'Revoke an API key, which also closes its sockets and stops its webhooks',
    access: supplierAdmin,
    params: IdParams,
    handle: (ctx, { params }) => revokeApiKey(ctx, params.id),
  }),
];
