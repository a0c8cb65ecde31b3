import { useEffect, useEffectEvent } from 'react';
import { isTypingOrAsked } from '@/services/keyboard.web';
import type { Shortcuts, ShortcutScope } from './useShortcuts';

/** Single keys, which stay quiet while someone types. A page's are also quiet under a dialog. */
export function useShortcuts(shortcuts: Shortcuts, scope: ShortcutScope = 'page'): void {
  const onKeyDown = useEffectEvent((event: KeyboardEvent): void => {
    const act = shortcuts[event.key] ?? shortcuts[event.key.toLowerCase()];
    if (!act || event.ctrlKey || event.metaKey || event.altKey || !(event.target instanceof Element)) return;
    const isElsewhere = scope === 'dialog' ? !event.target.matches('[role="dialog"]') : isTypingOrAsked();
    if (isElsewhere || (event.repeat && scope !== 'page')) return;
    event.preventDefault();
    act();
  });

  useEffect(() => {
    document.addEventListener('keydown', onKeyDown);
    return () => document.removeEventListener('keydown', onKeyDown);
  }, []);
}

export const hasKeyboard = true;
