import { grants, type Area, type Scope } from '@sro/domain/apiKeys/scopes';
import { isAdmin } from '@sro/domain/members/schemas';
import { sideOf, type Side } from '@sro/domain/organizations/schemas';
import type { Member, Person } from '../context';
import { Refusal, refusalWith } from '../Refusal';

const HOW_TO_SIGN_IN =
  'Send "Authorization: Bearer" with an access token or an API key. One that is mistyped, expired or revoked is refused.';

const closedToKeys = (): Refusal => refusalWith('forbidden', 'No API key may make this call, whatever its scopes.');

interface Rule {
  side?: Side;
  adminOnly?: boolean;
  /** Opens the route to API keys that have this area's scope, or with `any` to every key. */
  area?: Area | 'any';
  /** Opens an `adminOnly` route to those keys too. */
  keysToo?: boolean;
}

/** Who may call a route. `admit` refuses everyone else before the body is read. */
export interface Access<Caller> extends Rule {
  who: 'anyone' | 'person' | 'member';
  admit(person: Person | null): Caller;
}

/** The caller is null unless the request carries a good token. */
export const anyone: Access<Person | null> = { who: 'anyone', admit: (person) => person };

export const signedIn: Access<Person> = {
  who: 'person',
  admit(person) {
    if (!person) throw refusalWith('not-signed-in', HOW_TO_SIGN_IN);
    return person;
  },
};

export function member(rule: Rule = {}): Access<Member> {
  const { side, adminOnly, keysToo } = rule;
  return {
    ...rule,
    who: 'member',
    admit(visitor) {
      const person = signedIn.admit(visitor);
      const { organization, role } = person;
      if (!organization || !role) throw new Refusal('no-organization');
      const ownSide = sideOf(organization.kind);
      const hasRank = !adminOnly || (person.scopes ? keysToo : isAdmin(role));
      if ((side && side !== ownSide) || !hasRank) throw person.scopes ? closedToKeys() : new Refusal('forbidden');
      return { ...person, organization, role, orgId: organization.id, side: ownSide };
    },
  };
}

/** The scope that a key needs for a call. Undefined where every key may call it, or none. */
export function scopeOf({ area }: Rule, method: string): Scope | undefined {
  return area && area !== 'any' ? `${area}:${method === 'GET' ? 'read' : 'write'}` : undefined;
}

/** Passes a person, and a key that has the scope. */
function assertScope({ scopes }: Person, scope: Scope): void {
  if (scopes && !grants(scopes, scope)) throw new Refusal('missing-scope', { scope });
}

export function admit<Caller>(access: Access<Caller>, method: string, person: Person | null): Caller {
  if (person?.scopes && access.who !== 'anyone' && !access.area) throw closedToKeys();
  const caller = access.admit(person);
  const scope = scopeOf(access, method);
  if (person && scope) assertScope(person, scope);
  return caller;
}
