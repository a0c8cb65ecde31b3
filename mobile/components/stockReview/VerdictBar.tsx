import type { Review, StockReport } from '@sro/domain/stock/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { layouts } from '@/components/ui/layouts';
import { Notice } from '@/components/ui/Notice';
import { useAction } from '@/hooks/useAction';
import { useReviewMutation } from '@/services/api/stockMonitor';
import { formatDateTime } from '@/utils/format';
import { toast } from '@/utils/toast';
import { ReasonDialog } from './ReasonDialog';
import { VerdictButtons } from './VerdictButtons';

interface Props {
  report: StockReport;
  /** In the queue: moves on, after a verdict or past someone else's. */
  onNext?: (report: StockReport) => void;
}

/**
 * Gives or changes a verdict. Each is sent with the version that the reviewer began from, and not the one that a live
 * update has brought since, so a colleague's verdict is replaced only by pressing "Change verdict" under it.
 */
export function VerdictBar({ report, onNext }: Props): ReactElement {
  const { t } = useTranslation();
  const { id, version, verdicts } = report;
  const [changingFrom, setChangingFrom] = useState<number>();
  const [typingFrom, setTypingFrom] = useState<number>();
  const [review] = useReviewMutation();
  const { run, busy } = useAction(review, {
    onDone: (judged) => {
      setTypingFrom(undefined);
      setChangingFrom(undefined);
      onNext?.(judged);
    },
    onRefused: ({ code }) => {
      if (code !== 'stale') return false;
      setTypingFrom(undefined);
      toast.error(t('review.overtaken'));
      return true;
    },
  });
  const give = (verdict: Review): void => void run({ ...verdict, id, version: typingFrom ?? version });
  const standing = verdicts.at(-1);

  return (
    <>
      {standing && changingFrom !== version ? (
        <>
          <Notice
            message={t('review.decided', {
              name: standing.byName,
              verdict: t(`review.states.${standing.displayStatus}`),
              date: formatDateTime(standing.at),
            })}
          />
          <View style={layouts.wrap}>
            <Button
              variant="outlined"
              label={t('review.change')}
              onPress={() => setChangingFrom(version)}
              style={layouts.grow}
            />
            {onNext && <Button label={t('review.next')} onPress={() => onNext(report)} style={layouts.grow} />}
          </View>
        </>
      ) : (
        <>
          <VerdictButtons
            hasRepeatedPhoto={report.repeatedPhotos.length > 0}
            busy={busy}
            onVerdict={give}
            onOtherReason={() => setTypingFrom(version)}
          />
          {standing && <Button variant="text" label={t('review.keep')} onPress={() => setChangingFrom(undefined)} />}
        </>
      )}
      {typingFrom !== undefined && (
        <ReasonDialog busy={busy} onConfirm={give} onClose={() => setTypingFrom(undefined)} />
      )}
    </>
  );
}
