import type { Product } from '@sro/domain/products/schemas';
import type { Program } from '@sro/domain/programs/schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useOffers } from './useOffers';

export function ProductPrograms({ product }: { product: Product }): ReactElement | null {
  const { t } = useTranslation();
  const { programsOf, discountOf } = useOffers(product.supplierId);
  const programs = programsOf(product.id);
  if (programs.length === 0) return null;

  function benefit({ id, discountPct: percent, registration, rewardText }: Program): string | null {
    if (percent === null) return rewardText;
    if (id === discountOf(product.id).programId) return t('catalogue.discountApplies', { percent });
    return t(registration?.status === 'approved' ? 'catalogue.discountBeaten' : 'catalogue.discountOnApproval', {
      percent,
    });
  }

  return (
    <Card rows title={t('catalogue.programs')}>
      {programs.map((program) => (
        <Row
          key={program.id}
          icon="gift-outline"
          title={program.title}
          subtitle={benefit(program)}
          onPress={() => router.push(`/program/${program.id}`)}
        />
      ))}
    </Card>
  );
}
