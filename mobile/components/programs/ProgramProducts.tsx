import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useProductQuery } from '@/services/api/products';

/** Each name is a request, so they are shown a few at a time. */
const STEP = 8;

interface Props {
  ids: string[];
  onRemove?: (id: string) => void;
}

export function ProgramProducts({ ids, onRemove }: Props): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(STEP);
  return (
    <>
      {ids.slice(0, shown).map((id) => (
        <ProductLine key={id} id={id} onRemove={onRemove} />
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

function ProductLine({ id, onRemove }: { id: string } & Pick<Props, 'onRemove'>): ReactElement {
  const { t } = useTranslation();
  const { data: product, error } = useProductQuery(id);
  const name = product?.name ?? t(error ? 'common.loadFailed' : 'common.loading');
  return (
    <View style={styles.line}>
      <View style={styles.words}>
        <Text>{name}</Text>
        {product && <Text variant="caption">{`${product.sku} · ${product.unit}`}</Text>}
      </View>
      {onRemove && <IconButton icon="close" label={t('programs.form.remove', { name })} onPress={() => onRemove(id)} />}
    </View>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', alignItems: 'center' }, words: { flex: 1 } });
