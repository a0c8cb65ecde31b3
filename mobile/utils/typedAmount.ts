import { readTypedAmount } from '@sro/domain/readTypedAmount';
import { z } from 'zod';

/** A form's text as an amount in the API's spelling. */
export function typedAmount(currency: string): z.ZodType<string, string> {
  return z.string().transform((text, context) => {
    const read = readTypedAmount(text, currency);
    if ('amount' in read) return read.amount;
    context.addIssue({ code: 'custom', message: read.rule, params: read.params });
    return z.NEVER;
  });
}
