import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen section="home" title={t('home.notFound.title')}>
      <EmptyState
        icon="compass-outline"
        title={t('home.notFound.message')}
        action={{ label: t('home.notFound.action'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
