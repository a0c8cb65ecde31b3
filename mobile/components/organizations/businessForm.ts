import { NewOrganization, type Organization, organizationKinds } from '@sro/domain/organizations/schemas';
import countryToCurrency from 'country-to-currency';
import { getCalendars, getLocales } from 'expo-localization';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

const regionCurrencies: Partial<Record<string, string>> = countryToCurrency;

/** Degrees with a point or a comma, since keypads differ. Blank is "not given", never zero. */
const typedDegrees = z
  .string()
  .trim()
  .regex(/^([-+]?\d+([.,]\d+)?)?$/, 'invalid')
  .transform((text) => (text === '' ? null : Number(text.replace(',', '.'))));

export const TypedBusiness = z
  .object({
    kind: z.enum(organizationKinds),
    name: z.string(),
    address: z.string(),
    lat: typedDegrees,
    lng: typedDegrees,
    logoUrl: z.string().nullable(),
    currency: z.string().nullable(),
    timeZone: z.string().nullable(),
  })
  .transform(({ lat, lng, currency, timeZone, ...shared }): z.input<typeof NewOrganization> => {
    if (shared.kind !== 'supplier') return { ...shared, lat, lng };
    return { ...shared, currency: currency ?? undefined, timeZone: timeZone ?? undefined };
  })
  .pipe(NewOrganization);

type BusinessValues = z.input<typeof TypedBusiness>;
export type BusinessForm = UseFormReturn<BusinessValues, unknown, NewOrganization>;

export interface BusinessFieldsProps {
  form: BusinessForm;
  /** Lets the screen hold its save back until the logo is in. */
  onUploading: (uploading: boolean) => void;
}

/** An empty form, with the currency and the time zone that the device is set to. */
export function blankBusiness(): BusinessValues {
  // A browser tells its region, but not its currency.
  const [{ regionCode }] = getLocales();
  const [{ timeZone }] = getCalendars();
  const currency = regionCurrencies[regionCode ?? ''] ?? null;
  return { kind: 'outlet', name: '', address: '', lat: '', lng: '', logoUrl: null, currency, timeZone };
}

export function businessValues(organization: Organization): BusinessValues {
  const { kind, name, address, lat, lng, logoUrl, currency, timeZone } = organization;
  return { kind, name, address, lat: String(lat ?? ''), lng: String(lng ?? ''), logoUrl, currency, timeZone };
}
