import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { isNetworkError } from '@/services/api/ApiError';
import { formatDateTime } from '@/utils/format';

/** Says how old a query's data is, once it could not be refreshed. */
export function SavedAt({ query }: { query?: { error?: unknown; fulfilledTimeStamp?: number } }): ReactElement | null {
  const { t } = useTranslation();
  if (!query?.fulfilledTimeStamp || !isNetworkError(query.error)) return null;
  return (
    <Text variant="caption" align="center" style={{ paddingTop: spacing.sm }}>
      {t('outbox.lastUpdated', { time: formatDateTime(new Date(query.fulfilledTimeStamp).toISOString()) })}
    </Text>
  );
}
