import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FocusPoint } from '@/components/ui/FocusPoint';
import { layouts } from '@/components/ui/layouts';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import type { Selection } from '@/hooks/useSelection';
import { useLazyWholeMonitorQuery, type MonitorFilters } from '@/services/api/stockMonitor';
import { AskDialog, type AskedOutlet } from './AskDialog';

/** "Select all" takes every outlet that the filters match, not only those loaded. */
export function AskBar({
  selection,
  request,
}: {
  selection: Selection<AskedOutlet>;
  request: MonitorFilters;
}): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const [readAll] = useLazyWholeMonitorQuery();
  const selectAll = useAction((filters: MonitorFilters) => readAll(filters), {
    onDone: (rows, filters) => {
      if (JSON.stringify(filters) !== JSON.stringify(request)) return;
      selection.set(rows.map(({ outletId, outletName }) => ({ id: outletId, name: outletName })));
    },
  });
  const total = selection.items.length;

  return (
    <>
      <FocusPoint />
      <View style={layouts.wrap}>
        <Text variant="strong" role="status" style={layouts.grow}>
          {t('monitor.ask.selected', { total })}
        </Text>
        {total > 0 && <Button variant="text" label={t('monitor.ask.none')} onPress={() => selection.set([])} />}
        <Button
          variant="text"
          label={t('monitor.ask.all')}
          busy={selectAll.busy}
          onPress={() => void selectAll.run(request)}
        />
      </View>
      <Button label={t('monitor.ask.one')} disabled={total === 0} onPress={() => setAsking(true)} />
      {asking && <AskDialog outlets={selection.items} onSent={selection.end} onClose={() => setAsking(false)} />}
    </>
  );
}
