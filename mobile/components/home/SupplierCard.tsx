import type { Link } from '@sro/domain/links/schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OrderAgainButton } from '@/components/reorder/OrderAgainButton';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { spacing } from '@/constants/theme';
import { useOrdersInfiniteQuery } from '@/services/api/orders';
import { selectCart } from '@/store/carts';
import { useAppSelector } from '@/store/hooks';
import { formatMoney } from '@/utils/format';

/** The ways to start an order with one supplier: its catalogue, the last order, or the usual items. */
export function SupplierCard({ link: { supplierId, supplier } }: { link: Link }): ReactElement {
  const { t } = useTranslation();
  const { name, logoUrl } = supplier;
  const last = useOrdersInfiniteQuery({ supplierId }).currentData?.pages[0]?.items[0];
  const inCart = useAppSelector((state) => selectCart(state, supplierId).lines.length);
  const facts = [
    inCart > 0 && t('cart.count', { count: inCart }),
    last && t('reorder.lastOrder', { total: formatMoney(last.total, last.currency), number: last.number }),
  ];

  return (
    <Card rows>
      <Row
        title={name}
        subtitle={facts.filter(Boolean).join('\n') || t('home.browse')}
        left={<Avatar name={name} url={logoUrl} />}
        accessibilityLabel={t('home.orderFrom', { name })}
        onPress={() => router.navigate({ pathname: '/catalogue', params: { supplierId } })}
      />
      {last && (
        <View style={styles.buttons}>
          <OrderAgainButton order={last} variant="text" style={styles.button} />
          <Button
            variant="text"
            icon="star-outline"
            label={t('reorder.usual')}
            accessibilityLabel={t('reorder.usualFrom', { name })}
            onPress={() => router.push({ pathname: '/usual-items', params: { supplierId } })}
            style={styles.button}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: spacing.sm },
  button: { flexGrow: 1 },
});
