import { isAdmin } from '@sro/domain/members/schemas';
import { sideOf, type Side } from '@sro/domain/organizations/schemas';
import type { Member, Person } from '../context';
import { Refusal } from '../Refusal';

/** Who may call a route. `admit` refuses everyone else before the body is read. */
export interface Access<Caller> {
  who: 'anyone' | 'person' | 'member';
  side?: Side;
  adminOnly?: boolean;
  admit(person: Person | null): Caller;
}

/** The caller is null unless the request carries a good token. */
export const anyone: Access<Person | null> = { who: 'anyone', admit: (person) => person };

export const signedIn: Access<Person> = {
  who: 'person',
  admit(person) {
    if (!person) throw new Refusal('not-signed-in');
    return person;
  },
};

export function member({ side, adminOnly }: { side?: Side; adminOnly?: boolean } = {}): Access<Member> {
  return {
    who: 'member',
    side,
    adminOnly,
    admit(visitor) {
      const person = signedIn.admit(visitor);
      const { organization, role } = person;
      if (!organization || !role) throw new Refusal('no-organization');
      const ownSide = sideOf(organization.kind);
      if ((side && side !== ownSide) || (adminOnly && !isAdmin(role))) throw new Refusal('forbidden');
      return { ...person, organization, role, orgId: organization.id, side: ownSide };
    },
  };
}
