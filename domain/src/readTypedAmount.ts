import { price } from './fields';
import { checkDecimals, currencyDecimals, formatAmount, parseAmount } from './money';
import type { Breach } from './validation';

const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED = /^([1-9]\d{0,2}([.,'’\s])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;
/** `1,250` and `1.250` are thousands in one country and a fraction in the next. */
export const EITHER = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Reads a price as people type it (`2,4`, `1.234,56`, `1 234.56`) into the API's spelling. */
export function readTypedAmount(typed: string, currency: string): { amount: string } | Breach {
  const text = typed.trim();
  if (text === '') return { rule: 'required' };
  // In a currency without decimals, `12.500` can only be twelve and a half thousand.
  if (EITHER.test(text) && currencyDecimals(currency) > 0) return { rule: 'amount-ambiguous' };

  const grouped = GROUPED.exec(text);
  const [whole, fraction] = grouped ? [grouped[1]?.replace(/\D/g, ''), grouped[3]] : (PLAIN.exec(text)?.slice(1) ?? []);
  const decimal = `${whole || '0'}.${fraction || '0'}`;
  if (!(whole || fraction) || !price.safeParse(decimal).success) return { rule: 'amount' };
  return checkDecimals(decimal, currency) ?? { amount: formatAmount(parseAmount(decimal), currency) };
}
