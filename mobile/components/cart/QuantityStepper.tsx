import { limits } from '@sro/domain/limits';
import type { Product } from '@sro/domain/products/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Stepper } from '@/components/ui/Stepper';

interface Props {
  product: Pick<Product, 'name' | 'orderMultiple'>;
  value: number;
  onChange: (qty: number) => void;
  /** Stops at one multiple, where zero has a control of its own or means nothing. */
  keepOne?: boolean;
  disabled?: boolean;
}

export function QuantityStepper({ product: { name, orderMultiple }, keepOne, ...stepper }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Stepper
      {...stepper}
      label={t('cart.quantityOf', { name })}
      min={keepOne ? orderMultiple : 0}
      max={limits.orderQty}
      step={orderMultiple}
    />
  );
}
