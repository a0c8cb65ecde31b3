import type { InviteAcceptance } from '@sro/domain/accounts/schemas';
import type { Problem } from '@sro/domain/errors';
import { router } from 'expo-router';
import { useAcceptInviteMutation } from '@/services/api/accounts';
import { useAction } from './useAction';
import { useSignIn } from './useSignIn';

/** Joins the inviting business, and opens Home. */
export function useAcceptInvite(onRefused: (problem: Problem) => void): {
  run: (acceptance: InviteAcceptance) => Promise<void>;
  busy: boolean;
} {
  const [acceptInvite] = useAcceptInviteMutation();
  const entry = useSignIn({ onDone: () => router.replace('/') });
  const { run, busy } = useAction(acceptInvite, {
    onDone: entry.run,
    onRefused: (problem) => {
      onRefused(problem);
      return true;
    },
  });
  return { run, busy: busy || entry.busy };
}
