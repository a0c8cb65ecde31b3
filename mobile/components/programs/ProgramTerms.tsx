import type { Program } from '@sro/domain/programs/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/hooks/useSession';
import { useSavedCatalogueQuery } from '@/services/api/catalogue';
import { formatNumber } from '@/utils/format';
import { ProgramCard } from './ProgramCard';
import { ProgramProducts } from './ProgramProducts';

/** What both sides read of a program. */
export function ProgramTerms({ program }: { program: Program }): ReactElement {
  const { t } = useTranslation();
  const { title, imageUrl, body, discountPct, targetQty, rewardText, productIds } = program;
  const catalogue = useSavedCatalogueQuery(program.supplierId, { skip: useSession().side !== 'outlet' });
  const rules = [
    body,
    discountPct && t('programs.discountRule', { percent: formatNumber(discountPct) }),
    targetQty && t('programs.targetRule', { target: formatNumber(targetQty) }),
  ].filter(Boolean);

  return (
    <>
      <ProgramCard program={program} />
      {imageUrl ? <Picture url={imageUrl} label={title} style={{ aspectRatio: 16 / 9 }} /> : null}
      {rules.length > 0 && (
        <Card title={t('programs.rules')}>
          <Text>{rules.join('\n\n')}</Text>
        </Card>
      )}
      {rewardText ? (
        <Card title={t('programs.reward')}>
          <Text>{rewardText}</Text>
        </Card>
      ) : null}
      {productIds.length > 0 && (
        <Card title={t('programs.products')}>
          <ProgramProducts ids={productIds} onSale={catalogue.currentData?.products} />
        </Card>
      )}
    </>
  );
}
