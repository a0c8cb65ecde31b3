import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui/Pill';
import type { Offers } from './useOffers';

/** Names a percentage only when the cart will take it off. */
export function PromoBadge({ productId, offers }: { productId: string; offers: Offers }): ReactElement | null {
  const { t } = useTranslation();
  const percent = offers.discountOf(productId).discountPct;
  if (percent !== null) return <Pill tone="success" label={t('catalogue.percentOff', { percent })} />;
  return offers.programsOf(productId).length > 0 ? <Pill tone="warning" label={t('catalogue.promo')} /> : null;
}
