import type { DisplayRecord } from '@sro/domain/stock/statusSchemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { layouts } from '@/components/ui/layouts';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/utils/format';

const stateTones = { compliant: 'success', non_compliant: 'danger', waiting: 'neutral', silent: 'warning' } as const;

/** How one outlet stands in one display program, under the name of either. */
export function RecordCard({
  title,
  record,
  onPress,
}: {
  title: string;
  record: DisplayRecord;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { state, lastReportAt, reason, compliantReports, reports } = record;
  return (
    <Card onPress={onPress}>
      <View style={layouts.line}>
        <Text variant="strong" numberOfLines={2} style={layouts.fill}>
          {title}
        </Text>
        <Pill label={t(`review.states.${state}`)} tone={stateTones[state]} />
      </View>
      {reason ? <Text numberOfLines={3}>{reason}</Text> : null}
      {lastReportAt ? (
        <Text variant="secondary">
          {t('review.compliance.record', {
            date: formatDate(lastReportAt),
            compliant: compliantReports,
            total: reports,
          })}
        </Text>
      ) : null}
    </Card>
  );
}
