import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { spreadsheetsAction } from '@/components/imports/spreadsheetsAction';
import { HeaderPill } from '@/components/ui/HeaderPill';
import { List } from '@/components/ui/List';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { itemsOf } from '@/services/api/pagedList';
import { useProductsInfiniteQuery } from '@/services/api/products';
import { formatMoney } from '@/utils/format';
import { ProductCount } from './ProductCount';
import { Thumbnail } from './Thumbnail';
import { useProductFilters } from './useProductFilters';

export function ProductsScreen(): ReactElement {
  const { t } = useTranslation();
  const [archived, setArchived] = useState(false);
  const [choosing, setChoosing] = useState(false);
  const { filters, toolbar, listProps } = useProductFilters();
  const query = useProductsInfiniteQuery({ ...filters, archived });
  const products = itemsOf(query.currentData);
  const create = { label: t('products.new'), onPress: () => router.push('/product-editor') };

  return (
    <Screen
      section="products"
      scroll={false}
      toolbar={toolbar}
      actions={[
        spreadsheetsAction('products'),
        { icon: 'pricetags-outline', label: t('sections.categories'), onPress: () => router.push('/categories') },
        { icon: 'add', ...create },
      ]}
      headerContent={
        <HeaderPill
          icon={archived ? 'archive-outline' : 'storefront-outline'}
          label={t(archived ? 'products.archived' : 'products.onSale')}
          onPress={() => setChoosing(true)}
        />
      }
    >
      <List
        {...listProps}
        variant="rows"
        items={products}
        query={query}
        header={products.length > 0 && <ProductCount count={products.length} hasMore={query.hasNextPage} />}
        empty={
          archived
            ? { icon: 'archive-outline', title: t('products.noneArchived'), message: t('products.noneArchivedHint') }
            : { icon: 'cube-outline', title: t('products.empty'), message: t('products.emptyHint'), action: create }
        }
        renderItem={({ id, name, sku, unit, price, currency, imageUrls }) => (
          <Row
            title={name}
            subtitle={`${t('products.pricePer', { price: formatMoney(price, currency), unit })} · ${sku}`}
            left={<Thumbnail url={imageUrls[0]} />}
            onPress={() => router.push({ pathname: '/product-editor', params: { id } })}
          />
        )}
      />
      <OptionSheet
        visible={choosing}
        title={t('products.show')}
        options={[
          { value: false, label: t('products.onSale') },
          { value: true, label: t('products.archived') },
        ]}
        value={archived}
        onChange={setArchived}
        onClose={() => setChoosing(false)}
      />
    </Screen>
  );
}
