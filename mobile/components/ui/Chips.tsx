import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, sizes, spacing } from '@/constants/theme';
import { useAccent } from './accent';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Names the group for a screen reader. */
  label?: string;
}

/** One choice out of a few, in a line that scrolls sideways. */
export function Chips<Value>({ options, value, onChange, label }: Props<Value>): ReactElement {
  const accent = useAccent();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.line}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.chip, chosen && { backgroundColor: accent, borderColor: accent }]}>
              <Text variant="label" color={chosen ? colors.onAccent : colors.grey} align="center" numberOfLines={1}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Runs out over the page's gutter, so that chips scroll off the edge of the screen.
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  line: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  target: { minHeight: sizes.touch, minWidth: sizes.touch, justifyContent: 'center' },
  chip: {
    maxWidth: 280,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm - 1,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
