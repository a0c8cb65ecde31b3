import { useLayoutEffect, useRef, type RefObject } from 'react';
import { Keyboard, type View } from 'react-native';
import { useBackButton } from './useBackButton';

/** Makes Android's back button close the panel that takes the returned ref. */
export function useModalLayer(onClose: () => void): RefObject<View | null> {
  useBackButton(onClose);
  // A panel makes room only for a keyboard that opens after it, so one that is already open would cover its buttons.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return useRef<View>(null);
}
