import type { Route } from '../../platform/http/route';

/** The document's sections in order, each with the addresses that it takes. An export goes with what it exports. */
const sections: [name: string, description: string, paths: RegExp][] = [
  ['Feed', 'Every change to your records, in commit order', /^changes/],
  ['Orders', 'Placing and processing orders', /^orders/],
  ['Products', 'The price list and its categories', /^(products|categories|catalogue|usual-items)/],
  ['Links', "A supplier's customers and their invite codes", /^(links|outlets)/],
  ['Ledger', 'Invoices, payments and balances', /^ledger/],
  ['Webhooks', "The feed's entries, sent to your address", /^webhook/],
  ['Stock', 'Counts, displays, outside deliveries and analytics', /^(stock|count|review|deliver|analytics|compliance)/],
  ['Programs', 'Promotions and who has joined them', /^(programs|registrations)/],
  ['Posts', 'News for outlets', /^posts/],
  ['Surveys', 'Questions for outlets, and their answers', /^survey/],
  ['Issues', 'Conversations between a supplier and an outlet', /^(issues|messages)/],
  ['Files', 'Images and spreadsheet imports', /^(uploads|imports)/],
  ['Keys', 'API keys and the audit trail', /^(api-keys|audit-trail)/],
  ['Accounts', 'Signing in, businesses and their people', /^(auth|me$|members|invites|organizations)/],
  ['Other', "The server's health, and the app's counters", /^/],
];

export const tags = sections.map(({ 0: name, 1: description }) => ({ name, description }));

export function tagOf({ url }: Route): string | undefined {
  return sections.find(({ 2: paths }) => paths.test(url.replace(/^\/(exports\/)?/, '')))?.[0];
}
