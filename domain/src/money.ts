import { data as currencies } from 'currency-codes';
import type { Breach } from './validation';

// An amount in code is a bigint of hundredths, whatever the currency.

const decimalsByCode = new Map(currencies.map(({ code, digits }) => [code, Math.min(digits, 2)]));

export const currencyChoices: { code: string; name: string }[] = currencies
  .filter(({ code }) => !/^X(?!AF|CD|OF|PF)/.test(code))
  .map(({ code, currency }) => ({ code, name: currency }));

export function currencyDecimals(currency: string): number {
  return decimalsByCode.get(currency) ?? 2;
}

export const wholeCurrencies: string[] = [...decimalsByCode.keys()].filter((code) => currencyDecimals(code) === 0);

/** Reads a decimal string that has passed `checkDecimals`. */
export function parseAmount(text: string): bigint {
  const [whole = '0', fraction = ''] = text.split('.');
  return BigInt(whole + fraction.padEnd(2, '0').slice(0, 2));
}

/** The API's spelling of an amount: `27.00`, or `33331` in a currency without decimals. */
export function formatAmount(hundredths: bigint, currency: string): string {
  const digits = (hundredths < 0n ? -hundredths : hundredths).toString().padStart(3, '0');
  const whole = (hundredths < 0n ? '-' : '') + digits.slice(0, -2);
  return currencyDecimals(currency) === 0 ? whole : `${whole}.${digits.slice(-2)}`;
}

/** The API's spelling of a decimal string, such as a stored one, which has two decimals in every currency. */
export function respellAmount(text: string, currency: string): string {
  const [whole = '0', fraction = ''] = text.split('.');
  return currencyDecimals(currency) === 0 ? whole : `${whole}.${fraction.padEnd(2, '0').slice(0, 2)}`;
}

/** An amount finer than its currency is refused, never rounded. */
export function checkDecimals(text: string, currency: string): Breach | undefined {
  const decimals = currencyDecimals(currency);
  const beyond = (text.split('.')[1] ?? '').slice(decimals);
  return /[1-9]/.test(beyond) ? { rule: 'amount-decimals', params: { decimals } } : undefined;
}

/** A percentage, with two decimals at most, of an amount: rounded half up to the currency's smallest unit. */
export function percentOf(hundredths: bigint, percent: number, currency: string): bigint {
  const unit = currencyDecimals(currency) === 0 ? 100n : 1n;
  const divisor = 10_000n * unit;
  return ((hundredths * BigInt(Math.round(percent * 100)) + divisor / 2n) / divisor) * unit;
}
