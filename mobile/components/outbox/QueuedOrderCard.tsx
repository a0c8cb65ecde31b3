import type { Problem } from '@sro/domain/errors';
import type { Requote } from '@sro/domain/orders/schemas';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch } from '@/store/hooks';
import { queue, withdraw } from '@/store/outbox/changeOutbox';
import type { OutboxItem } from '@/store/outbox/outboxSlice';
import { returnToCart } from '@/store/outbox/returnToCart';
import { errorText } from '@/utils/errorText';
import { formatDateTime, formatMoney } from '@/utils/format';
import { toast } from '@/utils/toast';

export function QueuedOrderCard({ item }: { item: OutboxItem }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [asking, setAsking] = useState(false);
  const { state, problem, queuedAt, ...work } = item;
  const { supplierId, supplierName: name, currency, total, cart } = item.draft;

  const edit = useAction<void, boolean>(() => dispatch(returnToCart(item)), {
    onDone: (isBack) =>
      isBack
        ? router.dismissTo({ pathname: '/catalogue', params: { supplierId, cart: 'open' } })
        : toast.info(t('outbox.tooLate')),
  });
  const remove = useAction<void, boolean>(() => dispatch(withdraw(item.id)), {
    onDone: (isGone) => isGone || toast.info(t('outbox.tooLate')),
  });
  const requeue = useAction<void, unknown>(() => dispatch(queue(work)));
  // Without an active link there is no cart to go back to.
  const [mainLabel, main] =
    problem?.code === 'link-inactive'
      ? [t('common.retry'), requeue]
      : [t(problem ? 'outbox.review' : 'common.edit'), edit];
  const removeLabel = t(problem ? 'common.discard' : 'outbox.withdraw');

  function reason(refusal: Problem): string {
    if (refusal.code !== 'price-changed') return errorText(refusal);
    const after = formatMoney((refusal as Problem & Requote).total, currency);
    return t('outbox.priceChanged', { before: formatMoney(total, currency), after });
  }

  return (
    <Card>
      <View style={styles.line}>
        <Pill tone={problem ? 'danger' : 'neutral'} label={t(`outbox.state.${state}`)} />
        <Text variant="caption">{formatDateTime(queuedAt)}</Text>
      </View>
      <Text variant="title">{t('outbox.orderFor', { name })}</Text>
      <View style={styles.line}>
        <Text variant="secondary" numberOfLines={2} style={styles.fill}>
          {cart.lines.map((line) => `${line.qty} × ${line.name}`).join(', ')}
        </Text>
        <Text variant="figure" tabular>
          {formatMoney(total, currency)}
        </Text>
      </View>
      {problem && <Notice tone="danger" message={reason(problem)} />}
      {state === 'sent' ? (
        <Notice message={t('outbox.sentHint')} />
      ) : (
        <View style={styles.line}>
          <Button variant="outlined" danger label={removeLabel} onPress={() => setAsking(true)} />
          <Button label={mainLabel} busy={main.busy} onPress={() => void main.run()} style={styles.fill} />
        </View>
      )}
      <Dialog
        danger
        visible={asking && state !== 'sent'}
        title={t('outbox.removeTitle')}
        message={t('outbox.removeMessage', { name })}
        confirmLabel={removeLabel}
        onConfirm={() => void remove.run()}
        onClose={() => setAsking(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.md },
  fill: { flex: 1 },
});
