import type { Link } from '@sro/domain/links/schemas';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SupplierPicker } from '@/components/catalogue/SupplierPicker';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useBalancesInfiniteQuery } from '@/services/api/ledger';
import { useAllLinksQuery } from '@/services/api/links';
import { itemsOf } from '@/services/api/pagedList';
import { formatMoney } from '@/utils/format';
import { LedgerList } from './LedgerList';

/** Opens on a supplier that is owed. Ended links are offered too, since a debt outlasts them. */
export function DebtScreen(): ReactElement {
  const { t } = useTranslation();
  const { supplierId } = useLocalSearchParams<{ supplierId?: string }>();
  const query = useAllLinksQuery();
  const links = query.currentData ?? [];
  const balances = itemsOf(useBalancesInfiniteQuery({}).currentData);
  const owed =
    balances.find(({ overdue }) => Number(overdue) > 0) ?? balances.find(({ balance }) => Number(balance) > 0);
  const link =
    links.find((each) => each.supplierId === (supplierId ?? owed?.supplierId)) ??
    links.find(({ status }) => status === 'active') ??
    links[0];

  function balanceOf({ id }: Link): string | undefined {
    const sums = balances.find(({ linkId }) => linkId === id);
    return sums && `${t('ledger.balance')}: ${formatMoney(sums.balance, sums.currency)}`;
  }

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
    <Screen
      section="debt"
      back
      scroll={false}
      headerContent={<SupplierPicker link={link} links={links} noteOf={balanceOf} />}
    >
      <LedgerList key={link.id} linkId={link.id} emptyHint={t('ledger.emptyHint.outlet')} />
    </Screen>
  );
}
