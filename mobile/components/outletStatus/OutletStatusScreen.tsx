import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AskDialog } from '@/components/stockMonitor/AskDialog';
import { Button } from '@/components/ui/Button';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useOutletStatusQuery } from '@/services/api/analytics';
import { CoverList } from './CoverList';
import { StatusSummary } from './StatusSummary';

export function OutletStatusScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useOutletStatusQuery(id);
  const outlet = query.currentData;
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);

  return (
    <Screen
      section="stock"
      title={outlet?.outletName ?? t('monitor.status.title')}
      subtitle={outlet?.address}
      back
      scroll={false}
      footer={
        outlet?.active && (
          <Button icon="megaphone-outline" label={t('monitor.ask.one')} onPress={() => setAsking(true)} />
        )
      }
    >
      <QueryState query={query}>
        {(status) => <CoverList outletId={id} header={<StatusSummary status={status} />} />}
      </QueryState>
      {asking && outlet && <AskDialog outlets={[{ id, name: outlet.outletName }]} onSent={close} onClose={close} />}
    </Screen>
  );
}
