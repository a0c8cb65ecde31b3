import type { OrderSummary } from '@sro/domain/orders/schemas';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useAction } from '@/hooks/useAction';
import { useSavedCatalogueQuery } from '@/services/api/catalogue';
import { useOrderQuery } from '@/services/api/orders';
import { repeatLines } from './repeatLines';
import { useFillCart } from './useFillCart';

interface Props extends Pick<ComponentProps<typeof Button>, 'variant' | 'style'> {
  order: OrderSummary;
}

/** Fills the cart with a past order at today's prices, for the buyer to check and place. */
export function OrderAgainButton({ order: { id, supplierId, supplierName }, ...look }: Props): ReactElement {
  const { t } = useTranslation();
  const past = useOrderQuery(id);
  const catalogue = useSavedCatalogueQuery(supplierId);
  const fillCart = useFillCart(supplierId);

  const { run, busy } = useAction<void, void>(async () => {
    const { lines } = past.currentData ?? (await past.refetch().unwrap());
    const { products } = catalogue.currentData ?? (await catalogue.refetch().unwrap());
    fillCart(repeatLines(lines, products));
  });

  return (
    <Button
      {...look}
      icon="repeat"
      label={t('reorder.again')}
      accessibilityLabel={t('reorder.againFrom', { name: supplierName })}
      busy={busy}
      onPress={() => void run()}
    />
  );
}
