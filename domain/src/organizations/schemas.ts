import { z } from 'zod';
import { isTimeZone } from '../dates';
import { amount, id, longText, name, price, time, uploadUrl } from '../fields';
import { currencyChoices } from '../money';

export const organizationKinds = ['supplier', 'outlet', 'agent'] as const;
export type OrganizationKind = (typeof organizationKinds)[number];

/** An agent is an outlet with another label. */
export type Side = 'supplier' | 'outlet';
export const sideOf = (kind: OrganizationKind): Side => (kind === 'supplier' ? 'supplier' : 'outlet');

export const Organization = z.object({
  id,
  kind: z.enum(organizationKinds),
  name: z.string(),
  address: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  logoUrl: z.string().nullable(),
  /** Suppliers only. */
  currency: z.string().nullable(),
  timeZone: z.string().nullable(),
  minOrderTotal: amount.nullable(),
  createdAt: time,
});
export type Organization = z.infer<typeof Organization>;

export const OrganizationPatch = z
  .strictObject({
    name,
    address: longText,
    lat: z.number().min(-90).max(90).nullable(),
    lng: z.number().min(-180).max(180).nullable(),
    logoUrl: uploadUrl.nullable(),
    currency: z
      .string()
      .toUpperCase()
      .refine((value) => currencyChoices.some(({ code }) => code === value), 'currency'),
    timeZone: name.refine(isTimeZone, 'time-zone'),
    minOrderTotal: price.nullable(),
  })
  .partial();
export type OrganizationPatch = z.infer<typeof OrganizationPatch>;

export const NewOrganization = OrganizationPatch.extend({ id: id.optional(), kind: z.enum(organizationKinds), name })
  .refine((input) => input.kind !== 'supplier' || input.currency, { path: ['currency'], error: 'required' })
  .refine((input) => input.kind !== 'supplier' || input.timeZone, { path: ['timeZone'], error: 'required' });
export type NewOrganization = z.infer<typeof NewOrganization>;
