import type { OrderSummary } from '@sro/domain/orders/schemas';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DaysSheet } from '@/components/ui/DaysSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { ExportButton } from '@/components/ui/ExportButton';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import { useIsWide } from '@/hooks/useIsWide';
import { useSelection } from '@/hooks/useSelection';
import { useSession } from '@/hooks/useSession';
import { hasKeyboard } from '@/hooks/useShortcuts';
import { OrderList } from './OrderList';
import { OrderPane } from './OrderPane';
import { OrderToolbar } from './OrderToolbar';
import { PartyFilter } from './PartyFilter';
import { SelectionBar } from './SelectionBar';
import { useMoveDialog } from './useMoveDialog';
import { useOrderFilters } from './useOrderFilters';
import { ViewTabs } from './ViewTabs';

export function OrdersScreen(): ReactElement {
  const { t } = useTranslation();
  const wide = useIsWide();
  const filters = useOrderFilters();
  const [selectedId, setSelectedId] = useState<string>();
  const { askToMove, moveDialog } = useMoveDialog();
  const { side } = useSession();
  const [isPickingDays, setPickingDays] = useState(false);
  const selection = useSelection<OrderSummary>(JSON.stringify(filters.request));
  const pickDays = {
    icon: 'calendar-outline',
    label: t('orders.days.title'),
    onPress: () => setPickingDays(true),
  } as const;
  const select = selection.isOn
    ? ({ icon: 'close', label: t('orders.batch.end'), onPress: selection.end } as const)
    : ({ icon: 'checkbox-outline', label: t('orders.batch.start'), onPress: () => selection.set([]) } as const);
  const enter = { icon: 'add', label: t('phonedOrder.title'), onPress: () => router.push('/phoned-order') } as const;
  // A phone's band has no room for a fourth button, and Home offers it too.
  const deskActions = wide ? [enter, pickDays, select] : [pickDays, select];
  const selectionBar = selection.isOn && <SelectionBar selection={selection} filters={filters} />;

  return (
    <Screen
      section="orders"
      scroll={false}
      wide={wide}
      moreActions={
        <ExportButton
          title={t('papers.export.title')}
          hint={t('papers.export.hint')}
          name="orders"
          url="/exports/orders"
          params={filters.request}
        />
      }
      actions={side === 'supplier' ? deskActions : [pickDays]}
      footer={!wide && selectionBar}
      headerContent={
        <View style={styles.choices}>
          {!filters.hasDays && <ViewTabs value={filters.view} onChange={filters.setView} />}
          <PartyFilter value={filters.partyId} onChange={filters.setPartyId} />
        </View>
      }
    >
      <View style={styles.panes}>
        <View style={wide ? styles.beside : styles.fill}>
          <OrderToolbar filters={filters} />
          <OrderList
            filters={filters}
            selection={selection}
            selectedId={wide ? selectedId : undefined}
            onOpen={wide ? setSelectedId : (id) => router.push(`/order/${id}`)}
            onMove={askToMove}
          />
          {wide && selectionBar && <View style={styles.selection}>{selectionBar}</View>}
          {wide && hasKeyboard && (
            <Text variant="caption" style={styles.keys}>
              {t(`orders.keys.${side}`)}
            </Text>
          )}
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
      <DaysSheet
        visible={isPickingDays}
        title={t('orders.days.title')}
        from={filters.from}
        to={filters.to}
        onChange={filters.setDays}
        onClose={() => setPickingDays(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  selection: {
    padding: spacing.md,
    gap: spacing.sm,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  keys: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  beside: { width: '45%', maxWidth: 480, borderRightWidth: 1, borderColor: colors.border },
});
