import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { launchServer } from '../support/launchServer';
import { findMismatches } from './findMismatches';
import { readRows } from './readRows';
import { replay } from './replay';

const HEADING = 'InvoiceNo,StockCode,Description,Quantity,UnitPrice,CustomerID,Country\n';

async function folderWith(content: string | Buffer) {
  const folder = await mkdtemp(join(tmpdir(), 'sro-replay-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, 'day.csv'), content);
  return folder;
}

test('delivers each invoice at its own prices, and counts those that it leaves out', async () => {
  const server = await launchServer();
  onTestFinished(server.stop);
  const folder = await folderWith(`${HEADING}1,10A,"Mug, blue",2,2.5,7.0,France
1,10a,Mug,1,0.0,7.0,France
1,10A,"Mug, blue",1,2.50,7.0,France
2,10A,"Mug, blue",1000,1.95,8.0,Spain
3,10A,"Mug, blue",1,2.5,7.0,France
C4,10A,Mug,-1,2.5,7.0,France
5,10A,Mug,1,2.5,,France
6,10A,Mug,0,2.5,7.0,France
7,10A,Mug,5000,2.5,7.0,France
7,10A,Mug,5000,2.5,7.0,France
8,10A,Mug,1,2.5,7.0,France
8,10A,Mug,1,2.4,7.0,France
9,10A,Mug,1,0.001,7.0,France
`);
  const lines: string[] = [];

  expect(await replay(folder, server.url, (line) => lines.push(line))).toBe(true);
  expect(lines).toEqual(
    expect.arrayContaining([
      'Left out, cancellation: 1',
      'Left out, no customer: 1',
      'Left out, a quantity outside 1 to 9,999: 2',
      'Left out, a product at two prices: 1',
      'Left out, a price below zero or finer than a penny: 1',
      'Read back 3 orders from 2 outlets, totalling 1,960.00 GBP.',
      'Mismatches: 0',
    ]),
  );
});

test('reports an order that is missing, wrong, undelivered or unasked for', () => {
  const placed = new Map(['a', 'b', 'c', 'd'].map((id) => [id, { number: id, total: 250n }]));
  const order = (id: string) => ({ id, number: id, total: '2.50', status: 'delivered' as const });

  expect(
    findMismatches(placed, [
      order('a'),
      { ...order('b'), total: '2.51' },
      { ...order('c'), status: 'shipping' },
      order('e'),
    ]),
  ).toEqual([
    'Invoice b: 2.50 in the file, 2.51 on the server.',
    'Invoice c: its order is shipping.',
    'Invoice d: the server lists no order for it.',
    'Order e has no invoice.',
  ]);
});

test.each([
  ['InvoiceNo,StockCode,Description,Quantity,CustomerID,Country\n', 'day.csv lacks the columns UnitPrice.'],
  [`${HEADING}1,A,Mug,two,2.5,7,France\n`, 'day.csv, row 2: Quantity must be a number'],
  [`${HEADING}1,A,Mug,2,2.5,7,France\n1,B,Cup`, 'day.csv, row 3: Too few fields'],
  [`${HEADING}1,A,Mug,2,2.5,7,France\n1,B,"Cup,2,2.5,7,France`, 'day.csv, row 3: Quoted field unterminated'],
  [Buffer.from(`${HEADING}1,A,Käse,2,2.5,7,France\n`, 'latin1'), 'day.csv is not UTF-8 text'],
])('names the fault in a bad file (%#)', async (content, message) => {
  await expect(readRows(await folderWith(content))).rejects.toThrow(message);
});

test('reads headings in any case, below a title', async () => {
  const row = '1,10A,Mug,2,2.5,7.0,France\n';
  const untidy = await readRows(await folderWith(`Sales, December\n\n${HEADING.toUpperCase()}${row}`));
  expect(untidy).toEqual(await readRows(await folderWith(HEADING + row)));
});
