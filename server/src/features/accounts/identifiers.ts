import type { Identified } from '@sro/domain/accounts/schemas';
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';
import { invalidField } from '../../platform/Refusal';

const Email = z.email().toLowerCase();

export const isEmail = (identifier: string): boolean => identifier.includes('@');

/** The stored form of a typed identifier: an e-mail address in lower case, or a phone number in E.164. */
export function storedIdentifier({ identifier, country }: Identified): string | undefined {
  // Keyboards and address books add full-width forms and invisible direction marks.
  const typed = identifier
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();
  if (isEmail(typed)) return Email.safeParse(typed).data;
  const defaultCountry = country && isSupportedCountry(country) ? country : undefined;
  const readings = [typed.replace(/^\(\+/, '+('), typed.replace(/^00/, '+')];
  return readings
    .map((text) => parsePhoneNumberFromString(text, { defaultCountry, extract: false }))
    .find((phone) => phone?.isPossible() && !phone.ext)?.number;
}

export function readIdentifier(input: Identified): string {
  const identifier = storedIdentifier(input);
  if (!identifier) throw invalidField('/identifier', { rule: 'identifier' });
  return identifier;
}
