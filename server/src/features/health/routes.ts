import { z } from 'zod';
import { anyone } from '../../platform/http/access';
import { route, type Route } from '../../platform/http/route';

export const healthRoutes: Route[] = [
  route({
    method: 'GET',
    url: '/health',
    summary: 'Check that the server and its database answer',
    access: anyone,
    response: z.object({ status: z.literal('ok') }),
    errors: ['unavailable'],
    async handle({ services }) {
      await services.pool.query('select 1');
      return { status: 'ok' as const };
    },
  }),
];
