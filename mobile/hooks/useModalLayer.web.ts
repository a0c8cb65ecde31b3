import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';

const focusable = 'button:not(:disabled), input, textarea, [tabindex="0"]';

/** Moves the keyboard's focus into the panel that takes the returned ref, keeps it there, and closes on Escape. */
export function useModalLayer(onClose: () => void): RefObject<HTMLElement | null> {
  const ref = useRef<HTMLElement>(null);
  const close = useEffectEvent(onClose);

  useEffect(() => {
    const panel = ref.current;
    if (!panel) return;
    const opener = document.activeElement;
    panel.tabIndex = -1;
    if (!panel.contains(opener)) panel.focus();

    const onKeyDown = (event: KeyboardEvent): void => {
      if (event.key === 'Escape') close();
      if (event.key !== 'Tab') return;
      const stops = [...panel.querySelectorAll<HTMLElement>(focusable)];
      if (event.shiftKey) stops.reverse();
      if (event.target !== stops.at(-1) && event.target !== panel) return;
      event.preventDefault();
      stops[0]?.focus();
    };
    // Text inputs stop their key events from bubbling.
    panel.addEventListener('keydown', onKeyDown, { capture: true });
    return () => {
      panel.removeEventListener('keydown', onKeyDown, { capture: true });
      if (opener instanceof HTMLElement) opener.focus();
    };
  }, []);

  return ref;
}
