import type { Page } from '@playwright/test';
import { stop, typing } from './Stop';

const catalogue = '/catalogue?supplierId={supplier}';
const count = '/stock-count?supplierId={supplier}';

/** A Wi-Fi portal answers in the server's place, so a placed order has to wait. */
const holdOrders = (page: Page): Promise<unknown> =>
  page.route(
    ({ pathname }) => pathname === '/orders',
    (route) =>
      route.request().method() === 'POST' ? route.fulfill({ body: 'Sign in to the Wi-Fi' }) : route.fallback(),
  );

export const outletStops = [
  stop('home', '/'),
  stop('catalogue-first', '/catalogue'),
  stop('catalogue', catalogue, 'cart.addNamed', 'cart.addNamed'),
  stop('supplier-picker', catalogue, 'catalogue.supplier'),
  stop('scanner', catalogue, 'scanning.scan'),
  stop('cart', `${catalogue}&cart=open`),
  stop('cart-date', `${catalogue}&cart=open`, 'cart.requestedDate'),
  stop('cart-emptying', `${catalogue}&cart=open`, 'cart.clear'),
  stop('product', '/product/{product}?supplierId={supplier}'),
  stop('usual-items', '/usual-items?supplierId={supplier}'),
  stop('orders', '/orders'),
  stop('orders-supplier', '/orders', 'orders.filters.outlet.choose'),
  stop('order', '/order/{submitted}'),
  stop('order-cancelling', '/order/{submitted}', 'orders.move.cancelled.action'),
  stop('order-delivered', '/order/{delivered}'),
  stop('stock', '/stock'),
  stop('count', count, 'common.increase'),
  stop('count-extras', count, 'stock.sheet.photos'),
  stop('count-restart', count, 'stock.sheet.clear'),
  stop('display-report', '/display-report?supplierId={supplier}&programId={display}'),
  stop('suggested-order', '/suggested-order?supplierId={supplier}'),
  stop('report', '/stock-report/{count}'),
  stop('report-photos', '/stock-report/{shelf}'),
  stop('photo-viewer', '/stock-report/{shelf}', 'photos.open'),
  stop('menu', '/menu'),
  stop('sign-out', '/menu', 'menu.signOut'),
  stop('programs', '/programs'),
  stop('program', '/program/{program}'),
  stop('news', '/posts'),
  stop('post', '/post/{post}'),
  stop('surveys', '/surveys'),
  stop('survey', '/survey/{survey}'),
  stop('debt', '/debt'),
  stop('issues', '/issues'),
  stop('issue-new', '/issues', 'issues.new.title'),
  stop('issue', '/issue/{issue}'),
  stop('suppliers', '/suppliers'),
  stop('supplier-linking', '/suppliers', 'links.redeem.title'),
  stop('supplier-ending', '/suppliers', 'links.end.actionFor'),
  stop('first-supplier', '/first-supplier'),
  stop('outbox', '/outbox'),
  stop('settings', '/settings'),
  stop('profile', '/settings', 'settings.profile'),
  stop('discarding', '/settings', 'settings.profile', typing('Sam'), 'common.cancel'),
  stop('language', '/settings', 'settings.language.title'),
  stop('password', '/settings', 'settings.password.title'),
  stop('account-deletion', '/settings', 'settings.deletion.action'),
  stop('business', '/business'),
  stop('not-found', '/nowhere'),
  stop('order-queued', `${catalogue}&cart=open`, holdOrders, 'cart.place'),
  stop('outbox-waiting', '/outbox'),
];
