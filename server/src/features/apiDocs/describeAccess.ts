import { scopeOf } from '../../platform/http/access';
import type { Route } from '../../platform/http/route';

export const securitySchemes = {
  apiKey: { type: 'http', scheme: 'bearer', description: "A supplier's API key. Each call names the scope it needs." },
  accessToken: { type: 'http', scheme: 'bearer', description: "A person's access token, from `POST /auth/login`." },
};

function people({ access: { who, side, adminOnly } }: Route): string {
  if (who === 'person') return 'anyone who is signed in';
  const business = { supplier: 'a supplier', outlet: 'an outlet', either: 'a supplier or an outlet' }[side ?? 'either'];
  return `${adminOnly ? 'an admin' : 'a member'} of ${business}`;
}

/** Who may call a route, in words and as OpenAPI's security requirements. */
export function describeAccess(route: Route): { description: string; security: object[] } {
  const { who, area, side, adminOnly, keysToo } = route.access;
  if (who === 'anyone') return { description: '**Scope:** none. Anyone may call this.', security: [] };
  const person = { accessToken: [] };
  if (!area || side === 'outlet' || (adminOnly && !keysToo))
    return { description: `**Scope:** closed to API keys. It is for ${people(route)}.`, security: [person] };
  const scope = scopeOf(route.access, route.method);
  return {
    description: `**Scope:** ${scope ? `\`${scope}\`` : 'any key'}. Also for ${people(route)}.`,
    security: [{ apiKey: scope ? [scope] : [] }, person],
  };
}
