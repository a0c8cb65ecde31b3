import { skipToken } from '@reduxjs/toolkit/query';
import { id } from '@sro/domain/fields';
import type { StockReport } from '@sro/domain/stock/schemas';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { openReport } from '@/components/stockMonitor/openReport';
import { Button } from '@/components/ui/Button';
import { FocusPoint } from '@/components/ui/FocusPoint';
import { layouts } from '@/components/ui/layouts';
import { Picture } from '@/components/ui/Picture';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import { useIsWide } from '@/hooks/useIsWide';
import { hasKeyboard, useShortcuts } from '@/hooks/useShortcuts';
import { useStockReportQuery } from '@/services/api/stockReports';
import { DisplayEvidence } from './DisplayEvidence';
import { LastVerdict } from './LastVerdict';
import { QueueList } from './QueueList';
import { ReportHeading } from './ReportHeading';
import { useReviewQueue } from './useReviewQueue';
import { VerdictBar } from './VerdictBar';

export function ReviewScreen(): ReactElement {
  const { t } = useTranslation();
  const wide = useIsWide();
  const queue = useReviewQueue(id.safeParse(useLocalSearchParams().programId).data);
  const { openId, total } = queue;
  const query = useStockReportQuery(openId ?? skipToken);
  const report = query.currentData;
  const [last, setLast] = useState<StockReport>();
  const [isListing, setListing] = useState(false);
  useShortcuts(useIsFocused() ? { j: () => queue.step(1), k: () => queue.step(-1) } : {});

  const phoneActions = [
    { icon: 'list-outline', label: t('review.queue'), onPress: () => setListing(true) },
    { icon: 'play-skip-forward-outline', label: t('review.skip'), onPress: () => queue.step(1) },
  ] as const;

  function finish(judged: StockReport): void {
    setLast(judged);
    queue.finish(judged.id);
  }

  function choose(chosen: string): void {
    setListing(false);
    queue.open(chosen);
  }

  return (
    <Screen
      section="stock"
      title={t('review.title')}
      subtitle={total ? t('review.waiting', { total }) : undefined}
      back
      wide={wide}
      scroll={false}
      actions={!wide && queue.reports.length > 1 ? phoneActions : []}
      footer={
        (report ?? last) && (
          <>
            <View style={layouts.line}>
              {report && wide && hasKeyboard && (
                <Text variant="caption" style={layouts.fill}>
                  {t('review.keys')}
                </Text>
              )}
              {last && <LastVerdict report={last} />}
            </View>
            {report && <VerdictBar key={report.id} report={report} onNext={finish} />}
          </>
        )
      }
    >
      <View style={styles.panes}>
        {(wide || !openId) && (
          <View style={openId ? styles.queue : layouts.fill}>
            <QueueList queue={queue} onOpen={choose} />
          </View>
        )}
        {openId ? (
          <ScrollView key={openId} style={layouts.fill} contentContainerStyle={styles.report}>
            <FocusPoint />
            <QueryState query={query}>
              {(open) => (
                <>
                  <ReportHeading report={open} />
                  <DisplayEvidence report={open} />
                  <Button variant="text" label={t('review.whole')} onPress={() => openReport(open.id)} />
                </>
              )}
            </QueryState>
          </ScrollView>
        ) : null}
      </View>
      {/* Loaded unseen, so that no report opens on an empty frame. */}
      <View aria-hidden style={styles.unseen}>
        <Picture isPrivate url={queue.nextPhotoUrl} size={1} />
      </View>
      <Sheet visible={isListing} title={t('review.queue')} scroll={false} onClose={() => setListing(false)}>
        <QueueList queue={queue} onOpen={choose} />
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  queue: { width: 320, borderRightWidth: 1, borderColor: colors.border },
  unseen: { position: 'absolute', opacity: 0 },
  report: { padding: spacing.lg, gap: spacing.md },
});
