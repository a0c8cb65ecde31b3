import { skipToken } from '@reduxjs/toolkit/query';
import type { AnalyticsSort } from '@sro/domain/analytics/schemas';
import { id } from '@sro/domain/fields';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PartyFilter } from '@/components/orders/PartyFilter';
import { EmptyState } from '@/components/ui/EmptyState';
import { ExportButton } from '@/components/ui/ExportButton';
import { layouts } from '@/components/ui/layouts';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import type { Sorting } from '@/components/ui/SortControl';
import { sections } from '@/constants/sections';
import { useIsWide } from '@/hooks/useIsWide';
import { itemsOf } from '@/services/api/pagedList';
import { useProductQuery, useProductsInfiniteQuery } from '@/services/api/products';
import { AnalyticsList } from './AnalyticsList';
import { ProductPill } from './ProductPill';
import { useDateRange } from './useDateRange';

export function AnalyticsScreen(): ReactElement {
  const { t } = useTranslation();
  const wide = useIsWide();
  const params = useLocalSearchParams<{ productId?: string; outletId?: string }>();
  const range = useDateRange();
  const [{ sort, direction }, setSorting] = useState<Sorting<AnalyticsSort>>({ sort: 'outletName', direction: 'asc' });
  const products = useProductsInfiniteQuery({ q: '', archived: false });
  const productId = id.safeParse(params.productId).data ?? itemsOf(products.data)[0]?.id;
  const product = useProductQuery(productId ?? skipToken).currentData;
  const outletId = id.safeParse(params.outletId).data;
  const request = productId ? { productId, outletId, from: range.from, to: range.to, sort, direction } : undefined;

  return (
    <Screen
      section="analytics"
      back
      wide={wide}
      scroll={false}
      moreActions={
        request && (
          <ExportButton
            title={t('analytics.export')}
            hint={t('analytics.exportHint')}
            name="analytics"
            url="/exports/analytics"
            params={request}
          />
        )
      }
      headerContent={
        request && (
          <View style={layouts.wrap}>
            <ProductPill product={product} onChange={(chosen) => router.setParams({ productId: chosen })} />
            <PartyFilter value={outletId} onChange={(chosen) => router.setParams({ outletId: chosen })} />
          </View>
        )
      }
    >
      {request ? (
        <AnalyticsList request={request} range={range} onSort={setSorting} />
      ) : (
        <QueryState query={products}>
          {() => (
            <EmptyState
              icon={sections.analytics.icon}
              title={t('analytics.noProducts')}
              message={t('analytics.noProductsHint')}
              action={{ label: t('analytics.toProducts'), onPress: () => router.navigate(sections.products.route) }}
            />
          )}
        </QueryState>
      )}
    </Screen>
  );
}
