import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddToCart } from '@/components/cart/AddToCart';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useSession } from '@/hooks/useSession';
import { useProductQuery } from '@/services/api/products';
import { ProductDetail } from './ProductDetail';

export function ProductScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { side } = useSession();
  const query = useProductQuery(id);
  const product = query.currentData;

  return (
    <Screen
      section="catalogue"
      title={t('products.product')}
      back
      onRefresh={query.refetch}
      footer={side === 'outlet' && product && !product.archived && <AddToCart key={product.id} product={product} />}
    >
      <QueryState query={query}>{(loaded) => <ProductDetail product={loaded} />}</QueryState>
    </Screen>
  );
}
