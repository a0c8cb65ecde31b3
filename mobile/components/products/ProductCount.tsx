import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';

export function ProductCount({ count, hasMore }: { count: number; hasMore?: boolean }): ReactElement {
  const { t } = useTranslation();
  return <Text variant="secondary">{t(hasMore ? 'products.countSoFar' : 'products.count', { count })}</Text>;
}
