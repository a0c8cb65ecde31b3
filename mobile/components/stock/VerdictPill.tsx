import type { DisplayStatus } from '@sro/domain/stock/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui/Pill';

const tones = { unreviewed: 'neutral', compliant: 'success', non_compliant: 'danger' } as const;

export function VerdictPill({ status }: { status: DisplayStatus }): ReactElement {
  const { t } = useTranslation();
  return <Pill tone={tones[status]} label={t(`stock.verdict.${status}`)} />;
}
