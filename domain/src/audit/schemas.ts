import { z } from 'zod';
import { changeKinds } from '../changes';
import { id, PageQuery, time } from '../fields';
import { orderStatuses } from '../orders/statuses';

/** Sign-ins and read markers are a person's own business. */
export const auditedKinds = changeKinds.filter((kind) => kind !== 'session' && kind !== 'badge');

/** A field's old and new value as text, which is empty for none. */
export const FieldChange = z.object({ field: z.string(), from: z.string(), to: z.string() });
export type FieldChange = z.infer<typeof FieldChange>;

export const AuditEntry = z.object({
  id,
  at: time,
  kind: z.enum(auditedKinds),
  action: z.enum(['created', 'updated', 'deleted']),
  recordId: id,
  /** What the record is called now. Null once it is gone. */
  label: z.string().nullable(),
  /** The status that the change gave an order. */
  status: z.enum(orderStatuses).nullable(),
  changes: z.array(FieldChange).describe('The fields that an update gave a product, a link or an order'),
  /** One of the supplier's people, one of its keys, or an outlet. Null for the server's own work. */
  by: z.object({ kind: z.enum(['person', 'key', 'outlet']), id, name: z.string().nullable() }).nullable(),
});
export type AuditEntry = z.infer<typeof AuditEntry>;

export const AuditQuery = PageQuery.extend({
  kind: z.enum(auditedKinds).optional(),
  recordId: id.optional(),
  /** The id of a person, a key or an outlet. */
  byId: id.optional(),
});
export type AuditQuery = z.infer<typeof AuditQuery>;
