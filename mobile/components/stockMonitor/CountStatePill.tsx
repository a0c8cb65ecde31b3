import type { CountStatus } from '@sro/domain/stock/statusSchemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui/Pill';

const stateTones = { never: 'danger', overdue: 'danger', due: 'warning', current: 'success' } as const;

export function CountStatePill({ state }: { state: CountStatus['countState'] }): ReactElement {
  const { t } = useTranslation();
  return <Pill label={t(`monitor.countState.${state}`)} tone={stateTones[state]} />;
}
