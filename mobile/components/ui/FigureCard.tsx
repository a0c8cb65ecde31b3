import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

interface Props {
  icon: IconName;
  label: string;
  value: string;
  color: string;
  onPress: () => void;
}

/** One figure that opens its list. Two fit abreast in a row that wraps. */
export function FigureCard({ icon, label, value, color, onPress }: Props): ReactElement {
  return (
    <Card onPress={onPress} accessibilityLabel={`${label}: ${value}`} style={styles.card}>
      <View style={styles.top}>
        <IconDisc icon={icon} color={color} />
        <Icon name="chevron-forward" size={18} />
      </View>
      <View style={styles.words}>
        <Text variant="secondary">{label}</Text>
        <Text variant="total" color={color} tabular>
          {value}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: '40%', gap: spacing.sm },
  words: { flexGrow: 1, justifyContent: 'space-between' },
  top: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
