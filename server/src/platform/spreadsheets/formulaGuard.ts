/** A formula's error, or a long number such as a barcode, as a spreadsheet leaves them in a CSV file. */
const DAMAGE = String.raw`(?:#(?:N/A|NAME\?|(?:REF|VALUE|DIV/0|NUM|NULL)!)|\d[.,]\d+E\+\d\d)$`;
/** A spreadsheet that splits on semicolons ignores our quotes, so a cell can also start in the middle of a text. */
const CELL_START = String.raw`(^|[;\t\r\n])`;
const NOT_TEXT = String.raw`(?=[ "']*(?:[=+\-@]|${DAMAGE}))`;

const UNGUARDED = new RegExp(CELL_START + NOT_TEXT, 'g');
const GUARDED = new RegExp(`${CELL_START}'${NOT_TEXT}`, 'g');
const DAMAGED = new RegExp(`^${DAMAGE}`);

/** Puts an apostrophe before text that a spreadsheet would run as a formula, or that an import would take for damage. */
export const guardFormulas = (text: string): string => text.replace(UNGUARDED, "$1'");

/** Undoes `guardFormulas` exactly, so that an export imports back unchanged. */
export const unguardFormulas = (text: string): string => text.replace(GUARDED, '$1');

export const isDamaged = (text: string): boolean => DAMAGED.test(text);
