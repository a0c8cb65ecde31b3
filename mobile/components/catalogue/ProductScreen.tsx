import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddToCart } from '@/components/cart/AddToCart';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useSession } from '@/hooks/useSession';
import { useSavedCatalogueQuery } from '@/services/api/catalogue';
import { useProductQuery } from '@/services/api/products';
import { ProductDetail } from './ProductDetail';

export function ProductScreen(): ReactElement {
  const { t } = useTranslation();
  const { id, supplierId } = useLocalSearchParams<{ id: string; supplierId?: string }>();
  const { side } = useSession();
  const catalogue = useSavedCatalogueQuery(supplierId ?? '', { skip: !supplierId });
  const saved = catalogue.currentData?.products.find((one) => one.id === id);
  const query = useProductQuery(id, { skip: saved !== undefined });
  const product = saved ?? query.currentData;

  return (
    <Screen
      section="catalogue"
      title={t('products.product')}
      back
      onRefresh={saved ? catalogue.refetch : query.refetch}
      footer={side === 'outlet' && product && !product.archived && <AddToCart key={product.id} product={product} />}
    >
      <QueryState query={{ ...query, currentData: product }}>
        {(loaded) => <ProductDetail product={loaded} />}
      </QueryState>
    </Screen>
  );
}
