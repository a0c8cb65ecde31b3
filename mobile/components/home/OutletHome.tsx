import { openStatuses } from '@sro/domain/orders/statuses';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Group } from '@/components/ui/Group';
import { QueryState } from '@/components/ui/QueryState';
import { Row } from '@/components/ui/Row';
import { useAllLinksQuery } from '@/services/api/links';
import { LatestOrders } from './LatestOrders';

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
            <Group title={t('home.suppliers')}>
              <Card rows>
                {links.slice(0, SUPPLIERS_SHOWN).map(({ supplierId, supplier }) => (
                  <Row
                    key={supplierId}
                    title={supplier.name}
                    subtitle={t('home.browse')}
                    left={<Avatar name={supplier.name} url={supplier.logoUrl} />}
                    accessibilityLabel={t('home.orderFrom', { name: supplier.name })}
                    onPress={() => router.navigate({ pathname: '/catalogue', params: { supplierId } })}
                  />
                ))}
                {links.length > SUPPLIERS_SHOWN && (
                  <Row
                    icon="business-outline"
                    title={t('home.allSuppliers')}
                    onPress={() => router.push('/suppliers')}
                  />
                )}
              </Card>
            </Group>
            <LatestOrders
              title={t('home.openOrders')}
              statuses={openStatuses}
              listParams={{ view: 'open' }}
              empty={{ title: t('home.noOpenOrders'), subtitle: t('home.noOpenOrdersHint') }}
            />
          </>
        )
      }
    </QueryState>
  );
}
