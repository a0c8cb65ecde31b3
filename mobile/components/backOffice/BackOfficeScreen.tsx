import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { sections } from '@/constants/sections';
import { serverAddress } from '@/services/serverAddress';
import { toast } from '@/utils/toast';

const parts = [
  { name: 'keys', icon: 'key-outline', route: '/api-keys' },
  { name: 'webhooks', icon: 'flash-outline', route: '/webhooks' },
  { name: 'audit', icon: 'time-outline', route: '/audit-trail' },
] as const;

export function BackOfficeScreen(): ReactElement {
  const { t } = useTranslation();
  const address = serverAddress();

  function openReference(): void {
    Linking.openURL(`${address}/docs`).catch(() => toast.error(t('backOffice.referenceFailed')));
  }

  return (
    <Screen section="backOffice" back>
      <Text variant="secondary">{t('backOffice.intro')}</Text>
      <Card rows>
        {parts.map(({ name, icon, route }) => (
          <Row
            key={name}
            icon={icon}
            title={t(`backOffice.${name}.title`)}
            subtitle={t(`backOffice.${name}.hint`)}
            onPress={() => router.push(route)}
          />
        ))}
        <Row
          icon={sections.spreadsheets.icon}
          title={t('sections.spreadsheets')}
          subtitle={t('backOffice.spreadsheetsHint')}
          onPress={() => router.push(sections.spreadsheets.route)}
        />
      </Card>
      <Group title={t('backOffice.engineer')}>
        <Card rows>
          <Row icon="globe-outline" title={t('backOffice.address')} subtitle={address} />
          <Row
            icon="book-outline"
            title={t('backOffice.reference')}
            subtitle={t('backOffice.referenceHint')}
            onPress={openReference}
          />
        </Card>
      </Group>
    </Screen>
  );
}
