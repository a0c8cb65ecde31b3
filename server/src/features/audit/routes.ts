import { AuditEntry, AuditQuery } from '@sro/domain/audit/schemas';
import { pageOf } from '@sro/domain/fields';
import { member } from '../../platform/http/access';
import { route, type Route } from '../../platform/http/route';
import { listAuditTrail } from './listAuditTrail';

export const auditRoutes: Route[] = [
  route({
    method: 'GET',
    url: '/audit-trail',
    summary: 'List who, or which key, changed what, newest first',
    access: member({ side: 'supplier', adminOnly: true }),
    query: AuditQuery,
    response: pageOf(AuditEntry),
    handle: (ctx, { query }) => listAuditTrail(ctx, query),
  }),
];
