import {
  analyticsSorts,
  type AnalyticsFilter,
  type AnalyticsRow,
  type AnalyticsSort,
} from '@sro/domain/analytics/schemas';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WorkingSheet } from '@/components/coverage/WorkingSheet';
import { layouts } from '@/components/ui/layouts';
import { List } from '@/components/ui/List';
import { SortControl, type Sorting } from '@/components/ui/SortControl';
import { Text } from '@/components/ui/Text';
import { sections } from '@/constants/sections';
import { useIsWide } from '@/hooks/useIsWide';
import { useAnalyticsInfiniteQuery } from '@/services/api/analytics';
import { itemsOf } from '@/services/api/pagedList';
import { OutletFigures, OutletHeadings } from './OutletFigures';
import { RangeChoice } from './RangeChoice';
import { TurnoverCard } from './TurnoverCard';
import type { DateRange } from './useDateRange';

interface Props {
  request: AnalyticsFilter;
  range: DateRange;
  onSort: (sorting: Sorting<AnalyticsSort>) => void;
}

export function AnalyticsList({ request, range, onSort }: Props): ReactElement {
  const { t } = useTranslation();
  const wide = useIsWide();
  const query = useAnalyticsInfiniteQuery(request);
  const [explained, setExplained] = useState<AnalyticsRow>();
  // The last answer stays while it is being sorted, which keeps the place on the page. It never stands in for other figures.
  const subject = JSON.stringify([request.productId, request.outletId, request.from, request.to]);
  const [answered, setAnswered] = useState<string>();
  if (query.currentData && answered !== subject) setAnswered(subject);
  const data = query.isFetching && answered === subject ? query.data : query.currentData;
  const analytics = data?.pages[0];

  return (
    <>
      <List
        variant={wide ? 'rows' : 'cards'}
        query={query}
        items={itemsOf(data)}
        keyOf={(row) => row.outletId}
        filtered={request.outletId !== undefined}
        onClearFilters={() => router.setParams({ outletId: undefined })}
        empty={{
          icon: sections.outlets.icon,
          title: t('analytics.empty'),
          message: t('analytics.emptyHint'),
          action: { label: t('monitor.toOutlets'), onPress: () => router.push(sections.outlets.route) },
        }}
        header={
          <>
            <RangeChoice range={range} />
            {analytics && analytics.totals.outlets > 0 && (
              <>
                <TurnoverCard analytics={analytics} />
                {wide ? (
                  <OutletHeadings value={request} onChange={onSort} />
                ) : (
                  <View style={layouts.line}>
                    <Text variant="secondary">{t('analytics.outlets', { count: analytics.totals.outlets })}</Text>
                    <SortControl
                      options={analyticsSorts.map((value) => ({ value, label: t(`analytics.columns.${value}`) }))}
                      value={request}
                      onChange={onSort}
                    />
                  </View>
                )}
              </>
            )}
          </>
        }
        renderItem={(row) => (
          <OutletFigures row={row} lowCoverDays={analytics?.lowCoverDays ?? 0} onWorking={() => setExplained(row)} />
        )}
      />
      {explained && (
        <WorkingSheet
          title={explained.outletName}
          of={{ outletId: explained.outletId, productId: request.productId, to: request.to }}
          onClose={() => setExplained(undefined)}
        />
      )}
    </>
  );
}
