import { healthRoutes } from './features/health/routes';
import type { Route } from './platform/http/route';

export const routes: Route[] = [...healthRoutes];
