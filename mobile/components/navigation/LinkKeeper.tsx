import { addEventListener, getLinkingURL } from 'expo-linking';
import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useSession } from '@/hooks/useSession';
import { useAppSelector } from '@/store/hooks';

/** The end of `sro://order/<id>`, of the web app's address, or of Expo Go's. */
function recordRouteIn(url: string | null): string | undefined {
  return /\/(order|issue)\/[0-9a-f-]{36}(?=\/?([?#]|$))/i.exec(url ?? '')?.[0];
}

// Read before the router replaces the address with that of the sign-in screen.
const openedAt = recordRouteIn(getLinkingURL());

/** The router opens a link for someone who is signed in. This keeps it for someone who has yet to. */
export function LinkKeeper(): null {
  const { status, mayResetPassword } = useSession();
  const hasExpired = useAppSelector((state) => state.session.hasExpired);
  const pathname = usePathname();
  const isKnown = status !== 'loading';
  const isInside = status === 'ready' && !mayResetPassword;
  const wanted = useRef(openedAt);
  const place = useRef<'starting' | 'inside' | 'outside'>('starting');

  useEffect(() => {
    const subscription = addEventListener('url', ({ url }) => (wanted.current = recordRouteIn(url) ?? wanted.current));
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!isKnown) return;
    if (isInside && place.current === 'outside' && wanted.current) router.push(wanted.current);
    // A link may be opened with a saved sign-in that turns out to have expired. Signing out by choice forgets it.
    if (isInside) wanted.current = recordRouteIn(pathname);
    else if (place.current === 'inside' && !hasExpired) wanted.current = undefined;
    place.current = isInside ? 'inside' : 'outside';
  }, [isKnown, isInside, hasExpired, pathname]);
  return null;
}
