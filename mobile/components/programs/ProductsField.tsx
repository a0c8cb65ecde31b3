import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { List } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import { SearchBox } from '@/components/ui/SearchBox';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/theme';
import { useDebounced } from '@/hooks/useDebounced';
import { itemsOf } from '@/services/api/pagedList';
import { useProductsInfiniteQuery } from '@/services/api/products';
import { ProgramProducts } from './ProgramProducts';

interface Props {
  value: string[];
  onChange: (ids: string[]) => void;
  error?: string;
}

export function ProductsField({ value, onChange, error }: Props): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const [search, setSearch] = useState('');
  const q = useDebounced(search.trim());
  const query = useProductsInfiniteQuery({ q, archived: false }, { skip: !open });
  const close = (): void => setOpen(false);
  const toggle = (id: string): void =>
    onChange(value.includes(id) ? value.filter((other) => other !== id) : [...value, id]);

  return (
    <Field label={t('programs.products')} error={error}>
      <ProgramProducts ids={value} onRemove={toggle} />
      <Button variant="outlined" icon="add" label={t('programs.form.chooseProducts')} onPress={() => setOpen(true)} />
      <Sheet
        visible={open}
        title={t('programs.form.chooseProducts')}
        scroll={false}
        onClose={close}
        footer={<Button label={t('programs.form.chosen', { chosen: value.length })} onPress={close} />}
      >
        <View style={styles.search}>
          <SearchBox value={search} onChangeText={setSearch} placeholder={t('common.search')} />
        </View>
        <List
          variant="rows"
          query={query}
          items={itemsOf(query.currentData)}
          filtered={q !== ''}
          empty={{ icon: 'cube-outline', title: t('programs.form.noProducts') }}
          renderItem={({ id, name, sku }) => (
            <Row title={name} subtitle={sku} multiple selected={value.includes(id)} onPress={() => toggle(id)} />
          )}
        />
      </Sheet>
    </Field>
  );
}

const styles = StyleSheet.create({ search: { padding: spacing.lg, paddingBottom: 0 } });
