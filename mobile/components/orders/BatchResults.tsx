import type { Problem } from '@sro/domain/errors';
import type { OrderSummary } from '@sro/domain/orders/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { colors } from '@/constants/theme';
import { useShortcuts } from '@/hooks/useShortcuts';
import { errorText } from '@/utils/errorText';

export interface Outcome {
  order: OrderSummary;
  status: OrderSummary['status'];
  error?: Problem;
}

/** What became of each order of a batch, failures first. */
export function BatchResults({ outcomes, onClose }: { outcomes: Outcome[]; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  useShortcuts({ Enter: onClose }, 'dialog');
  const failed = outcomes.filter(({ error }) => error);
  const done = outcomes.filter(({ error }) => !error);

  return (
    <Sheet
      visible
      title={t('orders.batch.result', { done: done.length, count: outcomes.length })}
      onClose={onClose}
      scroll={false}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <List
        variant="rows"
        items={[...failed, ...done]}
        keyOf={({ order }) => order.id}
        header={
          failed.length > 0 && <Notice tone="danger" message={t('orders.batch.failed', { count: failed.length })} />
        }
        empty={{ icon: 'receipt-outline', title: t('orders.batch.selected', { count: 0 }) }}
        renderItem={({ order, status, error }) => (
          <Row
            icon={error ? 'alert-circle-outline' : 'checkmark'}
            color={error ? colors.danger : colors.green}
            title={`${t('orders.number', { number: order.number })} · ${order.outletName}`}
            subtitle={error ? errorText(error) : t(`orders.status.${status}`)}
          />
        )}
      />
    </Sheet>
  );
}
