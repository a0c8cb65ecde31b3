import { fieldsOf, importFields, type ImportKind } from '@sro/domain/imports/importFields';
import { matchHeadings, type Match } from '@sro/domain/imports/matchHeadings';
import type { Columns, FileLayout, ImportOptions } from '@sro/domain/imports/schemas';
import { limits } from '@sro/domain/limits';
import { invalidField, Refusal } from '../../platform/Refusal';
import { decodeText } from '../../platform/spreadsheets/decodeText';
import { openCsv } from '../../platform/spreadsheets/openCsv';
import { openXlsx } from '../../platform/spreadsheets/openXlsx';
import type { Sheet, SheetCell, SheetRow } from '../../platform/spreadsheets/sheets';

export interface FoundTable {
  layout: FileLayout;
  rows: SheetRow[];
}

interface Candidate extends Match {
  sheet: Sheet;
  row: SheetRow;
  headings: string[];
  score: number;
}

/** Gives every column a name of its own, so that any of them can be chosen. */
function headingsOf(cells: SheetCell[]): string[] {
  const texts = cells
    .slice(0, limits.importColumns)
    .map((cell) => (typeof cell === 'object' ? '' : String(cell).slice(0, limits.name)));
  return texts.map((text, index) => (text && texts.indexOf(text) === index ? text : `${text} (${index + 1})`.trim()));
}

function scoreOf(kind: ImportKind, headings: string[], chosen?: Columns): number {
  const texts = headings.filter((heading) => /\p{L}/u.test(heading));
  return Object.keys(matchHeadings(kind, texts, chosen).columns).length;
}

/** The row with the most headings that we know, leaving out titles, which are much narrower than the table. */
async function findHeadings(sheet: Sheet, kind: ImportKind, chosen?: Columns): Promise<Candidate | undefined> {
  const top: SheetRow[] = [];
  for await (const part of sheet.read())
    if (top.push(...part.slice(0, limits.importTitleRows)) >= limits.importTitleRows) break;
  const filled = ({ cells }: SheetRow): number => cells.filter((cell) => cell !== '').length;
  const widest = Math.max(...top.map(filled));
  let best: Omit<Candidate, keyof Match> | undefined;
  for (const row of top.slice(0, limits.importTitleRows)) {
    const headings = headingsOf(row.cells);
    const known = scoreOf(kind, headings, chosen);
    const score = known + (filled(row) * 2 > widest ? 0.5 : -0.75);
    if (!best || score > best.score) best = { sheet, row, headings, score };
  }
  return best && { ...best, ...matchHeadings(kind, best.headings, chosen) };
}

async function openFile(
  bytes: Buffer,
  kind: ImportKind,
  options: ImportOptions,
): Promise<{ sheets: Sheet[]; encoding: string | null }> {
  if (bytes.toString('latin1', 0, 4) === 'PK\x03\x04') return { sheets: await openXlsx(bytes), encoding: null };
  const { text, encoding } = decodeText(bytes, options.encoding);
  return { sheets: [openCsv(text, (cells) => scoreOf(kind, headingsOf(cells), options.columns))], encoding };
}

const isRuling = (cell: unknown): boolean => typeof cell === 'string' && /^[-=_*~`]*$/.test(cell);

async function readBody({ sheet, row: heading }: Candidate): Promise<SheetRow[]> {
  const rows: SheetRow[] = [];
  // A report that was laid out for printing repeats its headings on every page, and rules lines between its parts.
  const isData = ({ number, cells }: SheetRow): boolean =>
    number > heading.number && heading.cells.some((cell, index) => cell !== cells[index]) && !cells.every(isRuling);
  for await (const part of sheet.read()) {
    for (const row of part) if (isData(row)) rows.push(row);
    if (rows.length > limits.importRows) throw new Refusal('too-many-rows', { limit: limits.importRows });
  }
  return rows;
}

/** Finds the sheet, its row of headings and each field's column. Asks where the file leaves one of them open. */
export async function findTable(bytes: Buffer, kind: ImportKind, options: ImportOptions): Promise<FoundTable> {
  const unknown = Object.keys(options.columns ?? {}).filter((field) => !Object.hasOwn(importFields[kind], field));
  const values = fieldsOf(kind)
    .map(([field]) => field)
    .join(', ');
  if (unknown.length > 0) throw invalidField(`/columns/${unknown[0]}`, { rule: 'one-of', params: { values } });

  const { sheets, encoding } = await openFile(bytes, kind, options);
  const names = sheets.flatMap(({ name }) => name ?? []);
  const offered = sheets.filter(({ name }) => name === null || (options.sheet ?? name) === name);
  if (offered.length === 0) throw invalidField('/sheet', { rule: 'one-of', params: { values: names.join(', ') } });
  const candidates: Candidate[] = [];
  for (const sheet of offered) {
    const candidate = await findHeadings(sheet, kind, options.columns);
    if (candidate) candidates.push(candidate);
  }
  const [table, rival] = candidates.sort((a, b) => a.unsettled.length - b.unsettled.length || b.score - a.score);
  if (!table) throw new Refusal('empty-file');

  const { headings, columns, unsettled } = table;
  const layout = { sheets: names, sheet: table.sheet.name, encoding, headings, columns };
  if (rival?.unsettled.length === 0)
    throw new Refusal('choose-sheet', undefined, { layout: { ...layout, sheet: null } });
  if (unsettled.length > 0) throw new Refusal('choose-columns', { fields: unsettled.join(', ') }, { layout });
  return { layout, rows: await readBody(table) };
}
