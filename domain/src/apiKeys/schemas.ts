import { z } from 'zod';
import { id, name, time } from '../fields';
import { areas, type Scope } from './scopes';

const scopes: Scope[] = ['*', ...areas.flatMap((area) => [`${area}:read`, `${area}:write`] as const)];
const scope = z.enum(scopes);

export const ApiKey = z.object({
  id,
  name: z.string(),
  scopes: z.array(scope),
  /** The key's last characters, to tell which one a program holds. */
  ending: z.string(),
  /** Right to within a minute. */
  lastUsedAt: time.nullable(),
  createdAt: time,
});
export type ApiKey = z.infer<typeof ApiKey>;

/** Only a hash is kept, so a retry of the creation has a null `key`. */
export const IssuedApiKey = ApiKey.extend({ key: z.string().nullable() });
export type IssuedApiKey = z.infer<typeof IssuedApiKey>;

export const NewApiKey = z.strictObject({ id: id.optional(), name, scopes: z.array(scope).min(1).max(100) });
export type NewApiKey = z.infer<typeof NewApiKey>;
