import type { StockStatus } from '@sro/domain/stock/statusSchemas';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { colors } from '@/constants/theme';
import { useAppSelector } from '@/store/hooks';
import { countedIn, selectDraft } from '@/store/reportDrafts';
import { openReportForm } from './openReportForm';

type Props = { status: StockStatus } & Pick<ComponentProps<typeof Button>, 'variant' | 'style'>;

export function CountButton({ status: { supplierId, supplierName: name }, ...look }: Props): ReactElement {
  const { t } = useTranslation();
  const subject = { supplierId, form: 'count' } as const;
  const isBegun = useAppSelector((state) => countedIn(selectDraft(state, subject)) > 0);
  return (
    <Button
      {...look}
      color={colors.indigo}
      label={t(isBegun ? 'stock.resumeCount' : 'stock.startCount')}
      accessibilityLabel={t(isBegun ? 'stock.resumeCountFor' : 'stock.startCountFor', { name })}
      onPress={() => openReportForm(subject)}
    />
  );
}
