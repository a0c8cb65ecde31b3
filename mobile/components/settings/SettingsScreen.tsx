import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignOutRow } from '@/components/menu/SignOutRow';
import { Card } from '@/components/ui/Card';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { sections } from '@/constants/sections';
import { useSession } from '@/hooks/useSession';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { LanguageChoice } from './LanguageChoice';
import { NotificationSwitches } from './NotificationSwitches';
import { PasswordDialog } from './PasswordDialog';
import { ProfileDialog } from './ProfileDialog';

export function SettingsScreen(): ReactElement | null {
  const { t } = useTranslation();
  const { user, organization, side, isAdmin } = useSession();
  const [dialog, setDialog] = useState<'profile' | 'password' | 'deletion'>();
  const close = (): void => setDialog(undefined);
  if (!user || !organization) return null;
  const partners = side === 'supplier' ? 'outlets' : 'suppliers';

  return (
    <Screen section="settings" back>
      <Group title={t('settings.account')}>
        <Card rows>
          <Row
            icon="person-outline"
            title={t('settings.profile')}
            subtitle={user.name}
            onPress={() => setDialog('profile')}
          />
          <Row icon="at-outline" title={t('settings.identifier')} subtitle={user.identifier} />
          <Row icon="lock-closed-outline" title={t('settings.password.title')} onPress={() => setDialog('password')} />
          <LanguageChoice variant="row" />
        </Card>
      </Group>
      <Group title={t('settings.business')}>
        <Card rows>
          <Row
            icon="briefcase-outline"
            title={t('settings.details')}
            subtitle={organization.name}
            onPress={isAdmin ? () => router.push('/business') : undefined}
          />
          <Row
            icon={sections[partners].icon}
            title={t(`settings.linked.${partners}`)}
            onPress={() => router.push(sections[partners].route)}
          />
        </Card>
      </Group>
      <NotificationSwitches />
      <Card rows>
        <SignOutRow />
        <Row danger icon="trash-outline" title={t('settings.deletion.action')} onPress={() => setDialog('deletion')} />
      </Card>
      {dialog === 'deletion' && <DeleteAccountDialog onClose={close} />}
      {dialog === 'profile' && <ProfileDialog name={user.name} onClose={close} />}
      {dialog === 'password' && <PasswordDialog onClose={close} />}
    </Screen>
  );
}
