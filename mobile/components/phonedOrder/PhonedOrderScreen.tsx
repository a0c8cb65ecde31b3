import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { OutletStep } from './OutletStep';
import { ProductsStep } from './ProductsStep';
import { ReviewStep } from './ReviewStep';
import { usePhonedOrder } from './usePhonedOrder';

export function PhonedOrderScreen(): ReactElement {
  const [step, setStep] = useState<'outlet' | 'products' | 'review'>('outlet');
  const order = usePhonedOrder();

  return (
    <>
      {step === 'outlet' && (
        <OutletStep
          onChoose={(outlet) => {
            if (outlet.id !== order.draft.outlet?.id) order.change({ outlet });
            setStep('products');
          }}
        />
      )}
      {step === 'products' && (
        <ProductsStep order={order} onBack={() => setStep('outlet')} onReview={() => setStep('review')} />
      )}
      {step === 'review' && <ReviewStep order={order} onBack={() => setStep('products')} />}
      {order.placed ? (
        <Redirect href={`/order/${order.placed.id}`} />
      ) : (
        <DiscardGuard when={order.draft.lines.length > 0} />
      )}
    </>
  );
}
