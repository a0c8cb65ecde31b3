import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { formatNumber } from '@/utils/format';
import { CHART_HEIGHT, chartLayout } from './chartLayout';
import { Plot } from './Plot';

interface ChartPoint {
  /** Short, for the axis. */
  tick: string;
  /** Written under the first tick, and wherever it changes. */
  year: string;
  value: number;
  /** The point in words, shown when it is touched: its value, and under that its time. */
  reading: string;
  period: string;
}

interface Props {
  /** At least one, evenly spaced in time. */
  points: readonly ChartPoint[];
  xLabel: string;
  yLabel: string;
}

/** Touching or dragging reads a point. The two arrows do the same for a keyboard or a screen reader. */
export function LineChart({ points, xLabel, yLabel }: Props): ReactElement {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const [touched, setTouched] = useState(Infinity);
  const last = points.length - 1;
  const chosen = Math.min(touched, last);
  const layout = chartLayout(
    points.map(({ value }) => value),
    width,
    formatNumber,
  );
  const follow = ({ nativeEvent }: GestureResponderEvent): void => setTouched(layout.indexAt(nativeEvent.locationX));

  return (
    <View>
      <View style={styles.readout}>
        <View role="status" aria-live="polite" style={styles.words}>
          <Text variant="strong" tabular>
            {points[chosen]?.reading}
          </Text>
          <Text variant="caption">{points[chosen]?.period}</Text>
        </View>
        <IconButton
          icon="chevron-back"
          label={t('common.chart.earlier')}
          disabled={chosen === 0}
          onPress={() => setTouched(chosen - 1)}
        />
        <IconButton
          icon="chevron-forward"
          label={t('common.chart.later')}
          disabled={chosen === last}
          onPress={() => setTouched(chosen + 1)}
        />
      </View>
      <Text variant="caption">{yLabel}</Text>
      <View
        accessible
        role="img"
        aria-label={`${yLabel}, ${xLabel}`}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={follow}
        onResponderMove={follow}
        style={styles.surface}
      >
        <View style={styles.drawing}>
          {width > 0 && <Plot points={points} layout={layout} width={width} chosen={chosen} />}
        </View>
      </View>
      <Text variant="caption" align="center">
        {xLabel}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.md },
  words: { flex: 1 },
  surface: { height: CHART_HEIGHT, userSelect: 'none' },
  // A touch is measured from the view that it lands on, which must be the whole surface.
  drawing: { position: 'absolute', pointerEvents: 'none' },
});
