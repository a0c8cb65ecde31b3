import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useAllLinksQuery } from '@/services/api/links';
import { cartActions } from '@/store/carts';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { SupplierCatalogue } from './SupplierCatalogue';

export function CatalogueScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { supplierId: askedId } = useLocalSearchParams<{ supplierId?: string }>();
  const lastId = useAppSelector((state) => state.carts.supplierId);
  const query = useAllLinksQuery({ status: 'active' });
  const links = query.data ?? [];
  const link = links.find(({ supplierId }) => supplierId === (askedId ?? lastId)) ?? links[0];

  // The address names the supplier on show, and the store remembers it for an address that names none.
  useEffect(() => {
    if (askedId) dispatch(cartActions.supplierChosen(askedId));
  }, [askedId, dispatch]);

  if (link) return <SupplierCatalogue key={link.supplierId} link={link} links={links} />;
  return (
    <Screen section="catalogue" onRefresh={query.refetch}>
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon="business-outline"
            title={t('catalogue.noSuppliers')}
            message={t('catalogue.noSuppliersHint')}
            action={{ label: t('catalogue.linkSupplier'), onPress: () => router.push('/suppliers?add=1') }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
