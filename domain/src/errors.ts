import { z } from 'zod';

/** Every refusal that the API gives, by its stable code. `{{name}}` is filled from the problem's `params`. */
export const errors = {
  'bad-request': { status: 400, text: 'The request could not be read: {{cause}}' },
  'not-signed-in': { status: 401, text: 'Sign in to continue.' },
  'wrong-credentials': { status: 401, text: 'The e-mail address, phone number or password is wrong.' },
  'wrong-code': { status: 401, text: 'That code is wrong or has expired. Ask for a new one.' },
  'sign-in-first': { status: 401, text: 'You already have an account. Sign in, then open the invitation again.' },
  forbidden: { status: 403, text: 'Your role does not allow this.' },
  'missing-scope': { status: 403, text: 'This API key lacks the scope {{scope}}.' },
  'no-organization': { status: 403, text: 'Set up your business first.' },
  'invite-for-another': { status: 403, text: 'This invitation is for someone else.' },
  'supplier-sign-up-closed': { status: 403, text: 'This server takes no new suppliers. Ask the person who runs it.' },
  'not-found': { status: 404, text: 'This does not exist, or is not yours to see.' },
  'id-reused': { status: 409, text: 'This id was already used for a different request.' },
  'identifier-taken': { status: 409, text: 'An account with this e-mail address or phone number exists. Sign in.' },
  'already-member': { status: 409, text: 'This person already belongs to a business.' },
  'last-owner': { status: 409, text: 'A business needs at least one owner.' },
  'currency-fixed': { status: 409, text: 'The currency cannot change once you have products or ledger entries.' },
  'already-linked': { status: 409, text: 'You are already linked to this supplier.' },
  'link-inactive': { status: 409, text: 'The link between this supplier and outlet is not active.' },
  'link-state': { status: 409, text: 'This link has changed, and no longer allows that.' },
  'external-id-taken': { status: 409, text: 'Another record has this back-office id.' },
  'sku-taken': { status: 409, text: 'Another product has this SKU.' },
  'category-taken': { status: 409, text: 'Another category has this name.' },
  'price-changed': { status: 409, text: 'Prices have changed. The total is now {{total}}.' },
  'product-archived': { status: 409, text: 'No longer sold: {{names}}.' },
  'status-conflict': { status: 409, text: 'This order has moved on, and no longer allows that.' },
  'program-closed': { status: 409, text: 'This program is not open for registration.' },
  'already-registered': { status: 409, text: 'You have already registered for this program.' },
  'webhook-limit': { status: 409, text: 'A business can have at most {{limit}} webhooks.' },
  'key-revoked': { status: 409, text: 'The API key that made this webhook is revoked. Make a new webhook.' },
  'cursor-gone': { status: 410, text: 'This cursor is from before a backup was restored. Start again with no cursor.' },
  stale: { status: 412, text: 'Someone else changed this meanwhile. Look at it again before you save.' },
  'nothing-to-review': { status: 409, text: 'This report has no photos to review.' },
  'delivery-is-order': { status: 409, text: 'Order {{number}} has this back-office id, and would count twice.' },
  'entry-differs': {
    status: 409,
    text: 'The entry {{ref}} was posted before with other content. Reverse it, and post a new one.',
  },
  'already-reversed': { status: 409, text: 'This entry has been reversed, or is itself a reversal.' },
  'survey-published': { status: 409, text: 'A published survey keeps its questions, and cannot become a draft again.' },
  'survey-closed': { status: 409, text: 'This survey has closed.' },
  'already-answered': { status: 409, text: 'Your business has already answered this survey.' },
  'issue-closed': { status: 409, text: 'This issue is closed. Open a new one to write more.' },
  'too-large': { status: 413, text: 'This is larger than the limit of {{limit}}.' },
  'export-too-large': { status: 413, text: 'An export holds at most {{limit}} rows. Choose fewer days.' },
  'unpacks-too-large': { status: 413, text: 'This workbook unpacks to more than the limit of {{limit}}.' },
  'too-many-rows': { status: 413, text: 'A file holds at most {{limit}} rows. Split it into several.' },
  'too-many-columns': {
    status: 413,
    text: 'A file holds at most {{limit}} columns. Remove those that you do not need.',
  },
  invalid: { status: 422, text: 'Some fields need correcting.' },
  'invalid-invite': { status: 422, text: 'This invitation is used up or has expired. Ask for a new one.' },
  'invalid-invite-code': { status: 422, text: 'This invite code is wrong, used or expired. Ask your supplier.' },
  'below-minimum': { status: 422, text: 'The minimum order is {{minimum}}. Add {{missing}} more.' },
  'not-an-image': { status: 422, text: 'This file is not a JPEG, PNG or WebP image.' },
  'not-a-spreadsheet': {
    status: 422,
    text: 'This file cannot be read as CSV or XLSX. Save it again in one of those formats, with no password.',
  },
  'empty-file': { status: 422, text: 'This file is empty.' },
  'broken-quotes': {
    status: 422,
    text: 'Row {{row}} has a quotation mark that is not closed, or text after a closing one.',
  },
  'choose-encoding': { status: 422, text: 'This file does not say which alphabet it is in. Choose its text encoding.' },
  'choose-sheet': { status: 422, text: 'Several sheets could be imported. Choose the sheet.' },
  'choose-columns': { status: 422, text: 'No single column was found for: {{fields}}. Choose the columns.' },
  'choose-decimal-separator': {
    status: 422,
    text: 'The amount {{value}} in row {{row}} can be read in two ways. Choose the decimal separator.',
  },
  'choose-date-order': {
    status: 422,
    text: 'The date {{value}} in row {{row}} can be read in two ways. Choose the order of day and month.',
  },
  'too-many-requests': { status: 429, text: 'Too many tries. Wait {{seconds}} seconds.' },
  'server-error': { status: 500, text: 'Something went wrong on the server. Try again.' },
  unavailable: { status: 503, text: 'The server cannot do this right now. Try again shortly.' },
} as const;

export type ErrorCode = keyof typeof errors;

const params = z.record(z.string(), z.union([z.string(), z.number()]));

export const FieldError = z.object({
  /** A JSON pointer into the body or the query, such as `/lines/0/qty`. */
  pointer: z.string(),
  detail: z.string(),
  /** A key of `fieldRules`, for clients that translate. */
  rule: z.string(),
  params: params.optional(),
});
export type FieldError = z.infer<typeof FieldError>;

/** RFC 9457 problem details. Some codes add members, such as the new figures of `price-changed`. */
export const Problem = z.looseObject({
  status: z.number(),
  code: z.enum(Object.keys(errors) as [ErrorCode]),
  title: z.string(),
  detail: z.string().optional().describe('More for a programmer, in English'),
  params: params.optional(),
  errors: z.array(FieldError).optional(),
});
export type Problem = z.infer<typeof Problem>;
