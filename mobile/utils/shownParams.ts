import type { Params } from '@sro/domain/fillTemplate';
import { formatDate, formatDecimal } from './format';

const formats: Partial<Record<string, (text: string) => string>> = {
  start: formatDate,
  end: formatDate,
  amount: formatDecimal,
  total: formatDecimal,
  minimum: formatDecimal,
  missing: formatDecimal,
};

/** A refusal's values, with the API's days and amounts written as the app's language writes them. */
export function shownParams(params: Params = {}): Params {
  return Object.fromEntries(
    Object.entries(params).map(([name, value]) => [name, formats[name]?.(String(value)) ?? value]),
  );
}
