import { Batch, BatchResult } from '@sro/domain/batches';
import { IdParams, pageOf } from '@sro/domain/fields';
import { Link, LinkBatchItem, LinkPatch, LinkQuery, NewLink, Redemption } from '@sro/domain/links/schemas';
import { tally } from '../../platform/batchResults';
import { member } from '../../platform/http/access';
import { creationRoute, route, type Route } from '../../platform/http/route';
import { throttle } from '../../platform/throttle';
import { links } from '../../schema/links';
import { linkWriter } from './linkWriter';
import { listLinks, readLink } from './queries';
import { redeemCode } from './redeemCode';
import { createLink, releaseLink, renewCode, updateLink } from './service';

const supplierAdmin = member({ area: 'links', side: 'supplier', adminOnly: true, keysToo: true });
const conflicts = { links_external_id: 'external-id-taken' } as const;

export const linkRoutes: Route[] = [
  creationRoute({
    url: '/links',
    summary: 'Make a link for one customer, with its invite code',
    access: supplierAdmin,
    body: NewLink,
    response: Link,
    conflicts,
    handle: (ctx, { body }) => createLink(ctx, body),
  }),
  route({
    method: 'POST',
    url: '/links/batch',
    summary: 'Make or rename up to 1,000 links, matched by externalId',
    access: supplierAdmin,
    body: Batch,
    batchItem: LinkBatchItem,
    response: BatchResult,
    conflicts,
    handle: async (ctx, { body }) => tally(await linkWriter(ctx, LinkBatchItem, body.dryRun)(body.items)),
  }),
  route({
    method: 'POST',
    url: '/links/redeem',
    summary: 'Claim a link with its invite code',
    access: member({ side: 'outlet' }),
    body: Redemption,
    response: Link,
    errors: ['invalid-invite-code'],
    conflicts: { links_pair: 'already-linked' },
    handle: (ctx, { body, request }) =>
      throttle(ctx, { subject: `invite-code ${ctx.caller.orgId}`, address: request.ip }, () =>
        redeemCode(ctx, body.inviteCode),
      ),
  }),
  route({
    method: 'GET',
    url: '/links',
    summary: 'List your links, newest first',
    access: member({ area: 'links' }),
    query: LinkQuery,
    response: pageOf(Link),
    handle: (ctx, { query }) => listLinks(ctx, query),
  }),
  route({
    method: 'GET',
    url: '/links/:id',
    summary: 'Get a link',
    access: member({ area: 'links' }),
    params: IdParams,
    response: Link,
    handle: (ctx, { params }) => readLink(ctx, params.id),
  }),
  route({
    method: 'PATCH',
    url: '/links/:id',
    summary: "End a link from either side, or as the supplier's admin rename it",
    access: member({ area: 'links' }),
    params: IdParams,
    body: LinkPatch,
    response: Link,
    versioned: links,
    errors: ['forbidden'],
    conflicts,
    handle: (ctx, { params, body }) => updateLink(ctx, params.id, body),
  }),
  route({
    method: 'POST',
    url: '/links/:id/code',
    summary: 'Issue a fresh code, for a pending link or to revive an ended one',
    access: supplierAdmin,
    params: IdParams,
    response: Link,
    errors: ['link-state'],
    handle: (ctx, { params }) => renewCode(ctx, params.id),
  }),
  route({
    method: 'POST',
    url: '/links/:id/release',
    summary: 'Take a link back from the wrong outlet, and issue a fresh code',
    access: supplierAdmin,
    params: IdParams,
    response: Link,
    errors: ['link-state'],
    handle: (ctx, { params }) => releaseLink(ctx, params.id),
  }),
];
