import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '@/components/ui/FormField';
import { fieldProps } from './fieldProps';

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  onSubmitEditing: () => void;
}

export function NameField<Values extends FieldValues, Output>(field: Props<Values, Output>): ReactElement {
  const { t } = useTranslation();
  return <FormField {...field} {...fieldProps.name} {...fieldProps.next} label={t('auth.name')} />;
}
