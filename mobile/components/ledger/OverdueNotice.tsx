import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { tones } from '@/constants/theme';
import { formatMoney } from '@/utils/format';
import { useOverdue } from './useOverdue';

/** Warns the supplier, on an order, that its outlet is behind with payments. */
export function OverdueNotice({ outletId }: { outletId: string }): ReactElement | null {
  const { t } = useTranslation();
  const debt = useOverdue()(outletId);
  if (!debt) return null;
  return (
    <Notice tone="danger" message={t('ledger.overdueOnOrder', { amount: formatMoney(debt.overdue, debt.currency) })}>
      <Button
        variant="outlined"
        color={tones.danger.text}
        label={t('ledger.openLedger')}
        onPress={() => router.push(`/balance/${debt.linkId}`)}
      />
    </Notice>
  );
}
