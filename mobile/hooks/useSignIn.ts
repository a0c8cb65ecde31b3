import type { Tokens } from '@sro/domain/accounts/schemas';
import { useAppDispatch } from '@/store/hooks';
import { signIn } from '@/store/session';
import { useAction } from './useAction';

interface Options {
  byCode?: boolean;
  onDone?: () => void;
}

/** An action of its own, so that a retry does not repeat the call that issued the tokens and used up a code. */
export function useSignIn({ byCode, onDone }: Options = {}): { run: (tokens: Tokens) => Promise<void>; busy: boolean } {
  const dispatch = useAppDispatch();
  return useAction((tokens: Tokens) => dispatch(signIn(tokens, { byCode })), { onDone });
}
