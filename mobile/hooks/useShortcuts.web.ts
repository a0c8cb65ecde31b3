import { useEffect, useEffectEvent } from 'react';
import type { Shortcuts } from './useShortcuts';

/** Single keys, which stay quiet while someone types. A page's are also quiet under a dialog. */
export function useShortcuts(shortcuts: Shortcuts, scope: 'page' | 'dialog' = 'page'): void {
  const onKeyDown = useEffectEvent((event: KeyboardEvent): void => {
    const act = shortcuts[event.key];
    if (!act || event.ctrlKey || event.metaKey || event.altKey || !(event.target instanceof Element)) return;
    const isElsewhere =
      scope === 'dialog'
        ? event.repeat || !event.target.matches('[role="dialog"]')
        : event.target.matches('input, textarea') || document.querySelector('[aria-modal="true"]');
    if (isElsewhere) return;
    event.preventDefault();
    act();
  });

  useEffect(() => {
    document.addEventListener('keydown', onKeyDown);
    return () => document.removeEventListener('keydown', onKeyDown);
  }, []);
}

export const hasKeyboard = true;
