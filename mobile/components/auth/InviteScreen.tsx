import { InviteAcceptance } from '@sro/domain/accounts/schemas';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAcceptInvite } from '@/hooks/useAcceptInvite';
import { useSession } from '@/hooks/useSession';
import { useAppDispatch } from '@/store/hooks';
import { signOut } from '@/store/session';
import { errorText } from '@/utils/errorText';
import { AuthPage } from './AuthPage';
import { FirstPasswordForm } from './FirstPasswordForm';
import { SignInForm } from './SignInForm';

/** Someone with an account signs in on this same screen, so that the link need not be opened again. */
export function InviteScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { user } = useSession();
  const token = InviteAcceptance.shape.token.safeParse(useLocalSearchParams().token).data;
  const [hasAccount, setHasAccount] = useState(false);
  const [refusal, setRefusal] = useState<string>();
  const { run, busy } = useAcceptInvite((problem) => {
    setHasAccount(problem.code === 'sign-in-first');
    setRefusal(problem.code === 'sign-in-first' ? undefined : errorText(problem));
  });

  function switchPerson(): void {
    setRefusal(undefined);
    void dispatch(signOut());
  }

  function step(): ReactElement {
    if (!token) return <Notice tone="danger" message={t('auth.invite.broken')} />;
    if (user) {
      return (
        <>
          <Notice message={t('auth.invite.signedInAs', user)} />
          <Button label={t('auth.invite.join')} busy={busy} onPress={() => void run({ token })} />
          <Button variant="outlined" label={t('auth.invite.switchPerson')} onPress={switchPerson} />
        </>
      );
    }
    if (!hasAccount) return <FirstPasswordForm key={token} token={token} busy={busy} onAccept={run} />;
    return (
      <>
        <Notice message={t('auth.invite.signInFirst')} />
        <SignInForm />
      </>
    );
  }

  return (
    <AuthPage icon="people-outline" title={t('auth.invite.title')} subtitle={t('auth.invite.subtitle')}>
      {refusal ? <Notice tone="danger" message={refusal} /> : null}
      {step()}
      {token && !user && !hasAccount ? (
        <Button variant="text" label={t('auth.haveAccount')} onPress={() => setHasAccount(true)} />
      ) : (
        <Button variant="text" label={t('auth.invite.leave')} onPress={() => router.replace('/')} />
      )}
    </AuthPage>
  );
}
