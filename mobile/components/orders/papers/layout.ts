import { colors } from '@/constants/theme';
import { i18n } from '@/constants/translations/i18n';
import { Markup, markup } from './markup';

const STYLE = new Markup(`
  @page { margin: 14mm; }
  body { font: 10.5pt/1.35 sans-serif; color: ${colors.text}; margin: 0; }
  section + section { break-before: page; }
  h1 { font-size: 17pt; margin: 0 0 10pt; }
  p { margin: 0 0 8pt; white-space: pre-line; overflow-wrap: anywhere; }
  small { display: block; color: ${colors.grey}; }
  table { width: 100%; border-collapse: collapse; margin: 6pt 0 10pt; }
  tr, footer { break-inside: avoid; }
  th, td { padding: 4pt 6pt; text-align: left; vertical-align: top; border-bottom: 1px solid ${colors.outline}; }
  td:not(.figure) { min-width: 5em; overflow-wrap: anywhere; }
  tr:has(+ .detail) { break-after: avoid; }
  tr:has(+ .detail) td { border: 0; padding-bottom: 0; }
  .figure { text-align: right; white-space: nowrap; }
  .across { display: flex; gap: 18pt; }
  .across > * { flex: 1; }
  footer p { margin-top: 40pt; border-top: 1px solid; }
`);

interface Column<Row> {
  heading: string;
  isFigure?: boolean;
  cell: (row: Row) => string | Markup;
}

/** `detailOf` gives a row small print of its own, across the whole width. */
export function table<Row>(rows: Row[], columns: Column<Row>[], detailOf?: (row: Row) => string): Markup {
  const classOf = ({ isFigure }: Column<Row>): string => (isFigure ? 'figure' : '');
  const head = columns.map((column) => markup`<th class="${classOf(column)}">${column.heading}</th>`);
  const cellsOf = (row: Row): Markup[] =>
    columns.map((column) => markup`<td class="${classOf(column)}">${column.cell(row)}</td>`);
  const detail = (row: Row): Markup | null =>
    detailOf
      ? markup`<tr class="detail"><td colspan="${String(columns.length)}"><small>${detailOf(row)}</small></td></tr>`
      : null;
  return markup`<table><thead><tr>${head}</tr></thead><tbody>${rows.map((row) => markup`<tr>${cellsOf(row)}</tr>${detail(row)}`)}</tbody></table>`;
}

export function productColumns(): Column<Record<'sku' | 'name' | 'unit', string>>[] {
  return [
    { heading: i18n.t('papers.columns.sku'), cell: ({ sku }) => sku },
    { heading: i18n.t('papers.columns.product'), cell: ({ name }) => name },
    { heading: i18n.t('papers.columns.unit'), cell: ({ unit }) => unit },
  ];
}

/** A whole document, with each section starting a new sheet. */
export function printable(title: string, sections: Markup[]): string {
  return markup`<!doctype html><html lang="${i18n.language}">
    <head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${title}</title><style>${STYLE}</style></head>
    <body>${sections.map((section) => markup`<section>${section}</section>`)}</body>
  </html>`.source;
}
