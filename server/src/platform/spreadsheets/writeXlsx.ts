import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { ZipFile } from 'yazl';

/** A string is always text, whatever it looks like. An exact figure, such as an amount, is a `decimal`. */
export type Cell = string | number | { decimal: string } | null;

interface Layout {
  name: string;
  /** Widths are in characters. */
  columns: { heading: string; width?: number }[];
}

const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const RELATION = `${SCHEMAS}/officeDocument/2006/relationships`;
const MEDIA = 'application/vnd.openxmlformats';
const DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
/** Positions in `cellXfs` below. */
const STYLE = { heading: 1, text: 2, whole: 3, cents: 4 };
/** A spreadsheet keeps this many digits of a number. */
const EXACT_DIGITS = 15;

const relations = (...targets: [type: string, path: string][]): string =>
  `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${targets
    .map(([type, path]) => `<Relationship Id="${type}" Type="${RELATION}/${type}" Target="${path}"/>`)
    .join('')}</Relationships>`;

const FIXED_PARTS = {
  '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">
    <Default Extension="rels" ContentType="${MEDIA}-package.relationships+xml"/>
    <Override PartName="/xl/workbook.xml" ContentType="${MEDIA}-officedocument.spreadsheetml.sheet.main+xml"/>
    <Override PartName="/xl/worksheets/sheet1.xml" ContentType="${MEDIA}-officedocument.spreadsheetml.worksheet+xml"/>
    <Override PartName="/xl/styles.xml" ContentType="${MEDIA}-officedocument.spreadsheetml.styles+xml"/></Types>`,
  '_rels/.rels': relations(['officeDocument', 'xl/workbook.xml']),
  'xl/_rels/workbook.xml.rels': relations(['worksheet', 'worksheets/sheet1.xml'], ['styles', 'styles.xml']),
  'xl/styles.xml': `<styleSheet ${MAIN}>
    <fonts><font><sz val="11"/><name val="Calibri"/></font><font><b/><sz val="11"/><name val="Calibri"/></font></fonts>
    <fills><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
    <borders><border/></borders><cellStyleXfs><xf/></cellStyleXfs>
    <cellXfs><xf numFmtId="0"/><xf numFmtId="0" fontId="1" applyFont="1"/>
    ${[49, 1, 2].map((id) => `<xf numFmtId="${id}" applyNumberFormat="1"/>`).join('')}</cellXfs>
    <cellStyles><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles></styleSheet>`,
};

/** What XML cannot hold goes as `_x000D_`, and so does the underscore of a text that looks like that. */
const escaped = (text: string): string =>
  text
    .replace(
      /[^\t\n\r -\ufffd]|_(?=x[0-9a-f]{4}_)/gi,
      (sign) => `_x${sign.charCodeAt(0).toString(16).padStart(4, '0')}_`,
    )
    .replace(/[&<>"\r]/g, (sign) => `&#${sign.charCodeAt(0)};`);

const lettersOf = (column: number): string =>
  (column >= 26 ? lettersOf(Math.floor(column / 26) - 1) : '') + String.fromCharCode(65 + (column % 26));

function cellXml(cell: Cell, address: string, textStyle: number): string {
  if (cell === null || cell === '') return '';
  if (typeof cell === 'number') return `<c r="${address}"><v>${cell}</v></c>`;
  if (typeof cell === 'string') {
    return `<c r="${address}" s="${textStyle}" t="inlineStr"><is><t xml:space="preserve">${escaped(cell)}</t></is></c>`;
  }
  const { decimal } = cell;
  if (decimal.replace(/\D/g, '').length > EXACT_DIGITS) return cellXml(decimal, address, textStyle);
  return `<c r="${address}" s="${decimal.includes('.') ? STYLE.cents : STYLE.whole}"><v>${decimal}</v></c>`;
}

async function* sheetXml({ columns }: Layout, parts: AsyncIterable<Cell[][]>): AsyncGenerator<string> {
  let number = 0;
  const rowXml = (cells: Cell[], style: number): string =>
    `<row r="${++number}">${cells.map((cell, index) => cellXml(cell, `${lettersOf(index)}${number}`, style)).join('')}</row>`;
  const widths = columns.map(
    ({ width = 14 }, at) => `<col min="${at + 1}" max="${at + 1}" width="${width}" customWidth="1"/>`,
  );
  yield `${DECLARATION}<worksheet ${MAIN}><sheetViews><sheetView workbookViewId="0">
    <pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>
    <cols>${widths.join('')}</cols><sheetData>`;
  yield rowXml(
    columns.map(({ heading }) => heading),
    STYLE.heading,
  );
  for await (const rows of parts) yield rows.map((cells) => rowXml(cells, STYLE.text)).join('');
  yield '</sheetData></worksheet>';
}

/** A workbook of one sheet, compressed off the main thread as its rows arrive. */
export function writeXlsx(layout: Layout, parts: AsyncIterable<Cell[][]>): Promise<Buffer> {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  const workbook = `<workbook ${MAIN} xmlns:r="${RELATION}"><bookViews><workbookView/></bookViews>
    <sheets><sheet name="${escaped(layout.name)}" sheetId="1" r:id="worksheet"/></sheets></workbook>`;
  for (const [path, xml] of Object.entries({ ...FIXED_PARTS, 'xl/workbook.xml': workbook })) {
    zip.addBuffer(Buffer.from(DECLARATION + xml), path);
  }
  const sheet = Readable.from(sheetXml(layout, parts), { objectMode: false });
  zip.addReadStream(
    sheet.on('error', (error) => output.destroy(error)),
    'xl/worksheets/sheet1.xml',
  );
  zip.end();
  return buffer(output);
}
