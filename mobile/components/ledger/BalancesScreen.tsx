import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { spreadsheetsAction } from '@/components/imports/spreadsheetsAction';
import { List } from '@/components/ui/List';
import { PartyCard } from '@/components/ui/PartyCard';
import { Pill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import { useDebounced } from '@/hooks/useDebounced';
import { useBalancesInfiniteQuery } from '@/services/api/ledger';
import { itemsOf } from '@/services/api/pagedList';
import { debtFigures } from './debtFigures';

export function BalancesScreen(): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const q = useDebounced(search.trim());
  const query = useBalancesInfiniteQuery({ q });
  return (
    <Screen
      section="ledger"
      back
      actions={[spreadsheetsAction('ledger')]}
      scroll={false}
      toolbar={<SearchBox value={search} onChangeText={setSearch} placeholder={t('ledger.search')} />}
    >
      <List
        query={query}
        items={itemsOf(query.currentData)}
        keyOf={({ linkId }) => linkId}
        filtered={q !== ''}
        onClearFilters={() => setSearch('')}
        renderItem={(debt) => (
          <PartyCard
            name={debt.name}
            pill={Number(debt.overdue) > 0 && <Pill label={t('ledger.overdue')} tone="danger" />}
            figures={debtFigures(debt, t)}
            onPress={() => router.push(`/balance/${debt.linkId}`)}
          />
        )}
        empty={{
          icon: 'wallet-outline',
          title: t('ledger.noOutlets'),
          message: t('ledger.noOutletsHint'),
          action: { label: t('ledger.openOutlets'), onPress: () => router.push('/outlets') },
        }}
      />
    </Screen>
  );
}
