import type { FlashListRef } from '@shopify/flash-list';
import type { Link } from '@sro/domain/links/schemas';
import { findProducts } from '@sro/domain/products/savedCatalogue';
import type { Product } from '@sro/domain/products/schemas';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CART_PILL_CLEARANCE } from '@/components/cart/CartPill';
import { ProductCount } from '@/components/products/ProductCount';
import { useProductFilters } from '@/components/products/useProductFilters';
import { List } from '@/components/ui/List';
import { spacing } from '@/constants/theme';
import { useSavedCatalogueQuery } from '@/services/api/catalogue';
import { CatalogueRow } from './CatalogueRow';
import { useOffers } from './useOffers';

/** Holds the search itself, so that a keystroke draws neither the header nor the cart again. */
export function CatalogueList({ link: { supplierId, supplier } }: { link: Link }): ReactElement {
  const { t } = useTranslation();
  const { filters, toolbar, listProps } = useProductFilters(supplierId);
  const query = useSavedCatalogueQuery(supplierId);
  const offers = useOffers(supplierId);
  const saved = query.currentData?.products;
  const { q, categoryId } = filters;
  const products = useMemo(() => findProducts(saved ?? [], { q, categoryId }), [saved, q, categoryId]);

  const list = useRef<FlashListRef<Product>>(null);
  useEffect(() => list.current?.scrollToTop(), [q, categoryId]);

  return (
    <>
      <View style={styles.toolbar}>{toolbar}</View>
      <List
        {...listProps}
        ref={list}
        variant="rows"
        items={products}
        // A saved catalogue answers for itself, however its refresh is going.
        query={saved ? { ...query, isFetching: false } : query}
        dated
        caption={products.length > 0 && <ProductCount count={products.length} />}
        empty={{
          icon: 'cube-outline',
          title: t('catalogue.empty'),
          message: t('catalogue.emptyHint', { name: supplier.name }),
        }}
        renderItem={(product) => <CatalogueRow product={product} offers={offers} />}
        bottomInset={CART_PILL_CLEARANCE}
      />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, gap: spacing.sm },
});
