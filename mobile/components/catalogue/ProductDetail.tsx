import type { Product } from '@sro/domain/products/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import { formatMoney } from '@/utils/format';
import { Gallery } from './Gallery';
import { ProductPrograms } from './ProductPrograms';

export function ProductDetail({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation();
  const { name, unit, sku, barcode, description, imageUrls, orderMultiple: multiple } = product;

  return (
    <>
      {imageUrls.length > 0 && <Gallery name={name} urls={imageUrls} />}
      <Card>
        <Text variant="figure" role="heading" aria-level={2}>
          {name}
        </Text>
        <Text variant="total" color={colors.green} tabular>
          {formatMoney(product.price, product.currency)}{' '}
          <Text variant="secondary">{t('products.perUnit', { unit })}</Text>
        </Text>
        {product.archived && <Pill tone="danger" label={t('cart.archived')} />}
        {multiple > 1 && <Pill tone="info" label={t('products.multiplesOf', { multiple })} />}
        <View>
          <Text variant="secondary">{t('products.skuIs', { sku })}</Text>
          {barcode !== null && <Text variant="secondary">{t('products.barcodeIs', { barcode })}</Text>}
        </View>
      </Card>
      <ProductPrograms product={product} />
      {description !== '' && (
        <Card title={t('products.fields.description')}>
          <Text>{description}</Text>
        </Card>
      )}
    </>
  );
}
