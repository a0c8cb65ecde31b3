import { z } from 'zod';
import { date, id, longText, name, PageQuery, time, uploadUrl, version } from '../fields';
import { limits } from '../limits';

export const programTypes = ['promotion', 'reward', 'accumulation', 'display'] as const;
export const programStatuses = ['draft', 'active', 'ended'] as const;
export const registrationStatuses = ['pending', 'approved', 'rejected'] as const;

export const ProgramRegistration = z.object({
  id,
  version,
  programId: id,
  outletId: id,
  outletName: z.string(),
  status: z.enum(registrationStatuses),
  /** Units of the program's products delivered between its dates. */
  progressQty: z.number(),
  createdAt: time,
});
export type ProgramRegistration = z.infer<typeof ProgramRegistration>;

export const Program = z.object({
  id,
  version,
  supplierId: id,
  supplierName: z.string(),
  /** The supplier's, in which `start` and `end` are read. Both days count. */
  timeZone: z.string(),
  type: z.enum(programTypes),
  title: z.string(),
  body: z.string(),
  imageUrl: z.string().nullable(),
  start: date,
  end: date,
  discountPct: z.number().nullable(),
  targetQty: z.number().nullable(),
  rewardText: z.string().nullable(),
  productIds: z.array(id),
  status: z.enum(programStatuses),
  /** The calling outlet's own. A supplier gets that of the outlet that its list names, or null. */
  registration: ProgramRegistration.nullable(),
  createdAt: time,
});
export type Program = z.infer<typeof Program>;

const ProgramFields = z.strictObject({
  type: z.enum(programTypes),
  title: name,
  body: longText,
  start: date,
  end: date,
  status: z.enum(programStatuses),
  productIds: z.array(id).max(limits.orderLines),
  discountPct: z.number().min(0.01).max(100).multipleOf(0.01).nullish(),
  targetQty: z.int().min(1).max(9_999_999).nullish(),
  rewardText: longText.nullish(),
  imageUrl: uploadUrl.nullish(),
});

export const ProgramPatch = ProgramFields.partial();
export type ProgramPatch = z.infer<typeof ProgramPatch>;

export const NewProgram = ProgramFields.extend({ id: id.optional() })
  .refine(({ start, end }) => start <= end, { path: ['end'], error: 'before-start' })
  .refine(({ discountPct, targetQty, productIds }) => !(discountPct ?? targetQty) || productIds.length > 0, {
    path: ['productIds'],
    error: 'needs-product',
  });
export type NewProgram = z.infer<typeof NewProgram>;

export const ProgramQuery = PageQuery.extend({
  supplierId: id.optional(),
  /** For a supplier: whose registration each program carries. */
  outletId: id.optional(),
  status: z.enum(programStatuses).optional(),
});
export type ProgramQuery = z.infer<typeof ProgramQuery>;

export const RegistrationQuery = PageQuery.extend({ status: z.enum(registrationStatuses).optional() });
export type RegistrationQuery = z.infer<typeof RegistrationQuery>;

export const NewRegistration = z.strictObject({ id: id.optional() });

export const RegistrationPatch = z.strictObject({ status: z.enum(['approved', 'rejected']) });
export type RegistrationPatch = z.infer<typeof RegistrationPatch>;
