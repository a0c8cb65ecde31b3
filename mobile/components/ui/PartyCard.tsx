import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { Avatar } from './Avatar';
import { Card } from './Card';
import { Divider } from './Divider';
import { Text } from './Text';

interface Props {
  name: string;
  detail?: string | null;
  logoUrl?: string | null;
  pill: ReactNode;
  /** Side by side in a ruled footer. */
  figures: { label: string; value: string }[];
  /** A control at the end of the footer, for a card that is not itself pressed. */
  action?: ReactNode;
  onPress?: () => void;
}

/** A business or a person. */
export function PartyCard({ name, detail, logoUrl, pill, figures, action, onPress }: Props): ReactElement {
  return (
    <Card onPress={onPress}>
      <View style={styles.line}>
        <Avatar name={name} url={logoUrl} size={48} />
        <View style={styles.fill}>
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          {detail ? (
            <Text variant="secondary" numberOfLines={2}>
              {detail}
            </Text>
          ) : null}
        </View>
        {pill}
      </View>
      <Divider />
      <View style={styles.line}>
        {figures.map(({ label, value }) => (
          <View key={label} style={styles.fill}>
            <Text variant="caption">{label}</Text>
            <Text variant="label" numberOfLines={2}>
              {value}
            </Text>
          </View>
        ))}
        {action}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
