import { setTimeout as sleep } from 'node:timers/promises';
import { balancesOf } from './balancesOf';
import { loadBooks, type Books } from './books';
import { confirmOrders } from './confirmOrders';
import { followFeed } from './followFeed';
import { postInvoices, raiseInvoices } from './invoices';
import { pushMasterData } from './pushMasterData';

const PAUSE_MS = 5000;

/** What to send follows from the books alone, so a round can be cut anywhere and simply run again. */
async function runRound(books: Books): Promise<void> {
  await followFeed(books);
  await confirmOrders(books.copy);
  raiseInvoices(books);
  await postInvoices(books);
  await followFeed(books);
}

function printCustomers(books: Books): void {
  const balances = balancesOf(books);
  const links = Object.values(books.copy.links);
  console.table(links.map(({ id, name, status, inviteCode }) => ({ name, status, inviteCode, balance: balances[id] })));
}

async function run(): Promise<void> {
  if (!process.env.KEY) throw new Error('Set KEY to an API key, and SERVER to the address of its server.');
  const books = loadBooks();
  await pushMasterData();
  await runRound(books);
  printCustomers(books);
  while (!process.argv.includes('--once')) {
    await sleep(PAUSE_MS);
    await runRound(books).catch((error: unknown) => console.error(`Trying again shortly. ${String(error)}`));
  }
}

await run().catch((error: Error) => {
  console.error(error.message, error.cause ? String(error.cause) : '');
  process.exitCode = 1;
});
