import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { QueryState } from '@/components/ui/QueryState';
import { Row } from '@/components/ui/Row';
import { useOrderCountsQuery } from '@/services/api/orders';
import { Figures } from './Figures';
import { FirstSteps } from './FirstSteps';
import { LatestOrders } from './LatestOrders';

export function SupplierHome(): ReactElement {
  const { t } = useTranslation();
  const query = useOrderCountsQuery({});

  return (
    <QueryState query={query}>
      {(counts) => (
        <>
          <FirstSteps />
          <Figures counts={counts} />
          <Card rows>
            <Row
              icon="newspaper-outline"
              title={t('posts.add')}
              subtitle={t('posts.addHint')}
              onPress={() => router.push('/post-editor')}
            />
            <Row
              icon="call-outline"
              title={t('phonedOrder.title')}
              subtitle={t('phonedOrder.hint')}
              onPress={() => router.push('/phoned-order')}
            />
          </Card>
          <LatestOrders
            title={t('home.waiting')}
            statuses={['submitted']}
            listParams={{ status: 'submitted' }}
            empty={{ title: t('home.nothingWaiting'), subtitle: t('home.nothingWaitingHint') }}
          />
        </>
      )}
    </QueryState>
  );
}
