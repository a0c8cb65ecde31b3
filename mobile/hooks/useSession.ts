import { createSelector } from '@reduxjs/toolkit';
import type { Me } from '@sro/domain/accounts/schemas';
import { isAdmin } from '@sro/domain/members/schemas';
import { useAppSelector } from '@/store/hooks';
import type { RootState } from '@/store/store';

interface Session {
  status: 'loading' | 'signedOut' | 'onboarding' | 'ready';
  user: Me['user'] | null;
  organization: Me['organization'];
  role: Me['role'];
  /** An agent has the outlet's screens. */
  side: 'supplier' | 'outlet';
  isAdmin: boolean;
  mayResetPassword: boolean;
}

function statusOf({ isKnown, profile }: RootState['session']): Session['status'] {
  if (!isKnown) return 'loading';
  if (!profile) return 'signedOut';
  return profile.organization ? 'ready' : 'onboarding';
}

const selectSession = createSelector([(state: RootState) => state.session], (session): Session => {
  const { user = null, organization = null, role = null } = session.profile ?? {};
  return {
    status: statusOf(session),
    user,
    organization,
    role,
    side: organization?.kind === 'supplier' ? 'supplier' : 'outlet',
    isAdmin: isAdmin(role),
    mayResetPassword: session.mayResetPassword,
  };
});

export function useSession(): Session {
  return useAppSelector(selectSession);
}
