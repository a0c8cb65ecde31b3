import type { Order, OrderLine } from '@sro/domain/orders/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';
import { tones } from '@/constants/theme';
import { formatNumber } from '@/utils/format';

/** Says where a line's quantity was lowered, from what, and why. */
export function LineShorts({ line, events }: { line: OrderLine; events: Order['events'] }): ReactElement {
  const { t } = useTranslation();
  const steps = [
    { status: 'confirmed', before: line.qty, after: line.confirmedQty },
    { status: 'delivered', before: line.confirmedQty ?? line.qty, after: line.deliveredQty },
  ] as const;

  return (
    <>
      {steps.map(({ status, before, after }) =>
        after === null || after === before ? null : (
          <Text key={status} variant="label" color={tones.warning.text} numberOfLines={3}>
            {t(`orders.short.${status}`, {
              qty: formatNumber(after),
              before: formatNumber(before),
              reason: events.find((event) => event.status === status)?.reason,
            })}
          </Text>
        ),
      )}
    </>
  );
}
