import { randomUUID } from 'node:crypto';
import iconv from 'iconv-lite';
import { readSheet } from 'read-excel-file/node';
import { beforeEach, describe, expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { newColleague, newProduct, newSupplier } from '../../../test/cast';
import { fieldRefusal, refusal } from '../../../test/refusal';
import { importForm, workbookOf, zipOf } from '../../../test/spreadsheets';
import { useServer } from '../../../test/useServer';

const server = useServer();
let supplier;

const attempt = (kind, content, options) => supplier.call(`POST /imports/${kind}`, importForm(content, options));
const send = (kind, content, options) => supplier.ok(`POST /imports/${kind}`, importForm(content, options));
const list = async (path) => (await supplier.ok(`GET ${path}`)).items;
const valuesOf = async (field) => (await list('/products')).map((product) => product[field]);
const faults = ({ errors }) => errors.map(({ row, code, errors: [first] = [] }) => [row, first?.rule ?? code]);
const untouched = (unchanged) => ({ created: 0, updated: 0, failed: 0, unchanged });

beforeEach(async () => {
  supplier = await newSupplier(server);
});

describe('a price list', () => {
  test('is read with its titles, empty rows, semicolons and decimal commas', async () => {
    const file =
      'Prices, spring\r\n\r\nPRICE (USD);item no;Name\r\n2,4;1;A\r\n;;\r\n1.234,56;2;B\r\n12.500;3;C\r\nsoon;4;D\r\n';
    expect(faults(await send('products', file))).toEqual([[8, 'unread-amount']]);
    expect(await valuesOf('price')).toEqual(['2.40', '1234.56', '12500.00']);
    expect(await valuesOf('unit')).toEqual(['each', 'each', 'each']);
  });

  test('or a customer list makes no record of a ruled line', async () => {
    const { rows } = await send('outlets', 'Name,Customer code\n----,----\nKiosk,\n========\n');
    expect(rows).toMatchObject([{ row: 3, label: 'Kiosk' }]);
  });

  test('whose only clue is 12.500 asks which separator is meant, and writes nothing until told', async () => {
    const file = 'SKU;Name;Price\n1;A;7\n2;B;12.500';
    expect((await attempt('products', file)).body).toMatchObject({
      code: 'choose-decimal-separator',
      params: { row: 3, value: '12.500' },
    });
    expect(await list('/products')).toEqual([]);
    await send('products', file, { decimalSeparator: '.' });
    expect(await valuesOf('price')).toEqual(['7.00', '12.50']);
    await send('products', file, { decimalSeparator: ',' });
    expect(await valuesOf('price')).toEqual(['7.00', '12500.00']);
  });

  test.each(['utf-8', 'utf-16le', 'utf-16be', 'windows-1252'])('keeps its letters in %s', async (encoding) => {
    await send('products', iconv.encode('SKU\tName\tPrice\n1\tKäse\t1\n2\tSmør, crème\t1', encoding, { addBOM: true }));
    expect(await valuesOf('name')).toEqual(['Käse', 'Smør, crème']);
  });

  test('gives a barcode that was saved as a number its digits alone', async () => {
    await send('products', 'SKU;Name;Price;EAN\n1;A;1;8.934.567.890.123\n2;B;1;08934567.0\n3;C;1;12-34');
    expect(await valuesOf('barcode')).toEqual(['8934567890123', '08934567', '12-34']);
  });

  test('in another code page asks for its encoding', async () => {
    const file = iconv.encode('SKU,Name,Price\n1,Молоко,1', 'windows-1251');
    expect(await attempt('products', file)).toMatchObject(refusal(422, 'choose-encoding'));
    await send('products', file, { encoding: 'windows-1251' });
    expect(await valuesOf('name')).toEqual(['Молоко']);
  });

  test('asks for the columns that it cannot tell, and takes a mapping', async () => {
    const file = 'Nr,Name,Price,Price\n1,A,5,6';
    expect((await attempt('products', file)).body).toMatchObject({
      code: 'choose-columns',
      params: { fields: 'price, sku' },
      layout: { headings: ['Nr', 'Name', 'Price', 'Price (4)'], columns: { name: 'Name' } },
    });
    await send('products', file, { columns: { sku: 'nr', price: 'Price (4)' } });
    expect(await valuesOf('price')).toEqual(['6.00']);
    expect(await attempt('products', file, { columns: { cost: 'Nr' } })).toMatchObject(
      fieldRefusal('/columns/cost', 'one-of'),
    );
  });

  test('is previewed by row number, and leaves alone the fields that it lacks', async () => {
    await newProduct(supplier, { sku: 'A', name: 'Rice', barcode: '893', description: 'Long grain' });
    const file = 'SKU,Price,Barcode\nA,3,\nB,1,\nA,4,\nC,1,50,\nD,1,8.93457E+12\nE,1,50,893';
    const preview = await send('products', file, { dryRun: true });
    const changes = [
      { field: 'price', from: '10.00', to: '3.00' },
      { field: 'barcode', from: '893', to: '' },
    ];
    expect(preview.rows).toEqual([{ row: 2, label: 'A', outcome: 'updated', changes }]);
    expect(faults(preview)).toEqual([
      [3, 'required'],
      [4, 'repeated-key'],
      [5, 'required'],
      [6, 'digits-lost'],
      [7, 'extra-cells'],
    ]);
    expect(await valuesOf('price')).toEqual(['10.00']);
    expect(await send('products', file)).toEqual(preview);
    expect(await list('/products')).toMatchObject([
      { name: 'Rice', price: '3.00', barcode: null, description: 'Long grain' },
    ]);
  });

  test('that is long reports its progress, and its preview holds across transactions', async () => {
    const rows = Array.from({ length: 600 }, (_, n) => `${n % 599},"Line one\r\n${'line two '.repeat(20)}",1,Tea`);
    const file = ['SKU,Name,Price,Category', ...rows].join('\r\n');
    const progressId = randomUUID();
    for (const dryRun of [true, false]) {
      const result = await send('products', file, { dryRun, progressId });
      expect([result.created, faults(result)]).toEqual([599, [[601, 'repeated-key']]]);
    }
    expect(await supplier.ok(`GET /imports/${progressId}`)).toEqual({ done: 600, total: 600 });
    expect(await list('/categories')).toHaveLength(1);
  });
});

describe('a workbook', () => {
  test('gives its numbers and zeros as shown, and refuses a code that became a date', async () => {
    const data = [
      ['SKU', 'Name', 'Price', 'Barcode'],
      [{ value: 17, format: '0000' }, 'A', 0.1 + 0.2, 8934567890123],
      [],
      [{ value: new Date('2026-01-02'), format: 'd-mmm' }, 'B', 1],
    ];
    const file = await writeXlsxFile([
      { sheet: 'Notes', data: [['Read me']] },
      { sheet: 'Prices', data },
    ]).toBuffer();
    expect(faults(await send('products', file))).toEqual([[4, 'date-cell']]);
    expect(await list('/products')).toMatchObject([{ sku: '0017', price: '0.30', barcode: '8934567890123' }]);
  });

  test("does not take a formula's error for an empty cell", async () => {
    await newProduct(supplier, { sku: '1', barcode: '893' });
    const text = (value) => `<c t="inlineStr"><is><t>${value}</t></is></c>`;
    const file = await workbookOf(
      `<row>${text('SKU')}${text('Barcode')}</row><row>${text(1)}<c t="e"><v>#N/A</v></c></row>`,
    );
    expect(faults(await send('products', file))).toEqual([[2, 'formula-fault']]);
  });

  test('with two sheets that would do asks which', async () => {
    const sheets = ['North', 'South'].map((sheet) => ({ sheet, data: [['Name'], [sheet]] }));
    const file = await writeXlsxFile(sheets).toBuffer();
    expect((await attempt('outlets', file)).body).toMatchObject({
      code: 'choose-sheet',
      layout: { sheets: ['North', 'South'] },
    });
    expect((await send('outlets', file, { sheet: 'South' })).rows).toMatchObject([{ label: 'South' }]);
  });
});

test.each([
  ['too-large', () => Buffer.alloc(20 * 2 ** 20 + 1, 'a')],
  ['too-many-rows', () => `SKU\n${'1\n'.repeat(50_001)}`],
  ['too-many-columns', () => workbookOf('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>')],
  ['unpacks-too-large', () => declaring(201 * 2 ** 20)],
  ['not-a-spreadsheet', () => declaring(10)],
  ['not-a-spreadsheet', () => zipOf({ 'word/document.xml': '<document/>' })],
  ['not-a-spreadsheet', () => '%PDF-1.7'],
  ['broken-quotes', () => 'SKU,Name\n1,"Rice\n2,Oats'],
  ['empty-file', () => ' \n'],
])('a file is refused whole with %s', async (code, content) => {
  expect((await attempt('products', await content())).body.code).toBe(code);
});

/** A workbook whose directory gives this size for its sheet. */
async function declaring(size) {
  const file = await workbookOf('<row><c><v>1</v></c></row>'.repeat(1000));
  file.writeUInt32LE(size, file.lastIndexOf('PK\x01\x02') + 24);
  return file;
}

describe('a ledger file', () => {
  test('asks for the order of day and month, finds outlets by code or name, and posts once', async () => {
    await send('outlets', 'Customer,Customer code\nKiosk,007\nTwin,8\nTwin,9');
    const file = [
      'Date;Customer code;Customer;Type;Ref;Amount;Pays invoice',
      '03/02/2026;007;;Payment;P-1;100,00;I-1',
      '01/02/2026;;kiosk;INVOICE;I-1;1.250,00;',
      '01/02/2026;;Twin;invoice;I-2;5;',
      '01/02/2026;7;Kiosk;invoice;I-3;5;',
    ].join('\n');
    expect(await attempt('ledger', file)).toMatchObject(refusal(422, 'choose-date-order'));
    for (const dryRun of [true, false]) {
      const result = await send('ledger', file, { dateOrder: 'dmy', dryRun });
      expect([result.created, faults(result)]).toEqual([
        2,
        [
          [4, 'several-outlets'],
          [5, 'unknown-record'],
        ],
      ]);
    }
    expect(await list('/ledger')).toMatchObject([
      { postedOn: '2026-02-03' },
      { postedOn: '2026-02-01', owed: '1150.00' },
    ]);
    expect(await send('ledger', file, { dateOrder: 'dmy' })).toMatchObject({ created: 0, unchanged: 2 });
  });
});

describe.each(['csv', 'xlsx'])('an export as %s', (format) => {
  const download = (kind, as = supplier) => as.ok(`GET /exports/${kind}?format=${format}`);
  const cellsOf = async (file) => (format === 'csv' ? file.toString().split(/,|\r\n/) : (await readSheet(file)).flat());

  test('of products keeps zeros and formulas as text, and imports back unchanged', async () => {
    await send('products', 'SKU,Name,Price,Category\n0017,=1+1,12.5,-Tea\n17,Oats,1234.5,');
    const description = `'=a;+b\r\n"c" <d> & _x000D_ \u0007 😀`;
    await newProduct(supplier, {
      sku: '1.5E+10',
      name: '#N/A',
      description,
      archived: true,
      orderMultiple: 24,
      externalId: '01',
    });
    const file = await download('products');
    expect(await cellsOf(file)).toEqual(expect.arrayContaining(['0017', '17', format === 'csv' ? "'=1+1" : '=1+1']));
    expect(await send('products', file)).toMatchObject(untouched(3));
    supplier = await newSupplier(server);
    await send('products', file);
    expect(await cellsOf(await download('products'))).toEqual(await cellsOf(file));
  });

  test('of outlets shows invite codes to admins alone, and imports back unchanged', async () => {
    const made = [];
    for (const externalId of [undefined, undefined, '007'])
      made.push(await supplier.ok('POST /links', { name: 'Kiosk', externalId }));
    const file = await download('outlets');
    expect(await cellsOf(file)).toContain(made[0].inviteCode);
    expect(await cellsOf(await download('outlets', await newColleague(server, supplier)))).not.toContain(
      made[0].inviteCode,
    );
    expect(await send('outlets', file)).toMatchObject(untouched(3));
    expect(faults(await send('outlets', 'Name\nKiosk\nNew\nNew'))).toEqual([
      [2, 'several-outlets'],
      [4, 'repeated-key'],
    ]);
  });

  test('of the ledger imports back unchanged, reversals too', async () => {
    const { id: linkId } = await supplier.ok('POST /links', { name: 'Kiosk' });
    const post = (kind, amount, more) => supplier.ok('POST /ledger', { linkId, kind, amount, ref: '0042', ...more });
    const { id } = await post('invoice', '1200.50', { dueDate: '2026-02-01' });
    await post('payment', '10', { invoiceRef: '0042', externalId: 'E-1' });
    await post('adjustment', '-1200.50', { reversesId: id });
    expect(await send('ledger', await download('ledger'))).toMatchObject(untouched(3));
  });
});
