import { DAY_MS } from '@sro/domain/dates';
import type { SheetCell } from './sheets';
import type { Attributes } from './XlsxArchive';

export interface CellTables {
  strings: string[];
  /** For each style: a date, a number of digits to pad with zeros, or neither. */
  formats: ('date' | number | undefined)[];
  /** The serial number of 1 January 1970, which depends on the program that made the workbook. */
  unixEpoch: number;
}

const BUILT_IN_DATES = [
  [14, 17],
  [22, 22],
  [27, 36],
  [50, 58],
] as const;

/** Characters that XML cannot hold are written as `_x000D_`. */
export const unescapeText = (text: string): string =>
  text.replace(/_x([0-9a-f]{4})_/gi, (_all, code: string) => String.fromCharCode(parseInt(code, 16))).trim();

export function formatOf(id: number, code?: string): CellTables['formats'][number] {
  if (code === undefined) return BUILT_IN_DATES.some(([first, last]) => id >= first && id <= last) ? 'date' : undefined;
  if (/^0{2,30}$/.test(code)) return code.length;
  return /[dy]/i.test(code.slice(0, 255).replace(/"[^"]*"|\[[^\]]*\]|[\\_*]./g, '')) ? 'date' : undefined;
}

function numberCell(value: string, style: number, { formats, unixEpoch }: CellTables): SheetCell {
  const number = Number(value);
  if (!Number.isFinite(number)) return { fault: value };
  const format = formats[style];
  if (format === 'date') return new Date(Math.round((number - unixEpoch) * DAY_MS));
  return format && /^\d+$/.test(String(number)) ? String(number).padStart(format, '0') : number;
}

/** `value` is undefined where a formula was saved without its result. */
export function xlsxCell({ t: type, s: style }: Attributes, value: string | undefined, tables: CellTables): SheetCell {
  if (value === undefined) return { fault: '=' };
  if (value === '') return '';
  switch (type) {
    case 's':
      return tables.strings[Number(value)] ?? { fault: '#REF!' };
    case 'str':
    case 'inlineStr':
      return unescapeText(value);
    case 'b':
      return value === '1' ? 'TRUE' : 'FALSE';
    case 'd':
      return new Date(value.slice(0, 10));
    case 'e':
      return { fault: value };
    default:
      return numberCell(value, Number(style ?? 0), tables);
  }
}
