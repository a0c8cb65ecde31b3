import type { Link } from '@sro/domain/links/schemas';
import { router } from 'expo-router';
import { findProducts } from '@sro/domain/products/savedCatalogue';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CART_PILL_CLEARANCE, CartPill } from '@/components/cart/CartPill';
import { ProductCount } from '@/components/products/ProductCount';
import { useProductFilters } from '@/components/products/useProductFilters';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { useSavedCatalogueQuery } from '@/services/api/catalogue';
import { CatalogueRow } from './CatalogueRow';
import { SupplierPicker } from './SupplierPicker';
import { useOffers } from './useOffers';

export function SupplierCatalogue({ link, links }: { link: Link; links: Link[] }): ReactElement {
  const { t } = useTranslation();
  const { supplierId, supplier } = link;
  const { filters, toolbar, listProps } = useProductFilters(supplierId);
  const query = useSavedCatalogueQuery(supplierId);
  const offers = useOffers(supplierId);
  const saved = query.currentData?.products;
  const { q, categoryId } = filters;
  const products = useMemo(() => findProducts(saved ?? [], { q, categoryId }), [saved, q, categoryId]);

  return (
    <Screen
      section="catalogue"
      actions={[
        {
          icon: 'star-outline',
          label: t('reorder.usual'),
          onPress: () => router.push({ pathname: '/usual-items', params: { supplierId } }),
        },
      ]}
      scroll={false}
      toolbar={toolbar}
      headerContent={<SupplierPicker link={link} links={links} />}
    >
      <List
        {...listProps}
        variant="rows"
        items={products}
        // A saved catalogue answers for itself, however its refresh is going.
        query={saved ? { ...query, isFetching: false } : query}
        header={products.length > 0 && <ProductCount count={products.length} />}
        empty={{
          icon: 'cube-outline',
          title: t('catalogue.empty'),
          message: t('catalogue.emptyHint', { name: supplier.name }),
        }}
        renderItem={(product) => <CatalogueRow product={product} offers={offers} />}
        bottomInset={CART_PILL_CLEARANCE}
      />
      <CartPill link={link} />
    </Screen>
  );
}
