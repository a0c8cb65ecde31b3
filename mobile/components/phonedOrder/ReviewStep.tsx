import { dateIn } from '@sro/domain/dates';
import { limits } from '@sro/domain/limits';
import { checkQuantity, priceLines } from '@sro/domain/orders/pricing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CartLineRow } from '@/components/cart/CartLineRow';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useSession } from '@/hooks/useSession';
import { orderableLines } from '@/store/carts';
import { formatMoney } from '@/utils/format';
import type { PhonedOrder } from './usePhonedOrder';

export function ReviewStep({ order, onBack }: { order: PhonedOrder; onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  const timeZone = useSession().organization?.timeZone ?? 'UTC';
  const { draft, currency, subtotal, busy, change, setLine, place } = order;
  const lines = orderableLines(draft);
  const misfit = lines.find((line) => checkQuantity(line.qty, line.orderMultiple));

  return (
    <Screen
      section="orders"
      title={t('phonedOrder.title')}
      subtitle={draft.outlet?.name}
      back={onBack}
      scroll={false}
      footer={
        <>
          {draft.wasRequoted && <Notice tone="warning" message={t('phonedOrder.changed')} />}
          {misfit && <Notice tone="danger" message={t('cart.misfit', { name: misfit.name })} />}
          <Text variant="title" tabular>
            {t('phonedOrder.subtotal', { total: formatMoney(subtotal, currency) })}
          </Text>
          <Text variant="caption">{t('phonedOrder.discounts')}</Text>
          <Button
            label={t('cart.place')}
            busy={busy}
            disabled={lines.length === 0 || misfit !== undefined}
            onPress={place}
          />
        </>
      }
    >
      <List
        variant="rows"
        items={draft.lines}
        keyOf={(line) => line.productId}
        empty={{ icon: 'cart-outline', title: t('cart.empty'), action: { label: t('cart.browse'), onPress: onBack } }}
        renderItem={(line) => (
          <CartLineRow
            key={line.productId}
            line={line}
            lineTotal={priceLines([line], currency).subtotal}
            discountPct={null}
            currency={currency}
            locked={busy}
            onQuantity={(qty) => setLine({ ...line, qty })}
          />
        )}
        footer={
          <>
            <DateField
              label={t('cart.requestedDate')}
              placeholder={t('cart.anyDay')}
              value={draft.requestedDate}
              min={dateIn(timeZone, new Date())}
              onChange={(day) => change({ requestedDate: day ?? null })}
            />
            <TextField
              label={t('phonedOrder.note')}
              value={draft.note}
              multiline
              maxLength={limits.text}
              readOnly={busy}
              onChangeText={(note) => change({ note })}
            />
          </>
        }
      />
    </Screen>
  );
}
