import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { OptionSheet, type Choice } from './OptionSheet';

export interface Sorting<Sort> {
  sort: Sort;
  direction: 'asc' | 'desc';
}

interface Props<Sort> {
  options: Choice<Sort>['options'];
  value: Sorting<Sort>;
  onChange: (sorting: Sorting<Sort>) => void;
}

export function reversed<Sort>({ sort, direction }: Sorting<Sort>): Sorting<Sort> {
  return { sort, direction: direction === 'asc' ? 'desc' : 'asc' };
}

export function SortControl<Sort>({ options, value, onChange }: Props<Sort>): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const name = options.find((option) => option.value === value.sort)?.label;
  return (
    <View style={styles.line}>
      <Button variant="text" label={t('common.sort.by', { name })} onPress={() => setOpen(true)} style={styles.name} />
      <IconButton
        variant="tinted"
        icon={value.direction === 'asc' ? 'arrow-up' : 'arrow-down'}
        label={t(`common.sort.${value.direction}`)}
        onPress={() => onChange(reversed(value))}
      />
      <OptionSheet
        visible={open}
        title={t('common.sort.title')}
        options={options}
        value={value.sort}
        onChange={(sort) => onChange({ ...value, sort })}
        onClose={() => setOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, marginLeft: 'auto' },
  name: { flexShrink: 1 },
});
