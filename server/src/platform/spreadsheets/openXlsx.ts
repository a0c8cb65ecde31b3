import { posix } from 'node:path';
import { limits } from '@sro/domain/limits';
import { tooManyColumns, type Sheet, type SheetCell, type SheetRow } from './sheets';
import { unreadable, XlsxArchive, type Attributes } from './XlsxArchive';
import { formatOf, unescapeText, xlsxCell, type CellTables } from './xlsxCells';

const MOST_STRINGS = 5_000_000;
const MOST_STYLES = 100_000;
const MOST_SHEETS = 100;

async function readStrings(archive: XlsxArchive, path: string): Promise<string[]> {
  const strings: string[] = [];
  let runs = '';
  await archive.read(path, (name, _attributes, text, around) => {
    // `rPh` holds a guide to pronunciation, which is no part of the text.
    if (name === 't' && !around.includes('rPh')) runs += text;
    if (name !== 'si') return;
    if (strings.push(unescapeText(runs)) > MOST_STRINGS) throw unreadable();
    runs = '';
  });
  return strings;
}

async function readFormats(archive: XlsxArchive, path: string): Promise<CellTables['formats']> {
  const codes = new Map<string | undefined, string | undefined>();
  const formats: CellTables['formats'] = [];
  await archive.read(path, (name, { numFmtId, formatCode }, _text, around) => {
    if (around.at(-1) === 'numFmts') codes.set(numFmtId, formatCode);
    if (around.at(-1) === 'cellXfs') formats.push(formatOf(Number(numFmtId), codes.get(numFmtId)));
    if (name === 'xf' && formats.length > MOST_STYLES) throw unreadable();
  });
  return formats;
}

/** From 0, for an address such as `AB12`. */
const columnOf = (address: string): number =>
  Array.from(/^[A-Z]*/.exec(address)?.[0] ?? '').reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0) - 1;

async function* readRows(archive: XlsxArchive, path: string, tables: CellTables): AsyncGenerator<SheetRow[]> {
  const rows: SheetRow[] = [];
  let cells: SheetCell[] = [];
  let [number, column] = [0, -1];
  let value: string | undefined = '';

  function addCell(attributes: Attributes): void {
    column = attributes.r ? columnOf(attributes.r) : column + 1;
    const cell = xlsxCell(attributes, value, tables);
    value = '';
    if (cell === '') return;
    if (column >= limits.importColumns) throw tooManyColumns();
    while (cells.length < column) cells.push('');
    cells[column] = cell;
  }

  const pieces = archive.stream(path, (name, attributes, text, around) => {
    if (name === 'f') value = undefined;
    else if (name === 'v') value = text;
    else if (name === 't' && !around.includes('rPh')) value = (value ?? '') + text;
    else if (name === 'c') addCell(attributes);
    else if (name === 'row' && around.at(-1) === 'sheetData') {
      number = Number(attributes.r) || number + 1;
      if (cells.length > 0) rows.push({ number, cells });
      [cells, column] = [[], -1];
    }
  });
  try {
    while (!(await pieces.next()).done) yield rows.splice(0);
  } finally {
    await pieces.return();
  }
}

/**
 * A workbook's visible sheets. They are streamed because readers that load a whole sheet hold up other requests, cannot
 * stop at the row limit, turn `#N/A` into an empty cell and lose the zeros of a `0000` format.
 */
export async function openXlsx(bytes: Buffer): Promise<Sheet[]> {
  const archive = await XlsxArchive.open(bytes);
  const paths = new Map<string | undefined, string>();
  await archive.read('xl/_rels/workbook.xml.rels', (_name, { Id, Type = '', Target }) => {
    if (!Target || paths.size > MOST_SHEETS * 10) return;
    const path = posix.resolve('/xl', Target).slice(1);
    paths.set(Id, path).set(posix.basename(Type), path);
  });

  const listed = new Map<string, string>();
  let unixEpoch = 25_569;
  await archive.read('xl/workbook.xml', (name, attributes) => {
    if (name === 'workbookPr' && /1|true/.test(attributes.date1904 ?? '')) unixEpoch = 24_107;
    if (name !== 'sheet' || /hidden/i.test(attributes.state ?? '') || listed.size === MOST_SHEETS) return;
    const path = paths.get(Object.entries(attributes).find(([key]) => key.endsWith(':id'))?.[1]);
    if (path) listed.set(path, attributes.name ?? '');
  });
  if (listed.size === 0) throw unreadable();

  const strings = await readStrings(archive, paths.get('sharedStrings') ?? '');
  const tables = { strings, formats: await readFormats(archive, paths.get('styles') ?? ''), unixEpoch };
  return Array.from(listed, ([path, name]) => ({ name, read: () => readRows(archive, path, tables) }));
}
