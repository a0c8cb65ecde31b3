import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { List } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import { SearchBox } from '@/components/ui/SearchBox';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/theme';
import { useDebounced } from '@/hooks/useDebounced';
import { itemsOf } from '@/services/api/pagedList';
import { useProductsInfiniteQuery } from '@/services/api/products';

interface Props {
  visible: boolean;
  title: string;
  chosen: string[];
  multiple?: boolean;
  footer?: ReactNode;
  onPress: (id: string) => void;
  onClose: () => void;
}

/** A supplier picks from its own products, which the server searches. */
export function ProductSheet({ chosen, multiple, onPress, ...sheet }: Props): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const q = useDebounced(search.trim());
  const query = useProductsInfiniteQuery({ q, archived: false }, { skip: !sheet.visible });
  return (
    <Sheet {...sheet} scroll={false}>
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
          <Row
            title={name}
            subtitle={sku}
            multiple={multiple}
            selected={chosen.includes(id)}
            onPress={() => onPress(id)}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { padding: spacing.lg, paddingBottom: 0 } });
