import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SupplierPicker } from '@/components/catalogue/SupplierPicker';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useAllLinksQuery } from '@/services/api/links';
import { LedgerList } from './LedgerList';

/** Ended links are offered too, since a debt outlasts them. */
export function DebtScreen(): ReactElement {
  const { t } = useTranslation();
  const { supplierId } = useLocalSearchParams<{ supplierId?: string }>();
  const query = useAllLinksQuery();
  const links = query.currentData ?? [];
  const link =
    links.find((each) => each.supplierId === supplierId) ?? links.find(({ status }) => status === 'active') ?? links[0];

  if (!link) {
    const action = { label: t('home.unlinked.action'), onPress: () => router.push('/suppliers?add=1') };
    return (
      <Screen section="debt" back onRefresh={query.refetch}>
        <QueryState query={query}>
          {() => <EmptyState icon="link-outline" title={t('ledger.unlinked')} action={action} />}
        </QueryState>
      </Screen>
    );
  }
  return (
    <Screen section="debt" back scroll={false} headerContent={<SupplierPicker link={link} links={links} />}>
      <LedgerList key={link.id} linkId={link.id} emptyHint={t('ledger.emptyHint.outlet')} />
    </Screen>
  );
}
