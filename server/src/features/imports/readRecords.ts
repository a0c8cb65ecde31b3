import type { FieldError } from '@sro/domain/errors';
import { amountReader } from '@sro/domain/imports/amountReader';
import { Convention } from '@sro/domain/imports/Convention';
import { fieldsOf, type FieldSpec, type ImportKind } from '@sro/domain/imports/importFields';
import { readDate } from '@sro/domain/imports/readDate';
import { dateOrders, decimalSeparators, type ImportOptions } from '@sro/domain/imports/schemas';
import { fieldError } from '@sro/domain/validation';
import { inParts } from '../../platform/inParts';
import { Refusal } from '../../platform/Refusal';
import type { SheetRow } from '../../platform/spreadsheets/sheets';
import type { FoundTable } from './findTable';
import { readCell, type Conventions, type Value } from './readCell';

export interface FileRecord {
  row: number;
  values: Record<string, Value | null>;
  /** Cells that could not be read. */
  errors?: FieldError[];
}

interface Place {
  field: string;
  spec: FieldSpec;
  index: number;
}

async function settleConventions(
  { rows, layout }: FoundTable,
  places: Place[],
  currency: string,
  options: ImportOptions,
): Promise<Conventions> {
  const amount = new Convention(decimalSeparators, amountReader(currency), options.decimalSeparator);
  const date = new Convention(dateOrders, readDate, options.dateOrder);
  for (const { spec, index } of places) {
    if (spec.type !== 'amount' && spec.type !== 'date') continue;
    const convention = { amount, date }[spec.type];
    for await (const part of inParts(rows)) {
      for (const { number, cells } of part) if (typeof cells[index] === 'string') convention.note(cells[index], number);
    }
  }
  if (amount.doubt) throw new Refusal('choose-decimal-separator', amount.doubt, { layout });
  if (date.doubt) throw new Refusal('choose-date-order', date.doubt, { layout });
  return { amount, date };
}

/** Turns a table's rows into values. Asks first where an amount or a date can be read in two ways. */
export async function readRecords(
  table: FoundTable,
  kind: ImportKind,
  currency: string,
  options: ImportOptions,
): Promise<FileRecord[]> {
  const { headings, columns, sheet } = table.layout;
  const places = fieldsOf(kind)
    .map(([field, spec]) => ({ field, spec, index: headings.indexOf(columns[field] ?? '') }))
    .filter(({ index }) => index >= 0);
  const conventions = await settleConventions(table, places, currency, options);
  const isCsv = sheet === null;

  function recordOf({ number, cells }: SheetRow): FileRecord {
    const record: FileRecord = { row: number, values: {} };
    const refuse = (error: FieldError): unknown => (record.errors ??= []).push(error);
    // A separator that was not quoted, as in `1,50`, has moved every cell after it.
    if (isCsv && cells.slice(headings.length).some(Boolean)) refuse(fieldError('', { rule: 'extra-cells' }));
    for (const { field, spec, index } of places) {
      const cell = cells[index] ?? '';
      const value = cell === '' ? spec.blank : readCell(cell, spec, conventions);
      if (value === '' && spec.type) refuse(fieldError(`/${field}`, { rule: 'required' }));
      else if (value && typeof value === 'object') refuse(fieldError(`/${field}`, value));
      else if (value !== undefined) record.values[field] = value;
    }
    return record;
  }

  const records: FileRecord[] = [];
  for await (const part of inParts(table.rows)) records.push(...part.map(recordOf));
  return records;
}
