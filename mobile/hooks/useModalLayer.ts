import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import { BackHandler, type View } from 'react-native';

/** Makes Android's back button close the panel that takes the returned ref. */
export function useModalLayer(onClose: () => void): RefObject<View | null> {
  const close = useEffectEvent(onClose);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => subscription.remove();
  }, []);
  return useRef<View>(null);
}
