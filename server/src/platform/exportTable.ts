import { mediaTypes, type ExportFormat } from '@sro/domain/exports/schemas';
import type { FastifyReply } from 'fastify';
import Papa from 'papaparse';
import writeXlsxFile, { type Cell as XlsxCell } from 'write-excel-file/node';

/** A string is always text, whatever it looks like. An exact figure, such as an amount, is a `decimal`. */
type Cell = string | number | { decimal: string } | null;

export interface Column<Row> {
  heading: string;
  /** In characters. */
  width?: number;
  cell: (row: Row) => Cell;
}

interface Table<Row> {
  name: string;
  columns: Column<Row>[];
  rows: Row[];
}

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';
/** A spreadsheet that splits on semicolons ignores our quotes, so a cell can also start in the middle of a text. */
const FORMULA_START = /(^|[;\t\r\n])(?=[ "']*[=+\-@])/g;
/** A spreadsheet keeps this many digits of a number. */
const EXACT_DIGITS = 15;

function csvCell(cell: Cell): string | number | null {
  if (typeof cell === 'string') return cell.replace(FORMULA_START, "$1'");
  return cell !== null && typeof cell === 'object' ? cell.decimal : cell;
}

function xlsxCell(cell: Cell): XlsxCell {
  if (cell === null || typeof cell === 'number') return cell;
  if (typeof cell === 'string') return cell ? { type: String, value: cell, format: '@' } : null;
  const { decimal } = cell;
  if (decimal.replace(/\D/g, '').length > EXACT_DIGITS) return xlsxCell(decimal);
  return { type: Number, value: Number(decimal), format: decimal.includes('.') ? '0.00' : '0' };
}

function toCsv<Row>({ columns, rows }: Table<Row>): Buffer {
  const body = rows.map((row) => columns.map(({ cell }) => csvCell(cell(row))));
  return Buffer.from(`${BYTE_ORDER_MARK}${Papa.unparse([columns.map(({ heading }) => heading), ...body])}\r\n`);
}

function toXlsx<Row>({ name, columns, rows }: Table<Row>): Promise<Buffer> {
  const headings = columns.map(({ heading }): XlsxCell => ({ value: heading, fontWeight: 'bold' }));
  const body = rows.map((row) => columns.map(({ cell }) => xlsxCell(cell(row))));
  const widths = columns.map(({ width = 14 }) => ({ width }));
  return writeXlsxFile([headings, ...body], { sheet: name, columns: widths, stickyRowsCount: 1 }).toBuffer();
}

/** Every export goes through here, so that no text in any of them can run as a formula. Gives the reply's body. */
export async function exportTable<Row>(reply: FastifyReply, format: ExportFormat, table: Table<Row>): Promise<Buffer> {
  const file = format === 'csv' ? toCsv(table) : await toXlsx(table);
  void reply.type(mediaTypes[format]).header('content-disposition', `attachment; filename="${table.name}.${format}"`);
  return file;
}
