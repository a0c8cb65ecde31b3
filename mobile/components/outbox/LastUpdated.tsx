import { isToday } from 'date-fns/isToday';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';
import { formatDateTime, formatTime } from '@/utils/format';

export function LastUpdated({ at }: { at: number | undefined }): ReactElement | null {
  const { t } = useTranslation();
  if (!at) return null;
  const format = isToday(at) ? formatTime : formatDateTime;
  return <Text variant="caption">{t('outbox.lastUpdated', { time: format(new Date(at).toISOString()) })}</Text>;
}
