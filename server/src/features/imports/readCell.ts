import { amountReader } from '@sro/domain/imports/amountReader';
import type { Convention } from '@sro/domain/imports/Convention';
import type { FieldSpec } from '@sro/domain/imports/importFields';
import type { DateOrder, DecimalSeparator } from '@sro/domain/imports/schemas';
import { searchText } from '@sro/domain/search';
import type { Breach } from '@sro/domain/validation';
import type { SheetCell } from '../../platform/spreadsheets/sheets';

export interface Conventions {
  amount: Convention<DecimalSeparator>;
  date: Convention<DateOrder>;
}

export type Value = string | number | boolean;

/** A spreadsheet keeps this many digits. What follows them is the noise of binary fractions. */
const EXACT_DIGITS = 15;
/** A barcode that was saved as a number, with thousands separators or empty decimals. */
const AS_NUMBER = /^(\d{1,3}(?:[.,\s]\d{3}){3,4}|\d{8,14})(?:[.,]00?)?$/;
const YES = ['yes', 'y', 'true', '1', 'x', 'si', 'co'];
const NO = ['no', 'n', 'false', '0', 'khong'];

const readWhole = amountReader();
const exactly = (number: number): string => String(Number(number.toPrecision(EXACT_DIGITS)));

function readText(cell: string | number): string | Breach {
  if (typeof cell === 'number') {
    return Math.abs(cell) < 10 ** EXACT_DIGITS ? exactly(cell) : { rule: 'digits-lost', params: { value: cell } };
  }
  return cell.includes('\ufffd') ? { rule: 'wrong-encoding' } : cell;
}

function readTyped(
  cell: string | number,
  type: Exclude<FieldSpec['type'], 'barcode' | undefined>,
  conventions: Conventions,
): Value | undefined {
  const text = String(cell);
  switch (type) {
    case 'amount':
      return typeof cell === 'number' ? exactly(cell) : conventions.amount.read(cell);
    case 'date':
      return conventions.date.read(text);
    case 'whole': {
      const digits = typeof cell === 'number' ? text : Object.values(readWhole(text)).find(Boolean);
      return digits && Number(digits);
    }
    case 'flag': {
      const word = searchText(text);
      return [...YES, ...NO].includes(word) ? YES.includes(word) : undefined;
    }
  }
}

/** The value of a cell that is not empty, as the API takes it, or what is wrong with it. */
export function readCell(cell: SheetCell, { type }: FieldSpec, conventions: Conventions): Value | Breach {
  if (cell instanceof Date) {
    if (type !== 'date') return { rule: 'date-cell' };
    return Number.isNaN(cell.getTime()) ? { rule: 'date' } : cell.toISOString().slice(0, 10);
  }
  if (typeof cell === 'object') {
    return {
      rule: /^\d/.test(cell.fault) ? 'digits-lost' : 'formula-fault',
      params: { value: cell.fault.slice(0, 50) },
    };
  }
  if (!type) return readText(cell);
  if (type === 'barcode') return AS_NUMBER.exec(String(cell))?.[1]?.replace(/\D/g, '') ?? readText(cell);
  return readTyped(cell, type, conventions) ?? { rule: `unread-${type}`, params: { value: String(cell).slice(0, 50) } };
}
