import { dateIn } from '@sro/domain/dates';
import { limits } from '@sro/domain/limits';
import { priceLines } from '@sro/domain/orders/pricing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CartFooter } from '@/components/cart/CartFooter';
import { CartLineRow } from '@/components/cart/CartLineRow';
import { DateField } from '@/components/ui/DateField';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { useSession } from '@/hooks/useSession';
import type { PhonedOrder } from './usePhonedOrder';

export function ReviewStep({ order, onBack }: { order: PhonedOrder; onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  const { organization } = useSession();
  const timeZone = organization?.timeZone ?? 'UTC';
  const { draft, currency, priced, discountOf, busy, change, setLine, place } = order;
  const terms = { currency, minOrderTotal: organization?.minOrderTotal ?? null };

  return (
    <Screen
      section="orders"
      title={t('phonedOrder.title')}
      subtitle={draft.outlet?.name}
      back={onBack}
      scroll={false}
      footer={<CartFooter cart={draft} priced={priced} supplier={terms} busy={busy} onPlace={place} />}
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
            discountPct={discountOf(line.productId)}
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
