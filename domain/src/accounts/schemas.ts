import { z } from 'zod';
import { id, name } from '../fields';
import { limits } from '../limits';
import { country, roles, type Role } from '../members/schemas';
import { Organization, type OrganizationKind } from '../organizations/schemas';

const newPassword = z.string().min(limits.passwordMin).max(limits.passwordMax);
const typedPassword = z.string().min(1).max(limits.passwordMax);

/** With this header on a call that issues tokens, the refresh token travels in an HttpOnly cookie, not in the body. */
export const REFRESH_COOKIE_HEADER = 'x-refresh-cookie';

export const Tokens = z.object({ accessToken: z.string(), refreshToken: z.string().optional() });
export type Tokens = z.infer<typeof Tokens>;

/** `org`, `kind` and `role` are for the app to start from; the server reads them afresh on each request. */
export interface AccessClaims {
  sub: string;
  sid: string;
  org: string | null;
  kind: OrganizationKind | null;
  role: Role | null;
  exp: number;
}

const Identified = z.strictObject({ identifier: name, country });
export type Identified = z.infer<typeof Identified>;

const codeLanguage = z.enum(['en', 'es', 'vi']);
export type CodeLanguage = z.infer<typeof codeLanguage>;

export const CodeRequest = Identified.extend({
  language: codeLanguage.optional().describe('Of the message that carries the code. English if left out.'),
});
export type CodeRequest = z.infer<typeof CodeRequest>;

export const Registration = Identified.extend({ name, password: newPassword });
export type Registration = z.infer<typeof Registration>;

export const Login = Identified.extend({ password: typedPassword.optional(), code: name.optional() }).refine(
  (input) => input.password ?? input.code,
  { path: ['password'], error: 'required' },
);
export type Login = z.infer<typeof Login>;

export const RefreshRequest = z.strictObject({ refreshToken: name.optional() });
export type RefreshRequest = z.infer<typeof RefreshRequest>;

/** A new person gives `name` and `password`. Someone with an account sends only `token`, signed in. */
export const InviteAcceptance = z.strictObject({
  token: name,
  name: name.optional(),
  password: newPassword.optional(),
});
export type InviteAcceptance = z.infer<typeof InviteAcceptance>;

/** `currentPassword` may be left out after signing in by code. */
export const PasswordChange = z.strictObject({ password: newPassword, currentPassword: typedPassword.optional() });
export type PasswordChange = z.infer<typeof PasswordChange>;

/** A sole owner must also send `closeOrganization`, since the organisation closes with their account. */
export const AccountDeletion = z.strictObject({
  currentPassword: typedPassword,
  closeOrganization: z.boolean().optional(),
});
export type AccountDeletion = z.infer<typeof AccountDeletion>;

/** Whether this server can send one-time codes. If not, its operator issues them. */
export const AuthOptions = z.object({ codeByEmail: z.boolean(), codeBySms: z.boolean(), supplierSignUp: z.boolean() });
export type AuthOptions = z.infer<typeof AuthOptions>;

export const ProfilePatch = z.strictObject({ name });
export type ProfilePatch = z.infer<typeof ProfilePatch>;

export const Me = z.object({
  user: z.object({ id, name: z.string(), identifier: z.string() }),
  organization: Organization.nullable(),
  role: z.enum(roles).nullable(),
});
export type Me = z.infer<typeof Me>;

export const Onboarded = Tokens.extend({ organization: Organization });
export type Onboarded = z.infer<typeof Onboarded>;
