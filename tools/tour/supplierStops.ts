import type { Page } from '@playwright/test';
import { stop, typing } from './Stop';

const webhook = '/webhook/{webhook}';
const priceList =
  'SKU,Name,Unit,Price\nHAR-101,Cola 330 ml,case of 24,11.90\nHAR-201,Tonic water,case,9.10\nHAR-202,Soda,case,free\n';

async function choosePriceList(page: Page): Promise<void> {
  const file = { name: 'prices.csv', mimeType: 'text/csv', buffer: Buffer.from(priceList) };
  await Promise.all([
    page.waitForEvent('filechooser').then((chooser) => chooser.setFiles(file)),
    page.getByRole('button').filter({ hasText: 'XLSX' }).first().click(),
  ]);
  await page
    .getByText(/HAR-\d/)
    .first()
    .waitFor();
}

/** The verdicts are held back for a moment, so that a double tap cannot judge two reports. */
const verdictsEnabled = (page: Page): Promise<void> =>
  page.locator('button:disabled').first().waitFor({ state: 'hidden' });

export const supplierStops = [
  stop('home', '/'),
  stop('recent-reports', '/recent-reports'),
  stop('orders', '/orders'),
  stop('orders-first', '/orders', /Greenway Stores/),
  stop('orders-days', '/orders', 'orders.days.title'),
  stop('orders-export', '/orders', 'papers.export.title'),
  stop('orders-selected', '/orders', 'orders.batch.start', 'orders.batch.all'),
  stop('orders-batch', '/orders', 'orders.batch.start', 'orders.batch.all', 'orders.batch.confirmed.action'),
  stop('order', '/order/{submitted}'),
  stop('order-confirming', '/order/{submitted}', 'orders.move.confirmed.action'),
  stop('order-lowering', '/order/{submitted}', 'orders.move.confirmed.action', 'orders.short.lower'),
  stop('order-rejecting', '/order/{submitted}', 'orders.move.rejected.action'),
  stop('order-papers', '/order/{confirmed}', 'papers.title'),
  stop('order-calling-off', '/order/{confirmed}', 'orders.callOff.action'),
  stop('order-delivery-time', '/order/{delivered}', 'orders.delivery.correct'),
  stop('phoned-order', '/phoned-order'),
  stop('phoned-products', '/phoned-order', /Corner Shop/),
  stop('monitor', '/stock'),
  stop('monitor-sort', '/stock', 'common.sort.by'),
  stop('monitor-settings', '/stock', 'monitor.settings.title'),
  stop('monitor-asking', '/stock', 'monitor.ask.start', 'monitor.ask.all', 'monitor.ask.one'),
  stop('report', '/monitor-report/{count}'),
  stop('report-list', '/monitor-report/{count}', 'monitor.report.all'),
  stop('report-photos', '/monitor-report/{shelf}'),
  stop('outlet-status', '/outlet-status/{outlet}'),
  stop('review', '/stock-review'),
  stop('review-ready', '/stock-review', verdictsEnabled),
  stop('review-reason', '/stock-review', 'review.other'),
  stop('compliance', '/compliance'),
  stop('analytics', '/analytics'),
  stop('analytics-product', '/analytics', 'analytics.chosenProduct'),
  stop('coverage-working', '/outlet-status/{outlet}', 'coverage.open'),
  stop('products', '/products'),
  stop('product-editor', '/product-editor?id={product}'),
  stop('product-archiving', '/product-editor?id={product}', 'products.archiveProduct'),
  stop('categories', '/categories'),
  stop('category-new', '/categories', 'products.categories.new'),
  stop('category-deleting', '/categories', 'products.categories.deleteNamed'),
  stop('spreadsheets', '/spreadsheets'),
  stop('import-preview', '/spreadsheets', choosePriceList),
  stop('menu', '/menu'),
  stop('programs', '/programs'),
  stop('program', '/program/{program}'),
  stop('program-editor', '/program-editor?id={program}'),
  stop('registrations', '/registrations'),
  stop('posts', '/posts'),
  stop('post-removing', '/post/{post}', 'posts.remove'),
  stop('post-editor', '/post-editor'),
  stop('surveys', '/surveys'),
  stop('survey', '/survey/{survey}'),
  stop('survey-closing', '/survey/{survey}', 'surveys.move.closed.action'),
  stop('survey-editor', '/survey-editor'),
  stop('ledger', '/ledger'),
  stop('balance', '/balance/{link}'),
  stop('entry-reversing', '/balance/{link}', 'ledger.reverse.named'),
  stop('ledger-entry', '/ledger-entry?linkId={link}'),
  stop('issues', '/issues'),
  stop('issue-closing', '/issue/{issue}', 'issues.close.action'),
  stop('outlets', '/outlets'),
  stop('outlet-new', '/outlets', 'links.form.add'),
  stop('outlet', '/outlet/{link}'),
  stop('outlet-invited', '/outlet/{invited}'),
  stop('outlet-releasing', '/outlet/{link}', 'links.release.action'),
  stop('staff', '/staff'),
  stop('staff-member', '/staff', 'staff.manageMember'),
  stop('staff-inviting', '/staff', 'staff.invite.title'),
  stop('staff-invited', '/staff', 'staff.invite.title', typing('driver@example.com'), 'staff.invite.create'),
  stop('staff-withdrawing', '/staff', 'staff.withdraw.action'),
  stop('back-office', '/back-office'),
  stop('api-keys', '/api-keys'),
  stop('api-key-new', '/api-keys', 'backOffice.keys.add', 'backOffice.keys.chosen'),
  stop(
    'api-key-made',
    '/api-keys',
    'backOffice.keys.add',
    typing('Warehouse'),
    'backOffice.keys.full',
    'backOffice.keys.create',
  ),
  stop('api-key-revoking', '/api-keys', 'backOffice.keys.revokeNamed'),
  stop('webhooks', '/webhooks'),
  stop('webhook-new', '/webhooks', 'backOffice.webhooks.add'),
  stop('webhook', webhook),
  stop('webhook-managing', webhook, 'backOffice.webhooks.manage'),
  stop('webhook-rotating', webhook, 'backOffice.webhooks.manage', 'backOffice.webhooks.rotate'),
  stop('audit-trail', '/audit-trail'),
  stop('business', '/business'),
  // Last, since the app asks before it leaves an order half entered.
  stop('phoned-review', '/phoned-order', /Corner Shop/, 'common.increase', /^[^:]+ 1 .*£/),
];
