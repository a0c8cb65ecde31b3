import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SearchBox } from '@/components/ui/SearchBox';
import { spacing } from '@/constants/theme';
import { ScanButton } from './ScanButton';

type Props = ComponentProps<typeof SearchBox> & { onScanned: (barcode: string) => void };

export function ScanSearchBox({ onScanned, ...search }: Props): ReactElement {
  return (
    <View style={styles.line}>
      <View style={styles.box}>
        <SearchBox {...search} />
      </View>
      <ScanButton compact onScanned={onScanned} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  box: { flex: 1 },
});
