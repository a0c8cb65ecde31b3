import type { z } from 'zod';
import type { FieldError } from './errors';
import { fillTemplate, type Params } from './fillTemplate';

/** What can be wrong with one field. A schema names a rule by giving its key as the message. */
export const fieldRules = {
  required: 'This field is required.',
  invalid: 'This value is not valid.',
  'wrong-type': 'Expected a value of type {{expected}}.',
  'unknown-field': 'Unknown field: {{names}}.',
  'one-of': 'Choose one of: {{values}}.',
  'too-short': 'Use at least {{min}} characters.',
  'too-long': 'Use at most {{max}} characters.',
  'too-few': 'Add at least {{min}}.',
  'too-many': 'At most {{max}} are allowed.',
  'too-low': 'The lowest allowed is {{min}}.',
  'too-high': 'The highest allowed is {{max}}.',
  'whole-number': 'Use a whole number.',
  'bad-character': 'This text holds a character that cannot be stored.',
  uuid: 'Use a UUID.',
  date: 'Use a date written as YYYY-MM-DD.',
  time: 'Use an ISO 8601 time with a zone.',
  'time-range': 'Use a time between the placing of the order and now.',
  cursor: 'Use the nextCursor of an earlier page of this list.',
  amount: 'Use an amount such as 12.50, with at most 10 digits before the point.',
  'amount-decimals': 'This currency allows {{decimals}} decimals.',
  'amount-ambiguous': 'This can be read in two ways. Type it without a thousands separator.',
  identifier: 'Use an e-mail address, or a phone number with its country code.',
  country: 'Use a two-letter country code.',
  currency: 'Use a three-letter currency code, such as USD.',
  'time-zone': 'Use a time zone such as Europe/London.',
  'web-address': 'Use an address that starts with https:// or http://.',
  'private-address': 'This address is private or local, and the operator of this server has not allowed it.',
  'wrong-password': 'This is not your current password.',
  upload: 'Use an image that your business uploaded for this purpose.',
  'unknown-record': 'This does not exist, or is not yours.',
  'order-multiple': 'Order in multiples of {{multiple}}.',
  'not-lower': 'A quantity can only be lowered. The highest allowed is {{max}}.',
  'all-zero': 'At least one line must keep a quantity.',
  'before-start': 'The end cannot be before the start.',
  'needs-product': 'A discount or a target needs at least one product.',
  'needs-photo': 'A display report needs at least one photo.',
  'empty-report': 'Count at least one product, or add a photo.',
  'counted-twice': 'This product is counted twice.',
  'count-too-old': 'A count can be at most {{days}} days old.',
  'not-approved': 'This is not a display program that you are approved for.',
  'outside-program': 'The program runs from {{start}} to {{end}}, and this report lies outside it.',
  'in-future': 'This time is in the future.',
  'repeated-key': 'An earlier row has the same value. Keep one of them.',
  'several-outlets': 'Several outlets have this name. Give the back-office id of the one you mean.',
  'entry-amount': 'Use an amount such as 12.50, with at most 15 digits before the point.',
  'not-zero': 'The amount cannot be zero.',
  positive: 'Only an adjustment can be negative.',
  'date-or-time': 'Use a date written as YYYY-MM-DD, or an ISO 8601 time with a zone.',
  'needs-link': 'Name the customer with linkId or linkExternalId.',
  'unknown-invoice': 'This customer has no invoice with this reference.',
  'reversal-amount': 'A reversal of this entry must be {{amount}}.',
  repeated: 'Each one must differ from the others.',
  number: 'Use a number, such as 12 or 2.5.',
  'other-outlet': 'The link id and the back-office id are those of different outlets.',
  'unread-amount': '{{value}} cannot be read as an amount in your currency.',
  'unread-date': '{{value}} cannot be read as a date. Write it as YYYY-MM-DD.',
  'unread-whole': '{{value}} is not a whole number.',
  'unread-flag': '{{value}} is neither yes nor no.',
  'date-cell': 'The spreadsheet has turned this into a date. Format the column as text, and type it again.',
  'digits-lost': 'The spreadsheet has shortened this to {{value}}. Format the column as text, and type it again.',
  'formula-fault': 'This cell holds a formula that gave no value ({{value}}).',
  'wrong-encoding': 'Some letters could not be read. Choose another text encoding, or save the file as XLSX.',
  'extra-cells': 'This row has more cells than there are headings. Put quotes around a value that holds the separator.',
  'too-many-photo-questions': 'A survey can ask for {{max}} photos at most.',
  'not-allowed': 'This field does not apply here.',
} as const;

type FieldRule = keyof typeof fieldRules;

export interface Breach {
  rule: FieldRule;
  params?: Params;
}

/** The rule that a zod issue stands for. */
function describeIssue(issue: z.core.$ZodIssue): Breach {
  if (issue.message in fieldRules) {
    return { rule: issue.message as FieldRule, params: issue.code === 'custom' ? issue.params : undefined };
  }
  switch (issue.code) {
    case 'invalid_type':
      if (issue.input === undefined || issue.input === null) return { rule: 'required' };
      return issue.expected === 'int'
        ? { rule: 'whole-number' }
        : { rule: 'wrong-type', params: { expected: issue.expected } };
    case 'too_small': {
      const params = { min: Number(issue.minimum) };
      if (issue.origin === 'string') return params.min === 1 ? { rule: 'required' } : { rule: 'too-short', params };
      return { rule: issue.origin === 'array' ? 'too-few' : 'too-low', params };
    }
    case 'too_big': {
      const params = { max: Number(issue.maximum) };
      if (issue.origin === 'string') return { rule: 'too-long', params };
      return { rule: issue.origin === 'array' ? 'too-many' : 'too-high', params };
    }
    case 'invalid_value':
      return { rule: 'one-of', params: { values: issue.values.join(', ') } };
    case 'unrecognized_keys':
      return { rule: 'unknown-field', params: { names: issue.keys.slice(0, 10).join(', ') } };
    default:
      return { rule: 'invalid' };
  }
}

export function fieldError(pointer: string, { rule, params }: Breach): FieldError {
  return { pointer, rule, params, detail: fillTemplate(fieldRules[rule], params) };
}

export type Checked<T> = { ok: true; value: T } | { ok: false; errors: FieldError[] };

const MOST_ERRORS = 50;

/** To a form, null is an empty field. A program may have meant it as "no value" for a field that is optional. */
const NOT_NULL = 'This field cannot be null. Give a value, or leave it out if it is optional.';

function errorOf(issue: z.core.$ZodIssue): FieldError {
  const error = fieldError(issue.path.map((step) => `/${String(step)}`).join(''), describeIssue(issue));
  return error.rule === 'required' && issue.input === null ? { ...error, detail: NOT_NULL } : error;
}

/** Checks input against its schema. Forms and the server both call this, so that they refuse alike. */
export function check<S extends z.ZodType>(schema: S, input: unknown): Checked<z.output<S>> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return { ok: true, value: result.data };
  const errors = result.error.issues.slice(0, MOST_ERRORS).map(errorOf);
  // Two checks of one field may break the same rule.
  return { ok: false, errors: [...new Map(errors.map((error) => [error.pointer + error.detail, error])).values()] };
}
