import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useProductQuery } from '@/services/api/products';
import { ProductEditor } from './ProductEditor';

export function ProductEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const query = useProductQuery(id ?? '', { skip: !id });
  if (!id || query.currentData) return <ProductEditor key={id} product={query.currentData} />;
  return (
    <Screen section="products" title={t('products.edit')} back>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
