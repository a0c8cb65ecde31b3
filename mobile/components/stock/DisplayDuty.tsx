import type { Display } from '@sro/domain/stock/statusSchemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { layouts } from '@/components/ui/layouts';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/utils/format';
import { openReportForm } from './openReportForm';
import { useQueuedReports } from './useQueuedReports';
import { VerdictPill } from './VerdictPill';

/** One display program on a supplier's card: its latest verdict, and the way to send a photo. */
export function DisplayDuty({ supplierId, display }: { supplierId: string; display: Display }): ReactElement {
  const { t } = useTranslation();
  const { programId, title, end, state, reason, needsPhoto } = display;
  const isQueued = useQueuedReports().some((item) => item.state !== 'refused' && item.body.programId === programId);
  const action = t(state === 'silent' ? 'stock.display.sendPhoto' : 'stock.display.sendNewPhoto');

  function pill(): ReactElement {
    if (isQueued) return <Pill icon="time-outline" label={t('stock.photoWaiting')} />;
    if (state === 'silent' || (needsPhoto && state !== 'non_compliant')) {
      return <Pill tone="warning" label={t('stock.display.needsPhoto')} />;
    }
    return <VerdictPill status={state === 'waiting' ? 'unreviewed' : state} />;
  }

  return (
    <>
      <Divider />
      <View style={layouts.line}>
        <View style={layouts.fill}>
          <Text variant="strong">{title}</Text>
          <Text variant="caption">{t('stock.display.until', { date: formatDate(end) })}</Text>
        </View>
        {pill()}
      </View>
      {state === 'non_compliant' && reason && !isQueued ? <Notice tone="danger" message={reason} /> : null}
      <Button
        variant={needsPhoto && !isQueued ? 'outlined' : 'text'}
        icon="camera-outline"
        label={action}
        accessibilityLabel={t('stock.display.sendPhotoFor', { action, title })}
        onPress={() => openReportForm({ supplierId, form: 'display', programId })}
      />
    </>
  );
}
