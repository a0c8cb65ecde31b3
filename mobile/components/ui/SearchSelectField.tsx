import { matchesSearch, searchText, searchWords } from '@sro/domain/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import type { FieldProps } from './Field';
import { List } from './List';
import type { Choice } from './OptionSheet';
import { PickerField } from './PickerField';
import { Row } from './Row';
import { SearchBox } from './SearchBox';
import { Sheet } from './Sheet';

/** A SelectField for more choices than anyone would scroll through. */
export function SearchSelectField({ options, value, onChange, ...field }: FieldProps & Choice<string>): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const [search, setSearch] = useState('');
  const words = searchWords(search);
  const matches = open
    ? options.filter((option) => matchesSearch(searchText(option.label, option.subtitle), words))
    : [];

  function close(): void {
    setOpen(false);
    setSearch('');
  }

  return (
    <>
      <PickerField
        {...field}
        text={options.find((option) => option.value === value)?.label}
        placeholder={t('common.choose')}
        icon="chevron-down"
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={field.label} scroll={false} onClose={close}>
        <View style={styles.search}>
          <SearchBox value={search} onChangeText={setSearch} placeholder={t('common.search')} />
        </View>
        <List
          variant="rows"
          items={matches}
          keyOf={(option) => option.value}
          empty={{ icon: 'search-outline', title: t('common.noMatch') }}
          renderItem={(option) => (
            <Row
              title={option.label}
              subtitle={option.subtitle}
              selected={option.value === value}
              onPress={() => {
                close();
                onChange(option.value);
              }}
            />
          )}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ search: { padding: spacing.lg, paddingBottom: 0 } });
