import type { Books } from './books';

/** The example's currency has two decimals. Money is added in whole cents, never as a fraction. */
const cents = (amount: string): number => Math.round(Number(amount) * 100);

/** What each link owes: our own invoices, and the entries that were posted in the app. */
export function balancesOf({ copy, invoices }: Books): Record<string, string> {
  const fromApp = Object.values(copy.entries).filter(({ externalId }) => !externalId || !(externalId in invoices));
  const sums = new Map(Object.keys(copy.links).map((linkId) => [linkId, 0]));
  for (const { linkId, kind, amount } of [...Object.values(invoices), ...fromApp]) {
    sums.set(linkId, (sums.get(linkId) ?? 0) + (kind === 'payment' ? -cents(amount) : cents(amount)));
  }
  return Object.fromEntries([...sums].map(([linkId, sum]) => [linkId, (sum / 100).toFixed(2)]));
}
