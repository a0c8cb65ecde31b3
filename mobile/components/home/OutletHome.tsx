import { openStatuses } from '@sro/domain/orders/statuses';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CountRequests } from '@/components/stock/CountRequests';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Group } from '@/components/ui/Group';
import { QueryState } from '@/components/ui/QueryState';
import { useAllLinksQuery } from '@/services/api/links';
import { ActivePrograms } from './ActivePrograms';
import { LatestOrders } from './LatestOrders';
import { News } from './News';
import { OpenSurveys } from './OpenSurveys';
import { SupplierCard } from './SupplierCard';
import { UnreadChats } from './UnreadChats';

const SUPPLIERS_SHOWN = 4;

export function OutletHome(): ReactElement {
  const { t } = useTranslation();
  const query = useAllLinksQuery({ status: 'active' });

  return (
    <QueryState query={query}>
      {(links) =>
        links.length === 0 ? (
          <Card>
            <EmptyState
              icon="link-outline"
              title={t('home.unlinked.title')}
              message={t('home.unlinked.message')}
              action={{ label: t('home.unlinked.action'), onPress: () => router.push('/suppliers?add=1') }}
            />
          </Card>
        ) : (
          <>
            <CountRequests />
            <Group title={t('home.suppliers')}>
              {links.slice(0, SUPPLIERS_SHOWN).map((link) => (
                <SupplierCard key={link.id} link={link} />
              ))}
              {links.length > SUPPLIERS_SHOWN && (
                <Button variant="text" label={t('home.allSuppliers')} onPress={() => router.push('/suppliers')} />
              )}
            </Group>
            <UnreadChats />
            <LatestOrders
              title={t('home.openOrders')}
              statuses={openStatuses}
              listParams={{ view: 'open' }}
              empty={{ title: t('home.noOpenOrders'), subtitle: t('home.noOpenOrdersHint') }}
            />
            <OpenSurveys />
            <News />
            <ActivePrograms supplierIds={links.map(({ supplierId }) => supplierId)} />
          </>
        )
      }
    </QueryState>
  );
}
