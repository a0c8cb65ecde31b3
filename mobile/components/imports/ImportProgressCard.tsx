import type { ImportProgress } from '@sro/domain/imports/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { useAccent } from '@/components/ui/accent';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { colors, radius, spacing } from '@/constants/theme';
import { formatNumber } from '@/utils/format';

export function ImportProgressCard({
  progress,
  isPreview,
}: {
  progress?: ImportProgress;
  isPreview: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const accent = useAccent();
  const { done = 0, total = 0 } = progress ?? {};
  const rows = { done: formatNumber(done), total: formatNumber(total) };
  const text = progress ? t(isPreview ? 'imports.checking' : 'imports.writing', rows) : t('imports.reading');
  return (
    <Card>
      <Text variant="strong" tabular>
        {text}
      </Text>
      <View style={styles.bar}>
        <ProgressBar
          aria-label={text}
          indeterminate={!progress}
          progress={total && done / total}
          color={accent}
          style={styles.track}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { height: spacing.sm },
  track: { height: spacing.sm, borderRadius: radius.round, backgroundColor: colors.border },
});
