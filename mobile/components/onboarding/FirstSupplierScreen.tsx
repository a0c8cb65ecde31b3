import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthPage } from '@/components/auth/AuthPage';
import { useRedemption } from '@/components/links/useRedemption';
import { Button } from '@/components/ui/Button';
import { colors } from '@/constants/theme';

function finish(): void {
  router.dismissTo('/');
}

/** The last step for an outlet or an agent. It is a route of its own because the business exists by now. */
export function FirstSupplierScreen(): ReactElement {
  const { t } = useTranslation();
  const { field, submit, busy } = useRedemption(finish);
  return (
    <AuthPage
      color={colors.green}
      icon="link-outline"
      title={t('links.redeem.title')}
      subtitle={t('links.redeem.message')}
    >
      {field}
      <Button label={t('links.redeem.confirm')} busy={busy} onPress={submit} />
      <Button variant="text" label={t('onboarding.skip')} onPress={finish} />
    </AuthPage>
  );
}
