import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radius, sizes, spacing } from '@/constants/theme';
import type { OrderView } from './useOrderFilters';

const views: OrderView[] = ['open', 'history'];

/** For the header band. */
export function ViewTabs({ value, onChange }: { value: OrderView; onChange: (view: OrderView) => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="tablist" style={styles.tabs}>
      {views.map((view) => (
        <Touchable
          key={view}
          role="tab"
          aria-selected={view === value}
          onPress={() => onChange(view)}
          style={[styles.tab, view === value && styles.chosen]}
        >
          <Text variant="label" color={view === value ? colors.orange : colors.onAccent}>
            {t(`orders.views.${view}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', borderRadius: radius.round, backgroundColor: colors.headerPill },
  tab: { minHeight: sizes.touch, justifyContent: 'center', paddingHorizontal: spacing.lg, borderRadius: radius.round },
  chosen: { backgroundColor: colors.card },
});
