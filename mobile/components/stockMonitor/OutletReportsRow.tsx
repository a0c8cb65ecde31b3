import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { reportContents } from '@/components/stock/reportContents';
import { List } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { sections } from '@/constants/sections';
import { itemsOf } from '@/services/api/pagedList';
import { useStockReportsInfiniteQuery } from '@/services/api/stockReports';
import { formatDateTime } from '@/utils/format';

/** A row that opens every report of one outlet, newest first. */
export function OutletReportsRow({
  outletId,
  onOpen,
}: {
  outletId: string;
  onOpen: (id: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const query = useStockReportsInfiniteQuery({ outletId }, { skip: !open });

  return (
    <>
      <Row icon="time-outline" title={t('monitor.report.all')} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={t('monitor.report.all')} scroll={false} onClose={() => setOpen(false)}>
        <List
          variant="rows"
          query={query}
          items={itemsOf(query.currentData)}
          empty={{ icon: sections.stock.icon, title: t('monitor.noReport') }}
          renderItem={(report) => (
            <Row
              title={formatDateTime(report.countedAt)}
              subtitle={[
                reportContents(report.lineCount, report.photoUrls.length),
                report.photoUrls.length > 0 && t(`stock.verdict.${report.displayStatus}`),
                report.programTitle,
              ]
                .filter(Boolean)
                .join(' · ')}
              onPress={() => {
                setOpen(false);
                onOpen(report.id);
              }}
            />
          )}
        />
      </Sheet>
    </>
  );
}
