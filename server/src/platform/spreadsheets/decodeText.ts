import { isUtf8 } from 'node:buffer';
import iconv from 'iconv-lite';
import { invalidField, Refusal } from '../Refusal';

const SAMPLE_LENGTH = 4096;
/** What other alphabets turn into when read as Western European: runs of accents, or signs and capitals within words. */
const GARBLED = /[\x80-\uffff]{3}|[³¹¯\ufffd][a-z]|[a-z][À-ÖØ-Þ]/;
/** The starts of a PDF file and of an old or encrypted Excel file. */
const OTHER_FORMAT = /^(%PDF|\xd0\xcf\x11\xe0)/;

function encodingOf(bytes: Buffer, start: string): string {
  if (/^(\xff\xfe|\xfe\xff|.?\0)/s.test(start)) return /^[\0\xfe]/.test(start) ? 'utf-16be' : 'utf-16le';
  return isUtf8(bytes) ? 'utf-8' : 'windows-1252';
}

/**
 * Excel saves text as UTF-8, as UTF-16, or unmarked in the computer's code page. Statistical detectors mistake one code
 * page for another on a price list's few words, so a file that is not plainly Western European is asked about.
 */
export function decodeText(bytes: Buffer, given?: string): { text: string; encoding: string } {
  const start = bytes.toString('latin1', 0, SAMPLE_LENGTH);
  const encoding = given ?? encodingOf(bytes, start);
  if (!iconv.encodingExists(encoding)) throw invalidField('/encoding', { rule: 'invalid' });
  const text = iconv.decode(bytes, encoding);
  if (OTHER_FORMAT.test(start) || text.slice(0, SAMPLE_LENGTH).includes('\0')) throw new Refusal('not-a-spreadsheet');
  if (!given && encoding === 'windows-1252' && GARBLED.test(text)) throw new Refusal('choose-encoding');
  return { text, encoding };
}
