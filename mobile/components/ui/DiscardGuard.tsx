import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from './Dialog';

/** Asks before a screen with unsaved typing is left, whether by the header, a swipe or Android's back button. */
export function DiscardGuard({ when }: { when: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({ data }) => setLeaving(data.action));

  return (
    <Dialog
      visible={leaving !== null}
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      danger
      onConfirm={() => leaving && navigation.dispatch(leaving)}
      onClose={() => setLeaving(null)}
    />
  );
}
