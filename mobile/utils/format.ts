import { currencyDecimals, formatAmount } from '@sro/domain/money';
import { parseISO } from 'date-fns/parseISO';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';

// Making a formatter is slow on Hermes, and lists format on every row.
function perKey<Formatter>(make: (language: string, key: string) => Formatter): (key?: string) => Formatter {
  const made = new Map<string, Formatter>();
  return (key = '') => {
    const id = `${i18next.language} ${key}`;
    const formatter = made.get(id) ?? make(i18next.language, key);
    made.set(id, formatter);
    return formatter;
  };
}

/** The device's own variety of the app's language, which orders day and month as the person expects. */
export function withRegion(language: string): string {
  const region = getLocales().find(({ languageCode }) => languageCode === language)?.regionCode;
  return region && /^[A-Z]{2}$/.test(region) ? `${language}-${region}` : language;
}

/** Spanish has a decimal point in Mexico and a comma in Spain. English needs no region, which would only turn $ into US$. */
function numberLocale(language: string): string {
  return language === 'en' ? language : withRegion(language);
}

const moneyFormat = perKey((language, currency) => {
  const digits = currencyDecimals(currency);
  return new Intl.NumberFormat(numberLocale(language), {
    style: 'currency',
    currency,
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  });
});
const numberFormat = perKey((language) => new Intl.NumberFormat(numberLocale(language)));
const unroundedFormat = perKey(
  (language) => new Intl.NumberFormat(numberLocale(language), { maximumFractionDigits: 20 }),
);
const decimalFormat = perKey(
  (language, digits) => new Intl.NumberFormat(numberLocale(language), { minimumFractionDigits: Number(digits) }),
);
const dateFormat = perKey(
  (language) => new Intl.DateTimeFormat(withRegion(language), { day: 'numeric', month: 'short', year: 'numeric' }),
);
const dayFormat = perKey(
  (language) => new Intl.DateTimeFormat(withRegion(language), { day: 'numeric', month: 'short' }),
);
const timeFormat = perKey(
  (language) => new Intl.DateTimeFormat(withRegion(language), { hour: 'numeric', minute: '2-digit' }),
);

/** Hermes formats only floats, which keep every cent below this. */
const EXACT_BELOW = 1e13;

/** Takes an amount as the API writes it, or a bigint of hundredths. */
export function formatMoney(amount: string | bigint, currency: string): string {
  const text = typeof amount === 'bigint' ? formatAmount(amount, currency) : amount;
  const value = Number(text);
  return Math.abs(value) < EXACT_BELOW ? moneyFormat(currency).format(value) : `${currency} ${text}`;
}

/** An amount as the API writes it, where its currency is not known. */
export function formatDecimal(amount: string): string {
  const [, fraction = ''] = amount.split('.');
  const value = Number(amount);
  return Math.abs(value) < EXACT_BELOW ? decimalFormat(String(fraction.length)).format(value) : amount;
}

export function formatNumber(value: number): string {
  return numberFormat().format(value);
}

export function formatUnrounded(value: number): string {
  return unroundedFormat().format(value);
}

/** Takes a day (`YYYY-MM-DD`), which stays that day in any zone, or a moment, shown in the device's zone. */
export function formatDate(iso: string): string {
  return dateFormat().format(parseISO(iso));
}

/** A date without its year, where room is short. */
export function formatDay(iso: string): string {
  return dayFormat().format(parseISO(iso));
}

export function formatTime(iso: string): string {
  return timeFormat().format(parseISO(iso));
}

/** Joined here, since Vietnamese would run the minutes into the day: "14:51 6 thg 1". */
export function formatDateTime(iso: string): string {
  return `${formatDate(iso)}, ${formatTime(iso)}`;
}
