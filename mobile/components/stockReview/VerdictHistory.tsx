import type { Verdict } from '@sro/domain/stock/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { VerdictPill } from '@/components/stock/VerdictPill';
import { Card } from '@/components/ui/Card';
import { layouts } from '@/components/ui/layouts';
import { Text } from '@/components/ui/Text';
import { formatDateTime } from '@/utils/format';

/** Newest first. */
export function VerdictHistory({ verdicts }: { verdicts: Verdict[] }): ReactElement | null {
  const { t } = useTranslation();
  if (verdicts.length === 0) return null;
  const entries = verdicts.map(({ displayStatus, reason, byName, at }, index) => (
    <View key={index} role="listitem" style={layouts.line}>
      <View style={layouts.fill}>
        <Text variant="label">{byName}</Text>
        <Text variant="caption">{formatDateTime(at)}</Text>
        {reason ? <Text>{reason}</Text> : null}
      </View>
      <VerdictPill status={displayStatus} />
    </View>
  ));
  return (
    <Card title={t('review.history')}>
      <View role="list" aria-label={t('review.history')} style={layouts.stack}>
        {entries.reverse()}
      </View>
    </Card>
  );
}
