import type { StockStatus } from '@sro/domain/stock/statusSchemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { layouts } from '@/components/ui/layouts';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import { useStockStatusQuery } from '@/services/api/stockReports';
import { formatDate } from '@/utils/format';
import { CountButton } from './CountButton';
import { useWaitingCount } from './useQueuedReports';

/** For Home: a card for each supplier that is waiting for a count. */
export function CountRequests(): ReactElement[] {
  const statuses = useStockStatusQuery().data?.items ?? [];
  return statuses.map((status) => <RequestCard key={status.supplierId} status={status} />);
}

function RequestCard({ status }: { status: StockStatus }): ReactElement | null {
  const { t } = useTranslation();
  const { supplierId, supplierName: name, request } = status;
  const answer = useWaitingCount(supplierId);
  if (!request || answer) return null;

  return (
    <Card>
      <View style={layouts.line}>
        <IconDisc icon="clipboard-outline" color={colors.indigo} />
        <View style={layouts.fill}>
          <Text variant="strong">{t('stock.requestFrom', { name })}</Text>
          <Text variant="secondary">{t('stock.requestedOn', { date: formatDate(request.createdAt) })}</Text>
        </View>
      </View>
      {request.note ? <Text>{request.note}</Text> : null}
      <CountButton status={status} />
    </Card>
  );
}
