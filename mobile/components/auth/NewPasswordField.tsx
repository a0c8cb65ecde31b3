import { limits } from '@sro/domain/limits';
import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '@/components/ui/FormField';
import { fieldProps } from './fieldProps';

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  onSubmit: () => void;
}

export function NewPasswordField<Values extends FieldValues, Output>({
  onSubmit,
  ...field
}: Props<Values, Output>): ReactElement {
  const { t } = useTranslation();
  return (
    <FormField
      {...field}
      {...fieldProps.newPassword}
      label={t('auth.newPassword')}
      hint={t('auth.passwordHint', { min: limits.passwordMin })}
      returnKeyType="go"
      onSubmitEditing={onSubmit}
    />
  );
}
