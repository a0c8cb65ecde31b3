import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSectionBadges } from '@/components/notifications/useSectionBadges';
import { CountBadge } from '@/components/ui/CountBadge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sections, type SectionName } from '@/constants/sections';
import { colors, fonts, radius, sizes, spacing, tint } from '@/constants/theme';

interface Props extends BottomTabBarProps {
  tabs: SectionName[];
  /** Down the side, in place of along the bottom. */
  rail: boolean;
}

export function tabRouteName(name: SectionName): string {
  return sections[name].route.slice(1) || 'index';
}

export function TabBar({ state, navigation, insets, tabs, rail }: Props): ReactElement {
  const { t } = useTranslation();
  const badgeOf = useSectionBadges();
  const current = state.routes[state.index]?.name;
  const clearance = rail
    ? { paddingTop: insets.top + spacing.lg, marginLeft: insets.left }
    : { paddingBottom: insets.bottom };

  return (
    <View role="tablist" style={[rail ? styles.rail : styles.bar, clearance]}>
      {tabs.map((name) => {
        const route = state.routes.find((candidate) => candidate.name === tabRouteName(name));
        const active = current === route?.name;
        const { count, label } = badgeOf(name);
        const ink = active ? colors.primary : colors.secondary;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={active}
            aria-label={label}
            onPress={() => route && navigation.navigate(route.name, route.params)}
            style={[styles.tab, !rail && styles.barTab]}
          >
            <View style={[styles.marker, active && styles.activeMarker]}>
              <Icon name={sections[name].icon} size={22} color={ink} />
              <CountBadge count={count} style={styles.badge} />
            </View>
            <Text variant="caption" color={ink} numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.label}>
              {t(`sections.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.border },
  rail: { width: 96, gap: spacing.md, backgroundColor: colors.card, borderRightWidth: 1, borderColor: colors.border },
  tab: { minHeight: sizes.row, alignItems: 'center', justifyContent: 'center', paddingVertical: spacing.sm, gap: 2 },
  barTab: { flex: 1 },
  marker: { paddingHorizontal: spacing.lg, paddingVertical: 2, borderRadius: radius.round },
  activeMarker: { backgroundColor: tint(colors.primary) },
  badge: { position: 'absolute', top: -spacing.xs, left: spacing.xxl },
  label: { fontFamily: fonts.medium },
});
