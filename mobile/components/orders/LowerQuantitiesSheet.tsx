import { latestQty, lowerQuantities } from '@sro/domain/orders/lowerQuantities';
import { priceLines } from '@sro/domain/orders/pricing';
import type { Order, OrderLine, StatusChange } from '@sro/domain/orders/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { SearchBox } from '@/components/ui/SearchBox';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useOrderQuery } from '@/services/api/orders';
import { fieldErrorText } from '@/utils/fieldErrorText';
import { formatMoney, formatNumber } from '@/utils/format';
import { useLineSearch } from './useLineSearch';

interface Props {
  visible: boolean;
  orderId: string;
  status: Order['status'];
  confirmLabel: string;
  busy: boolean;
  onConfirm: (shorts: Pick<StatusChange, 'lines' | 'reason'>) => void;
  onEdit: () => void;
  onClose: () => void;
}

export function LowerQuantitiesSheet({
  visible,
  orderId,
  status,
  confirmLabel,
  busy,
  onConfirm,
  onEdit,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const query = useOrderQuery(orderId, { skip: !visible });
  const order = query.currentData;
  const { lines, searchBox } = useLineSearch(order?.lines ?? []);
  const [lowered, setLowered] = useState<Record<string, number>>({});
  const [reason, setReason] = useState('');
  const [wasTried, setTried] = useState(false);
  const qtyOf = (line: OrderLine): number => lowered[line.productId] ?? latestQty(line);

  const shorts = {
    lines: Object.entries(lowered).map(([productId, qty]) => ({ productId, qty })),
    reason: reason.trim(),
  };
  const checked = order && lowerQuantities(order.lines, { status, ...shorts }, order.currency);
  const errors = wasTried && checked?.ok === false ? checked.errors : [];
  const reasonError = errors.find(({ pointer }) => pointer === '/reason');
  const lineError = errors.find((error) => error !== reasonError);

  function confirm(): void {
    setTried(true);
    if (checked?.ok) onConfirm(shorts);
  }

  const footer = order && (
    <>
      {lineError && <Notice tone="danger" message={fieldErrorText(lineError)} />}
      <TextField
        label={t('orders.move.reason')}
        value={reason}
        onChangeText={setReason}
        onSubmitEditing={confirm}
        error={reasonError && fieldErrorText(reasonError)}
      />
      <Text variant="strong" tabular>
        {t('orders.short.newTotal', {
          total: formatMoney(priceLines(order.lines, order.currency, qtyOf).total, order.currency),
        })}
      </Text>
      <Button label={confirmLabel} busy={busy} onPress={confirm} />
    </>
  );

  return (
    <Sheet visible={visible} title={t('orders.short.lower')} onClose={onClose} scroll={false} footer={footer}>
      <List
        variant="rows"
        items={lines}
        keyOf={(line) => line.productId}
        query={query}
        header={
          <>
            {order && (
              <Text variant="secondary">
                {t('orders.numbered', { number: order.number })} · {order.outletName}
              </Text>
            )}
            {searchBox && <SearchBox {...searchBox} />}
          </>
        }
        empty={{ icon: 'search-outline', title: t('common.noMatch') }}
        renderItem={(line) => (
          <Row
            title={line.name}
            subtitle={t('orders.short.outOf', { qty: formatNumber(latestQty(line)), unit: line.unit, sku: line.sku })}
            right={
              <Stepper
                key={line.productId}
                label={t('orders.short.quantityOf', { name: line.name })}
                value={qtyOf(line)}
                max={latestQty(line)}
                disabled={latestQty(line) === 0}
                onChange={(qty) => {
                  setLowered((now) => ({ ...now, [line.productId]: qty }));
                  onEdit();
                }}
              />
            }
          />
        )}
      />
    </Sheet>
  );
}
