import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, shadows, spacing } from '@/constants/theme';
import { Divider } from './Divider';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  children?: ReactNode;
  title?: string;
  /** For a card of Rows: no padding, and a divider between the children. */
  rows?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, title, rows, onPress, accessibilityLabel, style }: Props): ReactElement {
  const look = [styles.card, rows ? styles.rows : styles.padded, style];
  const content = (
    <>
      {title ? (
        <Text variant="title" role="heading" aria-level={2} style={rows && styles.rowsTitle}>
          {title}
        </Text>
      ) : null}
      {rows ? divided(children) : children}
    </>
  );
  if (!onPress) return <View style={look}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} aria-label={accessibilityLabel} style={look}>
      {content}
    </Touchable>
  );
}

function divided(children: ReactNode): ReactNode {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Divider inset />}
        {child}
      </Fragment>
    ));
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.card, borderRadius: radius.card, ...shadows.card },
  padded: { padding: spacing.lg, gap: spacing.md },
  rows: { overflow: 'hidden' },
  rowsTitle: { padding: spacing.lg, paddingBottom: spacing.xs },
});
