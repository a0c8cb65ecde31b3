import type { FlashListRef } from '@shopify/flash-list';
import type { Product } from '@sro/domain/products/schemas';
import type { StockStatus } from '@sro/domain/stock/statusSchemas';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProductFilters } from '@/components/products/useProductFilters';
import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { CountFooter } from './CountFooter';
import { CountRow } from './CountRow';
import { DraftAge } from './DraftAge';
import { RestartCount } from './RestartCount';
import { useSheetProducts } from './useSheetProducts';
import { WithStockStatus } from './WithStockStatus';

export function CountScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <WithStockStatus title={t('stock.countTitle')}>
      {(status) => <CountSheet key={status.supplierId} status={status} />}
    </WithStockStatus>
  );
}

function CountSheet({ status }: { status: StockStatus }): ReactElement {
  const { t } = useTranslation();
  const { supplierId, supplierName } = status;
  const { filters, toolbar, listProps } = useProductFilters(supplierId);
  const { listed, all, found, lastCounts, query } = useSheetProducts(supplierId, filters);
  const [showsAll, setShowsAll] = useState(false);
  const products = listProps.filtered || showsAll ? found : listed;

  const list = useRef<FlashListRef<Product>>(null);
  const [wantedId, setWantedId] = useState<string>();
  const wantedIndex = wantedId ? products.findIndex(({ id }) => id === wantedId) : -1;
  // The row may be too far down to have been drawn yet.
  useEffect(() => {
    if (wantedIndex >= 0) void list.current?.scrollToIndex({ index: wantedIndex, viewPosition: 0.3 });
  }, [wantedIndex]);
  // A scan leads straight to its product's field.
  const scannedId = products.length === 1 && products[0]?.barcode === filters.q ? products[0].id : undefined;

  function show(productId: string): void {
    listProps.onClearFilters();
    setWantedId(productId);
  }

  // Rows are memoised, so their handlers stay the same. After a search's last row, the whole sheet comes back.
  const endSearch = useRef<() => void>(undefined);
  useEffect(() => {
    endSearch.current = filters.q ? listProps.onClearFilters : undefined;
  });
  const moveOn = useCallback((nextId?: string) => (nextId ? setWantedId(nextId) : endSearch.current?.()), []);
  const stopWanting = useCallback(() => setWantedId(undefined), []);

  return (
    <Screen
      section="stock"
      title={t('stock.countTitle')}
      subtitle={supplierName}
      back
      moreActions={<RestartCount supplierId={supplierId} />}
      scroll={false}
      toolbar={toolbar}
      footerYields
      footer={<CountFooter status={status} onShow={show} />}
    >
      <List
        {...listProps}
        ref={list}
        items={products}
        query={query}
        header={
          <>
            <DraftAge supplierId={supplierId} />
            {products.length > 0 && <Text variant="secondary">{t('stock.sheet.hint')}</Text>}
          </>
        }
        footer={
          !listProps.filtered &&
          products.length < all.length && (
            <Button variant="outlined" label={t('stock.sheet.showAll')} onPress={() => setShowsAll(true)} />
          )
        }
        empty={{ icon: 'cube-outline', title: t('stock.sheet.empty'), message: t('stock.sheet.emptyHint') }}
        renderItem={(product, index) => (
          <CountRow
            product={product}
            lastCount={lastCounts.get(product.id)}
            isWanted={product.id === wantedId || product.id === scannedId}
            nextId={products[index + 1]?.id}
            onFocus={stopWanting}
            onNext={moveOn}
          />
        )}
      />
    </Screen>
  );
}
