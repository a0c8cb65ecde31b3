import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { PickerField } from '@/components/ui/PickerField';
import { useCategoriesQuery } from '@/services/api/categories';
import { errorText } from '@/utils/errorText';
import { CategoryDialog } from './CategoryDialog';

interface Props {
  value: string | null;
  onChange: (categoryId: string | null) => void;
  error?: string;
}

/** Picks one of the supplier's categories, or makes one without leaving the form. */
export function CategoryField({ value, onChange, error }: Props): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState<'choices' | 'new' | null>(null);
  const { data: categories = [], error: loadError } = useCategoriesQuery();
  const label = t('products.fields.category');
  const options = [
    { value: null, label: t('products.noCategory') },
    ...categories.map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    <>
      <PickerField
        label={label}
        error={error ?? (loadError && errorText(loadError))}
        text={options.find((option) => option.value === value)?.label}
        placeholder={t('common.choose')}
        icon="chevron-down"
        onPress={() => setOpen('choices')}
      />
      <OptionSheet
        visible={open === 'choices'}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setOpen(null)}
        footer={
          <Button variant="outlined" icon="add" label={t('products.categories.new')} onPress={() => setOpen('new')} />
        }
      />
      {open === 'new' && (
        <CategoryDialog
          onSaved={({ id }) => {
            setOpen(null);
            onChange(id);
          }}
          onClose={() => setOpen(null)}
        />
      )}
    </>
  );
}
