import { z } from 'zod';
import { id, name, PageQuery, time } from '../fields';
import { limits } from '../limits';

/** A sale made outside the app, or with negative quantities a return. It belongs to the link. */
export const Delivery = z.object({
  id,
  supplierId: id,
  linkId: id,
  /** Null until the link is claimed. */
  outletId: id.nullable(),
  /** Null for outlets. */
  externalId: z.string().nullable(),
  deliveredAt: time,
  lines: z.array(z.object({ productId: id, sku: z.string(), name: z.string(), qty: z.number() })),
  createdAt: time,
  updatedAt: time,
});
export type Delivery = z.infer<typeof Delivery>;

/** Sent again under its `externalId`, it replaces the stored one. Quantities of 0 undo it. */
export const BatchDelivery = z
  .strictObject({
    externalId: name,
    linkId: id.optional(),
    linkExternalId: name.optional(),
    deliveredAt: time,
    lines: z
      .array(z.strictObject({ sku: name, qty: z.int().min(-limits.countQty).max(limits.countQty) }))
      .min(1)
      .max(limits.orderLines),
  })
  .refine(({ linkId, linkExternalId }) => linkId ?? linkExternalId, { path: ['linkId'], error: 'required' });
export type BatchDelivery = z.infer<typeof BatchDelivery>;

export const DeliveryQuery = PageQuery.extend({
  supplierId: id.optional(),
  outletId: id.optional(),
  linkId: id.optional(),
  externalId: name.optional(),
});
export type DeliveryQuery = z.infer<typeof DeliveryQuery>;
