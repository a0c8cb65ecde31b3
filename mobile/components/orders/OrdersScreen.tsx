import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { colors, spacing } from '@/constants/theme';
import { useIsWide } from '@/hooks/useIsWide';
import { OrderList } from './OrderList';
import { OrderPane } from './OrderPane';
import { OrderToolbar } from './OrderToolbar';
import { PartyFilter } from './PartyFilter';
import { useMoveDialog } from './useMoveDialog';
import { useOrderFilters } from './useOrderFilters';
import { ViewTabs } from './ViewTabs';

export function OrdersScreen(): ReactElement {
  const { t } = useTranslation();
  const wide = useIsWide();
  const filters = useOrderFilters();
  const [selectedId, setSelectedId] = useState<string>();
  const { askToMove, moveDialog } = useMoveDialog();

  return (
    <Screen
      section="orders"
      scroll={false}
      wide={wide}
      headerContent={
        <View style={styles.choices}>
          {!filters.day && <ViewTabs value={filters.view} onChange={filters.setView} />}
          <PartyFilter value={filters.partyId} onChange={filters.setPartyId} />
        </View>
      }
    >
      <View style={styles.panes}>
        <View style={wide ? styles.beside : styles.fill}>
          <OrderToolbar filters={filters} />
          <OrderList
            filters={filters}
            selectedId={wide ? selectedId : undefined}
            onOpen={wide ? setSelectedId : (id) => router.push(`/order/${id}`)}
            onMove={askToMove}
          />
        </View>
        {wide && (
          <View style={styles.fill}>
            {selectedId ? (
              <OrderPane id={selectedId} onMove={askToMove} />
            ) : (
              <EmptyState
                icon="reader-outline"
                title={t('orders.empty.noneChosen')}
                message={t('orders.empty.noneChosenHint')}
              />
            )}
          </View>
        )}
      </View>
      {moveDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', gap: spacing.sm },
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  beside: { width: '45%', maxWidth: 480, borderRightWidth: 1, borderColor: colors.border },
});
