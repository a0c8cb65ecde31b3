import type { AuditEntry, AuditQuery } from '@sro/domain/audit/schemas';
import { api } from './api';
import { pagedList, type Cursor, type Page } from './pagedList';

type Filters = Pick<AuditQuery, 'kind' | 'byId'>;

/** It has no tags, since every change would reload all its pages. It is read on opening and on a pull. */
export const { useAuditTrailInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    auditTrail: build.infiniteQuery<Page<AuditEntry>, Filters, Cursor>(pagedList<Filters>('/audit-trail')),
  }),
});
