import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Gives Android's back button to `onBack`, in place of the router. The latest to ask has it. */
export function useBackButton(onBack: () => void, isOn = true): void {
  const back = useEffectEvent(onBack);
  useEffect(() => {
    if (!isOn) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      back();
      return true;
    });
    return () => subscription.remove();
  }, [isOn]);
}
