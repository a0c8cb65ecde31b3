import { NewOrganization, type Organization, organizationKinds } from '@sro/domain/organizations/schemas';
import { readTypedAmount } from '@sro/domain/readTypedAmount';
import countryToCurrency from 'country-to-currency';
import { getCalendars } from 'expo-localization';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { deviceCountry } from '@/utils/deviceCountry';
import { typedNumber } from '@/utils/typedNumber';

const regionCurrencies: Partial<Record<string, string>> = countryToCurrency;

export const TypedBusiness = z
  .object({
    kind: z.enum(organizationKinds),
    name: z.string(),
    address: z.string(),
    lat: typedNumber,
    lng: typedNumber,
    logoUrl: z.string().nullable(),
    currency: z.string().nullable(),
    timeZone: z.string().nullable(),
    minOrderTotal: z.string().trim(),
  })
  .transform(({ lat, lng, currency, timeZone, minOrderTotal, ...shared }, context): z.input<typeof NewOrganization> => {
    if (shared.kind !== 'supplier') return { ...shared, lat, lng };
    const supplier = { ...shared, currency: currency ?? undefined, timeZone: timeZone ?? undefined };
    if (!currency || minOrderTotal === '') return { ...supplier, minOrderTotal: null };
    const read = readTypedAmount(minOrderTotal, currency);
    if ('amount' in read) return { ...supplier, minOrderTotal: read.amount };
    context.addIssue({ code: 'custom', path: ['minOrderTotal'], message: read.rule, params: read.params });
    return supplier;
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
  const currency = regionCurrencies[deviceCountry() ?? ''] ?? null;
  const [{ timeZone }] = getCalendars();
  return {
    kind: 'outlet',
    name: '',
    address: '',
    lat: '',
    lng: '',
    logoUrl: null,
    currency,
    timeZone,
    minOrderTotal: '',
  };
}

export function businessValues(organization: Organization): BusinessValues {
  const { kind, name, address, lat, lng, logoUrl, currency, timeZone } = organization;
  const typed = { lat: String(lat ?? ''), lng: String(lng ?? ''), minOrderTotal: organization.minOrderTotal ?? '' };
  return { kind, name, address, logoUrl, currency, timeZone, ...typed };
}
