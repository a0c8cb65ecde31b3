import { limits } from '@sro/domain/limits';
import { checkDecimals, parseAmount } from '@sro/domain/money';
import type { Row } from './readRows';

export const CURRENCY = 'GBP';

export interface Invoice {
  number: string;
  customer: string;
  rows: Row[];
  /** In pence, summed from the file's rows. */
  total: bigint;
}

type Rows = [Row, ...Row[]];

function groupBy(rows: Row[], column: 'InvoiceNo' | 'StockCode'): Rows[] {
  const groups = new Map<string, Rows>();
  for (const row of rows) {
    const group = groups.get(row[column]);
    if (group) group.push(row);
    else groups.set(row[column], [row]);
  }
  return [...groups.values()];
}

const isOrderable = (qty: number): boolean => Number.isInteger(qty) && qty >= 1 && qty <= limits.orderQty;
const unitsOf = (rows: Row[]): number => rows.reduce((sum, row) => sum + row.Quantity, 0);
const priceCount = (rows: Row[]): number => new Set(rows.map((row) => Number(row.UnitPrice))).size;

/** Why a whole invoice is left out. The first that applies is the one counted. */
const reasons: Record<string, (rows: Rows) => boolean> = {
  cancellation: ([first]) => first.InvoiceNo.startsWith('C'),
  'no customer': (rows) => rows.some((row) => !row.CustomerID),
  'a quantity outside 1 to 9,999': (rows) =>
    rows.some((row) => !isOrderable(row.Quantity)) || !groupBy(rows, 'StockCode').map(unitsOf).every(isOrderable),
  'a product at two prices': (rows) => groupBy(rows, 'StockCode').some((product) => priceCount(product) > 1),
  'a price below zero or finer than a penny': (rows) =>
    rows.some((row) => row.UnitPrice.startsWith('-') || checkDecimals(row.UnitPrice, CURRENCY)),
};

function toInvoice(rows: Rows): Invoice {
  const [{ InvoiceNo: number, CustomerID: customer }] = rows;
  if (rows.some((row) => row.CustomerID !== customer)) throw new Error(`Invoice ${number} names two customers.`);
  const total = rows.reduce((sum, row) => sum + parseAmount(row.UnitPrice) * BigInt(row.Quantity), 0n);
  return { number, customer, rows, total };
}

/** Sorts a file's invoices into those that can be ordered and a count, by reason, of those that cannot. */
export function sortInvoices(rows: Row[]): { invoices: Invoice[]; leftOut: Record<string, number> } {
  const invoices: Invoice[] = [];
  const leftOut = Object.fromEntries(Object.keys(reasons).map((reason) => [reason, 0]));
  for (const group of groupBy(rows, 'InvoiceNo')) {
    const [reason] = Object.entries(reasons).find(([, applies]) => applies(group)) ?? [];
    if (reason) leftOut[reason] = (leftOut[reason] ?? 0) + 1;
    else invoices.push(toInvoice(group));
  }
  return { invoices, leftOut };
}
