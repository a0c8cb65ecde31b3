import { z } from 'zod';

/** A form's text as a number, with a point or a comma, since keypads differ. Blank is "not given", never zero. */
export const typedNumber = z
  .string()
  .trim()
  .regex(/^([-+]?\d+([.,]\d+)?)?$/, 'invalid')
  .transform((text) => (text === '' ? null : Number(text.replace(',', '.'))));
