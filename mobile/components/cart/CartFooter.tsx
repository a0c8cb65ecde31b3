import type { Link } from '@sro/domain/links/schemas';
import { checkQuantity, missingToMinimum, type Priced } from '@sro/domain/orders/pricing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useIsKeyboardOpen } from '@/hooks/useIsKeyboardOpen';
import { type Cart, type CartLine } from '@/store/carts';
import { formatMoney } from '@/utils/format';

interface Props {
  cart: Cart;
  priced: Priced<CartLine>;
  supplier: Pick<Link['supplier'], 'currency' | 'minOrderTotal'>;
  busy: boolean;
  onPlace: () => void;
}

export function CartFooter({
  cart,
  priced,
  supplier: { currency, minOrderTotal },
  busy,
  onPlace,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { lines, ...totals } = priced;
  const missing = missingToMinimum(totals.total, minOrderTotal, currency);
  const total = formatMoney(totals.total, currency);
  const misfit = lines.find((line) => checkQuantity(line.qty, line.orderMultiple));
  const { previousTotal } = cart;
  // On a small phone, the keyboard and every figure together would leave the lines no room.
  const figures = useIsKeyboardOpen() ? [] : (['subtotal', 'discount'] as const);

  return (
    <>
      {previousTotal !== undefined && (
        <Notice
          tone="warning"
          message={t('cart.changed', { before: formatMoney(previousTotal, currency), after: total })}
        />
      )}
      {cart.orderId !== undefined && !busy && <Notice tone="warning" message={t('cart.unanswered')} />}
      {misfit && <Notice tone="danger" message={t('cart.misfit', { name: misfit.name })} />}
      {minOrderTotal && missing ? (
        <Notice
          message={t('cart.belowMinimum', {
            missing: formatMoney(missing, currency),
            minimum: formatMoney(minOrderTotal, currency),
          })}
        />
      ) : null}
      <View>
        {figures.map((figure) => (
          <View key={figure} style={styles.figure}>
            <Text variant="secondary">{t(`cart.${figure}`)}</Text>
            <Text variant="secondary" tabular>
              {formatMoney(totals[figure], currency)}
            </Text>
          </View>
        ))}
        <View style={styles.figure}>
          <Text variant="title">{t('cart.total')}</Text>
          <Text variant="total" tabular>
            {total}
          </Text>
        </View>
      </View>
      <Button
        label={t(previousTotal === undefined ? 'cart.place' : 'cart.acceptAndPlace')}
        busy={busy}
        disabled={lines.length === 0 || misfit !== undefined || missing !== null}
        onPress={onPlace}
      />
    </>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
