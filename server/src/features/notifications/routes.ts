import { Badges, Seen } from '@sro/domain/notifications/schemas';
import { member } from '../../platform/http/access';
import { route, type Route } from '../../platform/http/route';
import { markSeen, readBadges } from './badges';

export const notificationRoutes: Route[] = [
  route({
    method: 'GET',
    url: '/badges',
    summary: "Count the other side's orders, reviews and messages that you have not looked at",
    access: member(),
    response: Badges,
    handle: readBadges,
  }),
  route({
    method: 'POST',
    url: '/badges/seen',
    summary: 'Clear the news of an order or a review, or of them all',
    access: member(),
    body: Seen,
    handle: (ctx, { body }) => markSeen(ctx, body),
  }),
];
