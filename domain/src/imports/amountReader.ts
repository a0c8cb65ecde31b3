import { currencyDecimals } from '../money';
import type { DecimalSeparator } from './schemas';

/** A text's value under each convention that it fits. */
export type Readings<Convention extends string> = Partial<Record<Convention, string>>;

const WITH_POINT = /^(\d*|[1-9]\d{0,2}([,'’\s])(?:\d{2,3}\2)*\d{3})(?:\.(\d*))?$/;
const WITH_COMMA = /^(\d*|[1-9]\d{0,2}([.'’\s])(?:\d{2,3}\2)*\d{3})(?:,(\d*))?$/;
/** `-5`, `5-` and an accountant's `(5)`. */
const NEGATIVE = /^[-−–](.*)$|^(.*\d)\s*-$|^\((.*)\)$/;
const LONGEST = 50;

function signsOf(currency: string): string[] {
  const symbols = (['symbol', 'narrowSymbol'] as const).map((currencyDisplay) =>
    new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay }).format(0).replace(/[\d.\s]/g, ''),
  );
  return [currency, ...symbols, ...(currency === 'VND' ? ['vnđ', 'đ'] : [])].map((sign) => sign.toLowerCase());
}

function decimalOf(pattern: RegExp, text: string): string | undefined {
  const [, whole = '', , fraction = ''] = pattern.exec(text) ?? [];
  if (!whole && !fraction) return undefined;
  return (whole.replace(/\D/g, '') || '0') + (fraction && `.${fraction}`);
}

/** Reads amounts as spreadsheets write them, with no sign of a currency but this one's. With none, whole numbers. */
export function amountReader(currency?: string): (text: string) => Readings<DecimalSeparator> {
  const signs = currency ? signsOf(currency) : [];
  const isWhole = !currency || currencyDecimals(currency) === 0;
  return (written) => {
    if (written.length > LONGEST) return {};
    const lower = written.normalize('NFKC').toLowerCase();
    const text = lower.replace(signs.find((sign) => lower.includes(sign)) ?? '', '').trim();
    const negated = NEGATIVE.exec(text)?.slice(1).find(Boolean);
    const digits = (negated ?? text.replace(/^\+/, '')).trim();
    const [point, comma] = [WITH_POINT, WITH_COMMA].map((pattern) => {
      const decimal = decimalOf(pattern, digits);
      return decimal && (negated ? `-${decimal}` : decimal);
    });
    // Where there are no decimals, `12.500` can only be twelve and a half thousand.
    if (isWhole && point && comma && point !== comma) return point.includes('.') ? { ',': comma } : { '.': point };
    return { '.': point, ',': comma };
  };
}
