import { z } from 'zod';
import { id, name, time } from '../fields';

export const roles = ['owner', 'admin', 'staff'] as const;
export type Role = (typeof roles)[number];

/** An owner has all that an admin has. */
export const isAdmin = (role: Role | null): boolean => role === 'owner' || role === 'admin';

/** Only an owner makes, changes or removes an owner. */
export const mayManage = (own: Role | null, other: Role): boolean =>
  own === 'owner' || (own === 'admin' && other !== 'owner');

/** Lets a phone number be typed without its country code. */
export const country = z
  .string()
  .regex(/^[A-Za-z]{2}$/, 'country')
  .toUpperCase()
  .optional();

/** `id` is the person's user id. */
export const Member = z.object({ id, name: z.string(), identifier: z.string(), role: z.enum(roles), createdAt: time });
export type Member = z.infer<typeof Member>;

export const MemberPatch = z.strictObject({ role: z.enum(roles) });
export type MemberPatch = z.infer<typeof MemberPatch>;

export const NewInvite = z.strictObject({ id: id.optional(), identifier: name, country, role: z.enum(roles) });
export type NewInvite = z.infer<typeof NewInvite>;

export const Invite = z.object({ id, identifier: z.string(), role: z.enum(roles), expiresAt: time, createdAt: time });
export type Invite = z.infer<typeof Invite>;

/** `link` opens the app at `/app/invite?token=`. */
export const IssuedInvite = Invite.extend({ token: z.string(), link: z.string() });
export type IssuedInvite = z.infer<typeof IssuedInvite>;
