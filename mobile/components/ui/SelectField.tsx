import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from './Field';
import { OptionSheet, type Choice } from './OptionSheet';
import { PickerField } from './PickerField';

export function SelectField<Value>({
  options,
  value,
  onChange,
  placeholder,
  ...field
}: FieldProps & Choice<Value> & { placeholder?: string }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerField
        {...field}
        text={options.find((option) => option.value === value)?.label}
        placeholder={placeholder ?? t('common.choose')}
        icon="chevron-down"
        onPress={() => setOpen(true)}
      />
      <OptionSheet
        visible={open}
        title={field.label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
