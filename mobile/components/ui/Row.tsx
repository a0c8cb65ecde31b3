import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing, tint } from '@/constants/theme';
import { useAccent } from './accent';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string | null;
  /** Drawn on a tinted disc. Use `left` for an avatar or a picture. */
  icon?: IconName;
  color?: string;
  left?: ReactNode;
  /** Replaces the chevron. It lies outside the row's own button, so it may hold controls. */
  right?: ReactNode;
  /** Makes the row one of a set of choices, tinted and ticked when true. */
  selected?: boolean;
  /** Any number of the choices may be selected, so the row is a checkbox and not a radio. */
  multiple?: boolean;
  /** Shown as a badge. Say it in `accessibilityLabel` too. */
  count?: number;
  danger?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
}

export function Row({
  title,
  subtitle,
  icon,
  color,
  left,
  right,
  selected,
  multiple,
  count = 0,
  danger,
  onPress,
  accessibilityLabel,
}: Props): ReactElement {
  const accent = useAccent();
  const isChoice = selected !== undefined;
  const choiceRole = multiple ? 'checkbox' : 'radio';
  const content = (
    <>
      {icon ? <IconDisc icon={icon} color={danger ? colors.danger : color} /> : left}
      <View style={styles.words}>
        <Text variant="strong" color={danger ? colors.danger : undefined} numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color={selected ? colors.grey : undefined} numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {selected && <Icon name={multiple ? 'checkbox' : 'checkmark-circle'} size={22} color={accent} />}
      {multiple && !selected && <Icon name="square-outline" size={22} color={colors.outline} />}
      <CountBadge count={count} />
      {onPress && !right && !isChoice && !danger && <Icon name="chevron-forward" size={18} />}
    </>
  );

  return (
    <View style={[styles.row, selected && { backgroundColor: tint(accent) }]}>
      {onPress ? (
        <Touchable
          role={isChoice ? choiceRole : 'button'}
          aria-checked={selected}
          aria-label={accessibilityLabel}
          onPress={() => onPress()}
          style={styles.main}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {right ? <View style={styles.right}>{right}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  // What is at the right drops to a line of its own sooner than squeeze the words.
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  main: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 156,
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  words: { flex: 1 },
  right: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginLeft: 'auto',
    paddingVertical: spacing.xs,
    paddingRight: spacing.lg,
  },
});
