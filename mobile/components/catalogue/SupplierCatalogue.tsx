import type { Link } from '@sro/domain/links/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CART_PILL_CLEARANCE, CartPill } from '@/components/cart/CartPill';
import { ProductCount } from '@/components/products/ProductCount';
import { useProductFilters } from '@/components/products/useProductFilters';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { useCatalogueInfiniteQuery } from '@/services/api/catalogue';
import { itemsOf } from '@/services/api/pagedList';
import { CatalogueRow } from './CatalogueRow';
import { SupplierPicker } from './SupplierPicker';
import { useOffers } from './useOffers';

export function SupplierCatalogue({ link, links }: { link: Link; links: Link[] }): ReactElement {
  const { t } = useTranslation();
  const { supplierId, supplier } = link;
  const { filters, toolbar, listProps } = useProductFilters(supplierId);
  const query = useCatalogueInfiniteQuery({ ...filters, supplierId });
  const offers = useOffers(supplierId);
  const products = itemsOf(query.currentData);

  return (
    <Screen
      section="catalogue"
      scroll={false}
      toolbar={toolbar}
      headerContent={<SupplierPicker link={link} links={links} />}
    >
      <List
        {...listProps}
        variant="rows"
        items={products}
        query={query}
        header={products.length > 0 && <ProductCount count={products.length} hasMore={query.hasNextPage} />}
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
