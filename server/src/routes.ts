import { healthRoutes } from './features/health/routes';
import { orderRoutes } from './features/orders/routes';
import type { Route } from './platform/http/route';

export const routes: Route[] = [...healthRoutes, ...orderRoutes];
