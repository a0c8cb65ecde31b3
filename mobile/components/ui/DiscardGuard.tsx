import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { DiscardQuestion } from './DiscardQuestion';

/** Asks before a screen with unsaved typing is left, whether by the header, a swipe or Android's back button. */
export function DiscardGuard({ when }: { when: boolean }): ReactElement {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({ data }) => setLeaving(data.action));

  return (
    <DiscardQuestion
      visible={leaving !== null}
      onDiscard={() => leaving && navigation.dispatch(leaving)}
      onKeep={() => setLeaving(null)}
    />
  );
}
