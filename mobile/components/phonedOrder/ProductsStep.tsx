import type { Product } from '@sro/domain/products/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QuantityRow } from '@/components/cart/QuantityRow';
import { QuantityStepper } from '@/components/cart/QuantityStepper';
import { useOfferedPrograms } from '@/components/catalogue/useOffers';
import { useProductFilters } from '@/components/products/useProductFilters';
import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useSession } from '@/hooks/useSession';
import { itemsOf } from '@/services/api/pagedList';
import { useProductsInfiniteQuery } from '@/services/api/products';
import { cartLineOf } from '@/store/carts';
import { formatMoney } from '@/utils/format';
import type { PhonedOrder } from './usePhonedOrder';

interface Props {
  order: PhonedOrder;
  onBack: () => void;
  onReview: () => void;
}

export function ProductsStep({ order: { draft, currency, priced, setLine }, onBack, onReview }: Props): ReactElement {
  const { t } = useTranslation();
  const { filters, toolbar, listProps } = useProductFilters(undefined, true);
  const query = useProductsInfiniteQuery({ ...filters, archived: false });
  const programs = useOfferedPrograms(useSession().organization?.id ?? '', draft.outlet?.id);
  const quantities = new Map(draft.lines.map((line) => [line.productId, line.qty]));
  const count = draft.lines.length;

  function row(product: Product): ReactElement {
    return (
      <QuantityRow product={product} detail={product.sku}>
        <QuantityStepper
          key={product.id}
          product={product}
          value={quantities.get(product.id) ?? 0}
          onChange={(qty) => setLine(cartLineOf(product, qty))}
        />
      </QuantityRow>
    );
  }

  return (
    <Screen
      section="orders"
      title={t('phonedOrder.title')}
      subtitle={draft.outlet?.name}
      back={onBack}
      scroll={false}
      toolbar={toolbar}
      footer={
        count > 0 && (
          // A total without the outlet's discounts would be read out over the phone.
          <QueryState query={programs} showsAge={false}>
            {() => (
              <Button
                label={t('phonedOrder.review', { count, total: formatMoney(priced.total, currency) })}
                onPress={onReview}
              />
            )}
          </QueryState>
        )
      }
    >
      <List
        {...listProps}
        variant="rows"
        items={itemsOf(query.currentData)}
        query={query}
        empty={{ icon: 'cube-outline', title: t('phonedOrder.noProducts'), message: t('phonedOrder.noProductsHint') }}
        renderItem={row}
      />
    </Screen>
  );
}
