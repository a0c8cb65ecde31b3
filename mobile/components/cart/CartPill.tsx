import type { Link } from '@sro/domain/links/schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOffers } from '@/components/catalogue/useOffers';
import { AccentContext } from '@/components/ui/accent';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radius, shadows, sizes, spacing } from '@/constants/theme';
import { selectCart } from '@/store/carts';
import { useAppSelector } from '@/store/hooks';
import { formatMoney } from '@/utils/format';
import { CartFooter } from './CartFooter';
import { CartLines } from './CartLines';
import { priceCart } from './priceCart';
import { usePlaceOrder } from './usePlaceOrder';
import { useSheetOpen } from './useSheetOpen';

/** What a list leaves free at its end, so that the pill covers no row. */
export const CART_PILL_CLEARANCE = sizes.row + spacing.sm;

/** Floats over the catalogue while the supplier's cart holds anything, and opens it. */
export function CartPill({ link }: { link: Link }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useSheetOpen();
  const cart = useAppSelector((state) => selectCart(state, link.supplierId));
  const { name, currency } = link.supplier;
  const count = cart.lines.length;
  const priced = priceCart(cart, useOffers(link.supplierId).discountOf, currency);
  const total = formatMoney(priced.total, currency);
  const close = (): void => setOpen(false);
  const { place, busy } = usePlaceOrder(link, (orderId) => {
    close();
    if (orderId) router.push(`/order/${orderId}`);
  });

  return (
    <AccentContext value={colors.orange}>
      {count > 0 && (
        <Touchable aria-label={t('cart.open', { count, total })} onPress={() => setOpen(true)} style={styles.pill}>
          <Icon name="cart" size={22} color={colors.onAccent} />
          <Text variant="label" color={colors.onAccent} numberOfLines={1} style={styles.count}>
            {t('products.count', { count })}
          </Text>
          <Text variant="title" color={colors.onAccent} tabular>
            {total}
          </Text>
        </Touchable>
      )}
      <Sheet
        visible={open}
        title={t('cart.titleFor', { name })}
        scroll={false}
        onClose={close}
        footer={
          count > 0 && <CartFooter cart={cart} priced={priced} supplier={link.supplier} busy={busy} onPlace={place} />
        }
      >
        <CartLines link={link} locked={busy} onBrowse={close} />
      </Sheet>
    </AccentContext>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    maxWidth: '90%',
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.round,
    backgroundColor: colors.orange,
    ...shadows.floating,
  },
  count: { flexShrink: 1 },
});
