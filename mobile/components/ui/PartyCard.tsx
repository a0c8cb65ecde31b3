import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from './Avatar';
import { Card } from './Card';
import { Divider } from './Divider';
import { layouts } from './layouts';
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
      <View style={layouts.line}>
        <Avatar name={name} url={logoUrl} size={48} />
        <View style={[layouts.fill, layouts.split]}>
          <View style={layouts.lead}>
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
      </View>
      <Divider />
      <View style={layouts.split}>
        {figures.map(({ label, value }) => (
          <View key={label} style={[styles.figure, !action && styles.column]}>
            <Text variant="caption">{label}</Text>
            <Text variant="label" numberOfLines={2}>
              {value}
            </Text>
          </View>
        ))}
        {action ? <View style={[layouts.wrap, layouts.end, styles.actions]}>{action}</View> : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, flexShrink: 1 },
  column: { minWidth: '45%' },
  actions: { flexShrink: 1, justifyContent: 'flex-end' },
});
