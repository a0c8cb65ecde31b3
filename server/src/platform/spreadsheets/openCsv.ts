import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { limits } from '@sro/domain/limits';
import Papa from 'papaparse';
import { Refusal } from '../Refusal';
import { isDamaged, unguardFormulas } from './formulaGuard';
import { tooManyColumns, type Sheet, type SheetCell, type SheetRow } from './sheets';

const DELIMITERS = [',', ';', '\t', '|'];
const PART_LENGTH = 64 * 1024;
/** A row that runs on for this long has an unclosed quote, or is no row of a table. */
const LONGEST_ROW = 1024 * 1024;
const SAMPLE_ROWS = 100;
/** Excel's way to name the delimiter. */
const DELIMITER_LINE = /^"?sep=(.)"?(?:\r\n?|\n)/i;

interface Dialect {
  delimiter: string;
  newline: '\r' | '\n';
}

function cellOf(written: string): SheetCell {
  const text = written.trim();
  // `="0017"` is how programs keep a spreadsheet from dropping the zeros.
  return isDamaged(text) ? { fault: text } : unguardFormulas(text.replace(/^="([^"]*)"$/, '$1'));
}

/** The most rows that have one width. Titles above the table, and decimal commas, mislead the parser's own guess. */
function regularity(rows: string[][]): number {
  const widths = rows.map(({ length }) => length).filter((width) => width > 1);
  return Math.max(0, ...widths.map((width) => widths.filter((other) => other === width).length + width / 1000));
}

function delimiterOf(text: string, newline: Dialect['newline'], countHeadings: (cells: string[]) => number): string {
  const scores = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text.slice(0, PART_LENGTH), { delimiter, newline, preview: SAMPLE_ROWS });
    const known = Math.max(0, ...data.slice(0, limits.importTitleRows).map(countHeadings));
    return (known > 1 ? known * SAMPLE_ROWS * 2 : 0) + regularity(data);
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

async function* readRows(text: string, dialect: Dialect): AsyncGenerator<SheetRow[]> {
  const input = new Readable({ objectMode: true, read: () => undefined });
  const parsed: Papa.ParseResult<string[]>[] = [];
  Papa.parse<string[]>(input, { ...dialect, chunk: (result) => void parsed.push(result), complete: () => undefined });
  let count = 0;
  for (let start = 0; start < text.length + PART_LENGTH; start += PART_LENGTH) {
    input.push(start < text.length ? text.slice(start, start + PART_LENGTH) : null);
    await nextTurn();
    for (const { data, errors, meta } of parsed.splice(0)) {
      // An error past the last row is in one that the next part completes.
      const broken = errors.find(({ row = 0 }) => row < data.length);
      const isOverlong = start - meta.cursor > LONGEST_ROW;
      if (isOverlong && !text.slice(meta.cursor, start).includes('"'))
        throw new Refusal('too-large', { limit: `${LONGEST_ROW / 2 ** 20} MB a row` });
      if (broken || isOverlong) throw new Refusal('broken-quotes', { row: count + (broken?.row ?? 0) + 1 });
      const rows = data.flatMap((texts, index) => {
        const width = texts.findLastIndex((cell) => cell.trim() !== '') + 1;
        if (width > limits.importColumns) throw tooManyColumns();
        return width > 0
          ? [{ number: count + index + 1, cells: texts.slice(0, limits.importColumns).map(cellOf) }]
          : [];
      });
      count += data.length;
      yield rows;
    }
  }
}

/** `countHeadings` says how many of a row's cells are headings that the caller knows, which shows the delimiter. */
export function openCsv(whole: string, countHeadings: (cells: string[]) => number): Sheet {
  const [line = '', named] = DELIMITER_LINE.exec(whole) ?? [];
  const text = whole.slice(line.length);
  // The carriage return of a Windows line end is trimmed with its cell, so a file may mix the two.
  const newline = /^[^\r\n]*\r(?!\r?\n)/.test(text) ? '\r' : '\n';
  const delimiter = named ?? delimiterOf(text, newline, countHeadings);
  return { name: null, read: () => readRows(text, { delimiter, newline }) };
}
