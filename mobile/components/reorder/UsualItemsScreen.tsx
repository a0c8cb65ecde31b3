import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAllLinksQuery } from '@/services/api/links';
import { useUsualItemsQuery } from '@/services/api/usualItems';
import { cartLineOf, selectCart } from '@/store/carts';
import { useAppSelector } from '@/store/hooks';
import { showCart } from './showCart';
import { useFillCart } from './useFillCart';
import { UsualItemRow } from './UsualItemRow';

export function UsualItemsScreen(): ReactElement {
  const { t } = useTranslation();
  const { supplierId } = useLocalSearchParams<{ supplierId: string }>();
  const link = useAllLinksQuery({ status: 'active' }).data?.find((candidate) => candidate.supplierId === supplierId);
  const query = useUsualItemsQuery(supplierId);
  const items = query.currentData?.items ?? [];
  const { lines } = useAppSelector((state) => selectCart(state, supplierId));
  const fillCart = useFillCart(supplierId);

  function addTheRest(): void {
    const inCart = new Set(lines.map((line) => line.productId));
    const rest = items.filter(({ product }) => !inCart.has(product.id));
    fillCart([...lines, ...rest.map(({ product, qty }) => cartLineOf(product, qty))]);
  }

  return (
    <Screen
      section="catalogue"
      title={t('reorder.usual')}
      subtitle={link?.supplier.name}
      back
      scroll={false}
      footer={
        lines.length > 0 && (
          <Button
            icon="cart-outline"
            label={t('reorder.openCart', { count: lines.length })}
            onPress={() => showCart(supplierId)}
          />
        )
      }
    >
      <List
        variant="rows"
        items={items}
        keyOf={({ product }) => product.id}
        query={query}
        header={
          items.length > 0 && (
            <>
              <Text variant="secondary">{t('reorder.usualHint')}</Text>
              <Button variant="outlined" label={t('reorder.addAll')} onPress={addTheRest} />
            </>
          )
        }
        empty={{
          icon: 'star-outline',
          title: t('reorder.noUsual'),
          message: t('reorder.noUsualHint'),
          action: {
            label: t('cart.browse'),
            onPress: () => router.dismissTo({ pathname: '/catalogue', params: { supplierId } }),
          },
        }}
        renderItem={({ product, qty }) => <UsualItemRow product={product} usualQty={qty} />}
      />
    </Screen>
  );
}
