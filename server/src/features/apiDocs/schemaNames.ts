import * as accounts from '@sro/domain/accounts/schemas';
import * as analytics from '@sro/domain/analytics/schemas';
import * as apiKeys from '@sro/domain/apiKeys/schemas';
import * as audit from '@sro/domain/audit/schemas';
import * as categories from '@sro/domain/categories/schemas';
import * as deliveries from '@sro/domain/deliveries/schemas';
import * as home from '@sro/domain/home/schemas';
import * as imports from '@sro/domain/imports/schemas';
import * as issues from '@sro/domain/issues/schemas';
import * as ledger from '@sro/domain/ledger/schemas';
import * as links from '@sro/domain/links/schemas';
import * as members from '@sro/domain/members/schemas';
import * as notifications from '@sro/domain/notifications/schemas';
import * as orders from '@sro/domain/orders/schemas';
import * as organizations from '@sro/domain/organizations/schemas';
import * as posts from '@sro/domain/posts/schemas';
import * as products from '@sro/domain/products/schemas';
import * as programs from '@sro/domain/programs/schemas';
import * as stock from '@sro/domain/stock/schemas';
import * as surveys from '@sro/domain/surveys/schemas';
import * as uploads from '@sro/domain/uploads/schemas';
import * as webhooks from '@sro/domain/webhooks/schemas';
import * as stockStatus from '@sro/domain/stock/statusSchemas';
import { BatchResult } from '@sro/domain/batches';
import { FieldError, Problem } from '@sro/domain/errors';
import { z } from 'zod';
import { publishedSchemas } from './publishedSchemas';

const modules: object[] = [
  ...[accounts, analytics, apiKeys, audit, categories, deliveries, home, imports, issues, ledger, links, members],
  ...[notifications, orders, organizations, posts, products, programs, stock, stockStatus, surveys, uploads, webhooks],
  { BatchResult, FieldError, Problem },
  publishedSchemas,
];

/** A schema is published under the name that it is exported by, if that is capitalised. Fields' names are not. */
export const schemaNames = z.registry<{ id: string }>();

for (const [id, value] of modules.flatMap((exported) => Object.entries(exported))) {
  if (value instanceof z.ZodType && /^[A-Z]/.test(id)) schemaNames.add(value, { id });
}
