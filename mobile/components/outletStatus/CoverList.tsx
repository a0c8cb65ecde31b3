import type { Product } from '@sro/domain/products/schemas';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CoverageFigure } from '@/components/coverage/CoverageFigure';
import { WorkingSheet } from '@/components/coverage/WorkingSheet';
import { Group } from '@/components/ui/Group';
import { List } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import { sections } from '@/constants/sections';
import { useStockCoverQuery } from '@/services/api/stockReports';
import { formatDate } from '@/utils/format';

/** One outlet's cover by product, the least covered first, under whatever `header` holds. */
export function CoverList({ outletId, header }: { outletId: string; header: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const query = useStockCoverQuery({ outletId });
  const { items = [], lowCoverDays = 0 } = query.currentData ?? {};
  const [explained, setExplained] = useState<Product>();
  return (
    <>
      <List
        variant="rows"
        query={query}
        items={items}
        keyOf={({ product }) => product.id}
        empty={{
          icon: sections.stock.icon,
          title: t('monitor.status.noCover'),
          message: t('monitor.status.noCoverHint'),
        }}
        header={
          <>
            {header}
            <Group title={t('monitor.status.cover')}>{null}</Group>
          </>
        }
        renderItem={(line) => (
          <Row
            title={line.product.name}
            subtitle={
              line.latestCount &&
              t('monitor.status.onHand', { qty: line.latestCount.qty, date: formatDate(line.latestCount.countedOn) })
            }
            right={
              <CoverageFigure
                coverage={line}
                lowCoverDays={lowCoverDays}
                name={line.product.name}
                onPress={() => setExplained(line.product)}
              />
            }
          />
        )}
      />
      {explained && (
        <WorkingSheet
          title={explained.name}
          of={{ outletId, productId: explained.id }}
          onClose={() => setExplained(undefined)}
        />
      )}
    </>
  );
}
