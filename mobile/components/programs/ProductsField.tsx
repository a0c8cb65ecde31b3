import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProductSheet } from '@/components/products/ProductSheet';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { ProgramProducts } from './ProgramProducts';

interface Props {
  value: string[];
  onChange: (ids: string[]) => void;
  error?: string;
}

export function ProductsField({ value, onChange, error }: Props): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const toggle = (id: string): void =>
    onChange(value.includes(id) ? value.filter((other) => other !== id) : [...value, id]);

  return (
    <Field label={t('programs.products')} error={error}>
      <ProgramProducts ids={value} onRemove={toggle} />
      <Button variant="outlined" icon="add" label={t('programs.form.chooseProducts')} onPress={() => setOpen(true)} />
      <ProductSheet
        visible={open}
        title={t('programs.form.chooseProducts')}
        multiple
        chosen={value}
        onPress={toggle}
        onClose={close}
        footer={<Button label={t('programs.form.chosen', { chosen: value.length })} onPress={close} />}
      />
    </Field>
  );
}
