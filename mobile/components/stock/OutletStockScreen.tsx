import type { FlashListRef } from '@shopify/flash-list';
import type { StockReportSummary } from '@sro/domain/stock/schemas';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '@/components/ui/Chips';
import { Group } from '@/components/ui/Group';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { itemsOf } from '@/services/api/pagedList';
import { useStockReportsInfiniteQuery, useStockStatusQuery } from '@/services/api/stockReports';
import { PastReportRow } from './PastReportRow';
import { QueuedReportCard } from './QueuedReportCard';
import { SupplierStockCard } from './SupplierStockCard';
import { useQueuedReports } from './useQueuedReports';

export function OutletStockScreen(): ReactElement {
  const { t } = useTranslation();
  const [chosenId, setChosenId] = useState<string>();
  const statusQuery = useStockStatusQuery();
  const statuses = statusQuery.data?.items ?? [];
  const supplierId = statuses.find((status) => status.supplierId === chosenId)?.supplierId;
  const reportsQuery = useStockReportsInfiniteQuery({ supplierId });
  const reports = itemsOf(reportsQuery.currentData);
  const queued = useQueuedReports();
  const refetch = (): unknown => Promise.all([statusQuery.refetch(), reportsQuery.refetch()]);
  const suppliers = statuses.map((status) => ({ value: status.supplierId, label: status.supplierName }));

  // A report that has just been queued shows at the top, with its upload's progress.
  const list = useRef<FlashListRef<StockReportSummary>>(null);
  const newestId = queued.at(-1)?.id;
  useFocusEffect(
    useCallback(() => {
      if (newestId) list.current?.scrollToOffset({ offset: 0 });
    }, [newestId]),
  );

  const header = (
    <>
      {queued.map((item) => (
        <QueuedReportCard key={item.id} item={item} />
      ))}
      {statuses.map((status) => (
        <SupplierStockCard key={status.supplierId} status={status} />
      ))}
      {statuses.length + reports.length > 0 && (
        <Group title={t('stock.pastReports')}>
          {suppliers.length > 1 && (
            <Chips
              label={t('stock.supplier')}
              options={[{ value: undefined, label: t('common.all') }, ...suppliers]}
              value={supplierId}
              onChange={setChosenId}
            />
          )}
        </Group>
      )}
    </>
  );

  return (
    <Screen section="stock" scroll={false}>
      <List
        ref={list}
        variant="rows"
        items={reports}
        query={{ ...(statusQuery.data ? reportsQuery : statusQuery), refetch }}
        header={header}
        empty={
          statuses.length > 0
            ? { icon: 'clipboard-outline', title: t('stock.noReports'), message: t('stock.noReportsHint') }
            : {
                icon: 'business-outline',
                title: t('stock.noSuppliers'),
                message: t('stock.noSuppliersHint'),
                action: { label: t('catalogue.linkSupplier'), onPress: () => router.push('/suppliers?add=1') },
              }
        }
        renderItem={(report) => <PastReportRow report={report} />}
      />
    </Screen>
  );
}
