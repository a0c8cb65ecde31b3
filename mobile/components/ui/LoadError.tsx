import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '@/utils/errorText';
import { EmptyState } from './EmptyState';

export function LoadError({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('common.loadFailed')}
      message={errorText(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
