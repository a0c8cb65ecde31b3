import type { Product } from '@sro/domain/products/schemas';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes } from '@/constants/theme';
import { useProductQuery } from '@/services/api/products';

/** Each name is a request, so they are shown a few at a time. */
const STEP = 8;

interface Props {
  ids: string[];
  /** An outlet's saved catalogue. Its products need no request, and open to be ordered. */
  onSale?: readonly Product[];
  onRemove?: (id: string) => void;
}

export function ProgramProducts({ ids, onSale, onRemove }: Props): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(STEP);
  return (
    <>
      {ids.slice(0, shown).map((id) => (
        <ProductLine key={id} id={id} saved={onSale?.find((product) => product.id === id)} onRemove={onRemove} />
      ))}
      {ids.length > shown && (
        <Button
          variant="text"
          label={t('programs.moreProducts', { left: ids.length - shown })}
          onPress={() => setShown(shown + STEP)}
        />
      )}
    </>
  );
}

function ProductLine({ id, saved, onRemove }: { id: string; saved?: Product } & Pick<Props, 'onRemove'>): ReactElement {
  const { t } = useTranslation();
  const { data, error } = useProductQuery(id, { skip: saved !== undefined });
  const product = saved ?? data;
  const name = product?.name ?? t(error ? 'common.loadFailed' : 'common.loading');
  const words = (
    <View style={styles.words}>
      <Text>{name}</Text>
      {product && <Text variant="caption">{`${product.sku} · ${product.unit}`}</Text>}
    </View>
  );

  if (saved) {
    return (
      <Touchable onPress={() => router.push(`/product/${id}?supplierId=${saved.supplierId}`)} style={styles.line}>
        {words}
        <Icon name="chevron-forward" size={18} />
      </Touchable>
    );
  }
  return (
    <View style={styles.line}>
      {words}
      {onRemove && <IconButton icon="close" label={t('programs.form.remove', { name })} onPress={() => onRemove(id)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
});
