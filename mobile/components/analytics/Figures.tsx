import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

/** Labelled figures, three abreast where they fit. */
export function Figures({ figures }: { figures: { label: string; value: string }[] }): ReactElement {
  return (
    <View style={styles.grid}>
      {figures.map(({ label, value }) => (
        <View key={label} accessible role="group" aria-label={`${label}: ${value}`} style={styles.figure}>
          <Text variant="strong" tabular>
            {value}
          </Text>
          <Text variant="caption">{label}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  figure: { minWidth: '33.3%', paddingRight: spacing.xs },
});
