import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Row';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { signOut } from '@/store/session';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const unsent = useAppSelector((state) => state.outbox.length + state.chat.unsent.length);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Row danger icon="log-out-outline" title={t('menu.signOut')} onPress={() => setAsking(true)} />
      <Dialog
        danger
        visible={asking}
        title={t('menu.signOutTitle')}
        message={unsent > 0 ? t('outbox.signOutWarning', { count: unsent }) : t('menu.signOutMessage')}
        confirmLabel={t('menu.signOut')}
        onConfirm={() => void dispatch(signOut())}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
