import type { StockStatus } from '@sro/domain/stock/statusSchemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFillCart } from '@/components/reorder/useFillCart';
import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useStockCoverQuery } from '@/services/api/stockReports';
import { cartLineOf } from '@/store/carts';
import { openReportForm } from './openReportForm';
import { QueuedReportCard } from './QueuedReportCard';
import { SuggestionCard } from './SuggestionCard';
import { useQueuedReports } from './useQueuedReports';
import { WithStockStatus } from './WithStockStatus';

export function SuggestedOrderScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <WithStockStatus title={t('stock.cover.title')}>{(status) => <Suggestions status={status} />}</WithStockStatus>
  );
}

function Suggestions({ status: { supplierId, supplierName } }: { status: StockStatus }): ReactElement {
  const { t } = useTranslation();
  const query = useStockCoverQuery({ supplierId }, { refetchOnMountOrArgChange: true });
  const queued = useQueuedReports().filter(({ body }) => body.supplierId === supplierId && body.lines.length > 0);
  const fillCart = useFillCart(supplierId);
  const cover = query.currentData;
  const lines = (cover?.items ?? []).flatMap(({ product, suggestion }) =>
    suggestion?.qty ? [cartLineOf(product, suggestion.qty)] : [],
  );
  const frame = { section: 'stock', title: t('stock.cover.title'), subtitle: supplierName, back: true } as const;

  // Figures from before the count would suggest the wrong order.
  if (queued.length > 0) {
    return (
      <Screen {...frame}>
        <Notice message={t('stock.cover.pending')} />
        {queued.map((item) => (
          <QueuedReportCard key={item.id} item={item} />
        ))}
      </Screen>
    );
  }

  return (
    <Screen
      {...frame}
      scroll={false}
      footer={
        lines.length > 0 && (
          <Button
            icon="cart-outline"
            label={t('stock.cover.addToCart', { products: t('stock.products', { count: lines.length }) })}
            busy={query.isFetching}
            onPress={() => fillCart(lines)}
          />
        )
      }
    >
      <List
        items={cover?.items ?? []}
        keyOf={({ product }) => product.id}
        query={query}
        header={
          cover?.items[0] && <Text variant="secondary">{t('stock.cover.intro', { count: cover.coverDays })}</Text>
        }
        empty={{
          icon: 'clipboard-outline',
          title: t('stock.cover.empty'),
          message: t('stock.firstCountHint'),
          action: { label: t('stock.startCount'), onPress: () => openReportForm({ supplierId, form: 'count' }) },
        }}
        renderItem={(line) => <SuggestionCard line={line} />}
      />
    </Screen>
  );
}
