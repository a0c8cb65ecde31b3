import { accountDeletionRoutes } from './features/accountDeletion/routes';
import { accountRoutes } from './features/accounts/routes';
import { analyticsRoutes } from './features/analytics/routes';
import { apiKeyRoutes } from './features/apiKeys/routes';
import { auditRoutes } from './features/audit/routes';
import { categoryRoutes } from './features/categories/routes';
import { deliveryRoutes } from './features/deliveries/routes';
import { exportRoutes } from './features/exports/routes';
import { feedRoutes } from './features/feed/routes';
import { healthRoutes } from './features/health/routes';
import { homeRoutes } from './features/home/routes';
import { importRoutes } from './features/imports/routes';
import { issueRoutes } from './features/issues/routes';
import { notificationRoutes } from './features/notifications/routes';
import { memberRoutes } from './features/members/routes';
import { organizationRoutes } from './features/organizations/routes';
import { ledgerRoutes } from './features/ledger/routes';
import { linkRoutes } from './features/links/routes';
import { orderRoutes } from './features/orders/routes';
import { postRoutes } from './features/posts/routes';
import { productRoutes } from './features/products/routes';
import { programRoutes } from './features/programs/routes';
import { stockRoutes } from './features/stock/routes';
import { surveyRoutes } from './features/surveys/routes';
import { uploadRoutes } from './features/uploads/routes';
import { webhookRoutes } from './features/webhooks/routes';
import type { Route } from './platform/http/route';

export const routes: Route[] = [
  ...healthRoutes,
  ...accountRoutes,
  ...accountDeletionRoutes,
  ...organizationRoutes,
  ...memberRoutes,
  ...apiKeyRoutes,
  ...feedRoutes,
  ...webhookRoutes,
  ...auditRoutes,
  ...linkRoutes,
  ...uploadRoutes,
  ...categoryRoutes,
  ...productRoutes,
  ...programRoutes,
  ...orderRoutes,
  ...stockRoutes,
  ...deliveryRoutes,
  ...analyticsRoutes,
  ...ledgerRoutes,
  ...postRoutes,
  ...surveyRoutes,
  ...homeRoutes,
  ...issueRoutes,
  ...notificationRoutes,
  ...exportRoutes,
  ...importRoutes,
];
