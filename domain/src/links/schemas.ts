import { z } from 'zod';
import { amount, id, name, PageQuery, shortText, time, version } from '../fields';

export const linkStatuses = ['pending', 'active', 'ended'] as const;
export type LinkStatus = (typeof linkStatuses)[number];

const Party = z.object({ name: z.string(), address: z.string(), logoUrl: z.string().nullable() });

export const Link = z.object({
  id,
  version,
  supplierId: id,
  outletId: id.nullable(),
  status: z.enum(linkStatuses),
  /** The supplier's name for this customer. This and the next three fields are null for the outlet. */
  name: z.string().nullable(),
  externalId: z.string().nullable(),
  /** For admins, while unused. */
  inviteCode: z.string().nullable(),
  inviteExpiresAt: time.nullable(),
  supplier: Party.extend({ currency: z.string(), timeZone: z.string(), minOrderTotal: amount.nullable() }),
  outlet: Party.nullable(),
  createdAt: time,
});
export type Link = z.infer<typeof Link>;

export const NewLink = z.strictObject({ id: id.optional(), name, externalId: name.optional() });
export type NewLink = z.infer<typeof NewLink>;

/** A row of a file, where `id` names a link that exists. An item of a batch has just the back-office id and the name. */
export type LinkItem = NewLink;
export const LinkBatchItem = z.strictObject({ externalId: name, name });

export const LinkPatch = z.strictObject({ status: z.literal('ended'), name, externalId: name.nullable() }).partial();
export type LinkPatch = z.infer<typeof LinkPatch>;

export const Redemption = z.strictObject({ inviteCode: name });
export type Redemption = z.infer<typeof Redemption>;

export const LinkQuery = PageQuery.extend({
  status: z.enum(linkStatuses).optional(),
  externalId: name.optional(),
  q: shortText.optional(),
});
export type LinkQuery = z.infer<typeof LinkQuery>;
