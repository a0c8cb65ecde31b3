import type { StockStatus } from '@sro/domain/stock/statusSchemas';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useStockStatusQuery } from '@/services/api/stockReports';

interface Props {
  title: string;
  children: (status: StockStatus) => ReactElement;
}

/** Draws a screen for the supplier that the address names, once it is known to be linked. */
export function WithStockStatus({ title, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { supplierId } = useLocalSearchParams<{ supplierId?: string }>();
  const query = useStockStatusQuery();
  const status = query.data?.items.find((candidate) => candidate.supplierId === supplierId);
  if (status) return children(status);

  const action = { label: t('sections.stock'), onPress: () => router.dismissTo('/stock') };
  return (
    <Screen section="stock" title={title} back>
      <QueryState query={query}>
        {() => <EmptyState icon="business-outline" title={t('errors.link-inactive')} action={action} />}
      </QueryState>
    </Screen>
  );
}
