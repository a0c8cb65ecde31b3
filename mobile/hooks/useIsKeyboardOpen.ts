import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// Only iOS tells before the keyboard has moved.
const when = Platform.OS === 'ios' ? 'Will' : 'Did';

/** Whether the on-screen keyboard shows. A browser does not say, so it is false there. */
export function useIsKeyboardOpen(): boolean {
  const [isOpen, setOpen] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(`keyboard${when}Show`, () => setOpen(true)),
      Keyboard.addListener(`keyboard${when}Hide`, () => setOpen(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isOpen;
}
