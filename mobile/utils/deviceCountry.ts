import { country } from '@sro/domain/members/schemas';
import { getLocales } from 'expo-localization';

/** Lets a phone number be typed the local way. A region may be wider than a country, as in `es-419`. */
export function deviceCountry(): string | undefined {
  return country.safeParse(getLocales()[0].regionCode).data;
}
