import type { Balance } from '@sro/domain/ledger/schemas';
import type { TFunction } from 'i18next';
import { formatMoney } from '@/utils/format';

export type Debt = Pick<Balance, 'balance' | 'overdue' | 'currency'>;

interface Figure {
  label: string;
  value: string;
}

/** A credit is named as one, since a minus sign is easily missed. */
export function debtFigures({ balance, overdue, currency }: Debt, t: TFunction): [Figure, Figure] {
  return [
    {
      label: t(balance.startsWith('-') ? 'ledger.inCredit' : 'ledger.balance'),
      value: formatMoney(balance.replace('-', ''), currency),
    },
    { label: t('ledger.overdue'), value: formatMoney(overdue, currency) },
  ];
}
