import type { StockReport } from '@sro/domain/stock/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { VerdictPill } from '@/components/stock/VerdictPill';
import { Card } from '@/components/ui/Card';
import { layouts } from '@/components/ui/layouts';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useIsWide } from '@/hooks/useIsWide';
import { formatDate } from '@/utils/format';
import { RepeatedPhotos } from './RepeatedPhotos';
import { ShelfPhotos } from './ShelfPhotos';
import { VerdictHistory } from './VerdictHistory';

/** All that a verdict rests on: the photos, and beside or under them the rules and the outlet's previous photo. */
export function DisplayEvidence({ report }: { report: StockReport }): ReactElement {
  const { t } = useTranslation();
  const wide = useIsWide();
  const { photoUrls, programTitle, programRules, previousPhotos: previous, verdicts } = report;
  return (
    <View style={[layouts.stack, wide && styles.beside]}>
      <View style={[layouts.stack, wide && styles.main]}>
        <ShelfPhotos urls={photoUrls} />
        <RepeatedPhotos report={report} />
        <VerdictHistory verdicts={verdicts} />
      </View>
      <View style={[layouts.stack, wide && styles.side]}>
        {programTitle !== null && (
          <Card title={t('review.rules', { title: programTitle })}>
            <Text>{programRules || t('review.noRules')}</Text>
          </Card>
        )}
        <Card title={t('review.previous')}>
          {previous ? (
            <>
              <ShelfPhotos urls={previous.photoUrls} />
              <View style={layouts.wrap}>
                <Text variant="secondary" style={layouts.grow}>
                  {formatDate(previous.countedAt)}
                </Text>
                <VerdictPill status={previous.displayStatus} />
              </View>
              {previous.reason ? <Text>{previous.reason}</Text> : null}
            </>
          ) : (
            <Text variant="secondary">{t('review.noPrevious')}</Text>
          )}
        </Card>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row', gap: spacing.lg },
  main: { flex: 3 },
  side: { flex: 2 },
});
