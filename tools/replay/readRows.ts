import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import Papa from 'papaparse';
import { z } from 'zod';

const text = z.string().trim();
const number = text.regex(/^-?\d+(\.\d+)?$/, 'must be a number, such as 2.55');
const key = text.min(1, 'must not be empty');

const Row = z.object({
  InvoiceNo: key,
  StockCode: key,
  Description: text,
  Quantity: number.transform(Number),
  UnitPrice: number,
  // The files were written by a tool that took the ids for decimals.
  CustomerID: text.transform((id) => id.replace(/\.0$/, '')),
  Country: text,
});
export type Row = z.infer<typeof Row>;

function decode(file: string, bytes: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new Error(`${file} is not UTF-8 text. Save it as "CSV UTF-8".`, { cause });
  }
}

const columns = Object.keys(Row.shape);

const columnFor = (heading: string): string =>
  columns.find((column) => column.toLowerCase() === heading.replace(/[\s_-]/g, '').toLowerCase()) ?? heading;

function parseFile(file: string, bytes: Buffer): Row[] {
  const lines = decode(file, bytes).split(/\r\n?|\n/);
  const titleLines = Math.max(
    0,
    lines.findIndex((line) => /invoice.?no/i.test(line)),
  );
  const { data, errors, meta } = Papa.parse(lines.slice(titleLines).join('\n'), {
    header: true,
    skipEmptyLines: 'greedy',
    transformHeader: columnFor,
  });
  const missing = columns.filter((column) => !meta.fields?.includes(column));
  if (missing.length > 0) throw new Error(`${file} lacks the columns ${missing.join(', ')}.`);

  const place = (index: number): string => `${file}, row ${titleLines + index + 2}`;
  const [fault] = errors;
  // The parser counts the heading among the rows for a fault in quotes, and not for any other.
  if (fault) throw new Error(`${place((fault.row ?? 0) - (fault.type === 'Quotes' ? 1 : 0))}: ${fault.message}.`);

  return data.map((fields, index) => {
    const row = Row.safeParse(fields);
    if (row.success) return row.data;
    const faults = row.error.issues.map(({ path, message }) => `${path.join()} ${message}`);
    throw new Error(`${place(index)}: ${faults.join('; ')}.`);
  });
}

/** The rows of every CSV file in a folder, with the files in the order of their names. */
export async function readRows(folder: string): Promise<Row[]> {
  const files = (await readdir(folder)).filter((name) => /^[^.].*\.csv$/i.test(name)).sort();
  if (files.length === 0) throw new Error(`There are no CSV files in ${folder}.`);
  return (await Promise.all(files.map(async (file) => parseFile(file, await readFile(join(folder, file)))))).flat();
}
