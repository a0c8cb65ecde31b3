import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormField } from '@/components/ui/FormField';
import type { BusinessFieldsProps } from './businessForm';
import { PositionFields } from './PositionFields';
import { SupplierFields } from './SupplierFields';

export function BusinessFields({ form, onUploading }: BusinessFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormField
        control={form.control}
        name="name"
        label={t('onboarding.business.name')}
        autoCapitalize="words"
        autoComplete="organization"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('address')}
      />
      <FormField
        control={form.control}
        name="address"
        label={t('onboarding.business.address')}
        autoComplete="street-address"
        multiline
      />
      {form.getValues('kind') === 'supplier' ? (
        <SupplierFields form={form} onUploading={onUploading} />
      ) : (
        <PositionFields form={form} />
      )}
    </>
  );
}
