import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LanguageChoice } from '@/components/settings/LanguageChoice';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { Notice } from '@/components/ui/Notice';
import { canChooseServer } from '@/services/serverAddress';
import { useAppSelector } from '@/store/hooks';
import { AuthPage } from './AuthPage';
import { ServerSetting } from './ServerSetting';
import { SignInForm } from './SignInForm';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const hasExpired = useAppSelector((state) => state.session.hasExpired);
  return (
    <AuthPage icon="storefront-outline" title={t('auth.signInTitle')} subtitle={t('auth.signInSubtitle')}>
      {hasExpired && <Notice message={t('auth.expired')} />}
      <SignInForm />
      <Divider />
      <Button variant="outlined" label={t('auth.toSignUp')} onPress={() => router.push('/sign-up')} />
      <LanguageChoice variant="button" />
      {canChooseServer && <ServerSetting />}
    </AuthPage>
  );
}
