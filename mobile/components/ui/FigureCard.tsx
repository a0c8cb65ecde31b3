import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { useIsWide } from '@/hooks/useIsWide';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

interface Props {
  icon: IconName;
  label: string;
  value: string;
  color: string;
  onPress: () => void;
}

/** One figure that opens its list. In a row that wraps, two fit abreast on a phone and four on a desk. */
export function FigureCard({ icon, label, value, color, onPress }: Props): ReactElement {
  const wide = useIsWide();
  return (
    <Card onPress={onPress} accessibilityLabel={`${label}: ${value}`} style={[styles.card, wide && styles.wide]}>
      <View style={styles.top}>
        <IconDisc icon={icon} color={color} />
        <Text variant="total" color={color} tabular>
          {value}
        </Text>
      </View>
      <Text variant="secondary">{label}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: '40%', gap: spacing.sm },
  wide: { flexBasis: '20%' },
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
});
