import { mediaTypes, type ExportFormat } from '@sro/domain/exports/schemas';
import type { FastifyReply } from 'fastify';
import Papa from 'papaparse';
import { inParts } from './inParts';
import { guardFormulas } from './spreadsheets/formulaGuard';
import { writeXlsx, type Cell } from './spreadsheets/writeXlsx';

export interface Column<Row> {
  heading: string;
  /** In characters. */
  width?: number;
  cell: (row: Row) => Cell;
}

export interface Table<Row> {
  name: string;
  columns: Column<Row>[];
  rows: Row[];
}

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

function csvCell(cell: Cell): string | number | null {
  if (typeof cell === 'string') return guardFormulas(cell);
  return cell !== null && typeof cell === 'object' ? cell.decimal : cell;
}

async function* cellsOf<Row>({ columns, rows }: Table<Row>): AsyncGenerator<Cell[][]> {
  for await (const part of inParts(rows)) yield part.map((row) => columns.map(({ cell }) => cell(row)));
}

async function toCsv<Row>(table: Table<Row>): Promise<Buffer> {
  const lines = (rows: Cell[][]): Buffer => Buffer.from(`${Papa.unparse(rows.map((row) => row.map(csvCell)))}\r\n`);
  const pieces = [Buffer.from(BYTE_ORDER_MARK), lines([table.columns.map(({ heading }) => heading)])];
  for await (const part of cellsOf(table)) pieces.push(lines(part));
  return Buffer.concat(pieces);
}

/** Every export goes through here, so that no text in any of them can run as a formula. Gives the reply's body. */
export async function exportTable<Row>(reply: FastifyReply, format: ExportFormat, table: Table<Row>): Promise<Buffer> {
  const file = await (format === 'csv' ? toCsv(table) : writeXlsx(table, cellsOf(table)));
  void reply.type(mediaTypes[format]).header('content-disposition', `attachment; filename="${table.name}.${format}"`);
  return file;
}
