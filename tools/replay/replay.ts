import { formatAmount, parseAmount } from '@sro/domain/money';
import type { OrderSummary } from '@sro/domain/orders/schemas';
import { mapConcurrently } from '../support/mapConcurrently';
import type { Account } from '../support/people';
import { required } from '../support/required';
import { findMismatches } from './findMismatches';
import { readRows, type Row } from './readRows';
import { CURRENCY, sortInvoices, type Invoice } from './sortInvoices';
import { Wholesaler } from './Wholesaler';

type Print = (line: string) => void;

const count = (value: number): string => value.toLocaleString('en');
const signIn = ({ identifier, password }: Account): string => `${identifier}  password ${password}`;

function firstOfEach(rows: Row[], column: 'StockCode' | 'CustomerID'): Row[] {
  return [...new Map(rows.toReversed().map((row) => [row[column], row])).values()].reverse();
}

/** Gives a function to call after each item of a stage, which reports about every fifth of the way. */
function progress(stage: string, total: number, print: Print): () => void {
  const start = performance.now();
  let done = 0;
  return () => {
    done += 1;
    if (done % Math.ceil(total / 5) !== 0 && done !== total) return;
    print(`${stage}: ${count(done)} of ${count(total)} (${((performance.now() - start) / 1000).toFixed(1)} s)`);
  };
}

async function play(wholesaler: Wholesaler, invoices: Invoice[], print: Print): Promise<Map<string, Invoice>> {
  async function stage<Item>(name: string, items: Item[], work: (item: Item) => Promise<void>): Promise<void> {
    const tick = progress(name, items.length, print);
    await mapConcurrently(items, (item) => work(item).then(tick));
  }

  const rows = invoices.flatMap((invoice) => invoice.rows);
  await stage('Products', firstOfEach(rows, 'StockCode'), (row) => wholesaler.addProduct(row));
  await stage('Outlets', firstOfEach(rows, 'CustomerID'), (row) => wholesaler.addOutlet(row));

  const placed = new Map<string, Invoice>();
  const tick = progress('Priced and placed', invoices.length, print);
  for (const invoice of invoices) {
    placed.set((await wholesaler.place(invoice)).id, invoice);
    tick();
  }
  await stage('Delivered', [...placed.keys()], (id) => wholesaler.deliver(id));
  return placed;
}

/** Plays a folder of invoices through a running server, and says whether every order came back as the file has it. */
export async function replay(folder: string, url: string, print: Print): Promise<boolean> {
  const { invoices, leftOut } = sortInvoices(await readRows(folder));
  print(`Invoices to replay: ${count(invoices.length)}`);
  for (const [reason, number] of Object.entries(leftOut)) print(`Left out, ${reason}: ${count(number)}`);
  if (invoices.length === 0) throw new Error('No invoice in these files can be placed as an order.');

  const wholesaler = await Wholesaler.create(url);
  const placed = await play(wholesaler, invoices, print);

  const orders = await wholesaler.owner.api.list<OrderSummary>('/orders');
  const mismatches = findMismatches(placed, orders);
  const outlets = new Set(orders.map((order) => order.outletId)).size;
  const pence = orders.reduce((sum, order) => sum + parseAmount(order.total), 0n);
  const total = formatAmount(pence, CURRENCY).replace(/\B(?=(\d{3})+\.)/g, ',');
  print(`Read back ${count(orders.length)} orders from ${count(outlets)} outlets, totalling ${total} ${CURRENCY}.`);
  print(`Mismatches: ${count(mismatches.length)}`);
  mismatches.forEach((mismatch) => print(mismatch));
  if (mismatches.length > 0) return false;

  const longest = orders.reduce((most, order) => (order.lineCount > most.lineCount ? order : most));
  print(`The longest order has ${count(longest.lineCount)} lines: ${url}/app/order/${longest.id}`);
  print(`  Supplier: ${signIn(wholesaler.owner)}`);
  print(`  Outlet:   ${signIn(wholesaler.outletOf(required(placed, longest.id)))}`);
  return true;
}
