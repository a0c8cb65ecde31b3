import type { NewProduct } from '@sro/domain/products/schemas';
import type { ReactElement } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CategoryField } from '@/components/categories/CategoryField';
import { PhotoField } from '@/components/photos/PhotoField';
import { ScanButton } from '@/components/scanning/ScanButton';
import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import type { TypedProduct } from './productForm';

interface Props {
  form: UseFormReturn<TypedProduct, unknown, NewProduct>;
  currency: string;
  onUploading: (uploading: boolean) => void;
}

export function ProductFields({ form: { control, setFocus, setValue }, currency, onUploading }: Props): ReactElement {
  const { t } = useTranslation();
  const thenTo = (next: keyof TypedProduct): { returnKeyType: 'next'; onSubmitEditing: () => void } => ({
    returnKeyType: 'next',
    onSubmitEditing: () => setFocus(next),
  });

  return (
    <>
      <Card>
        <Controller
          control={control}
          name="imageUrls"
          render={({ field }) => (
            <PhotoField
              label={t('products.fields.imageUrls')}
              purpose="product"
              value={field.value}
              onChange={field.onChange}
              onBusyChange={onUploading}
            />
          )}
        />
        <FormField control={control} name="name" label={t('products.fields.name')} {...thenTo('sku')} />
        <FormField
          control={control}
          name="sku"
          label={t('products.fields.sku')}
          autoCapitalize="none"
          autoCorrect={false}
          {...thenTo('price')}
        />
        <FormField
          control={control}
          name="price"
          label={t('products.fields.price', { currency })}
          hint={t('products.fields.priceHint')}
          inputMode="decimal"
          {...thenTo('unit')}
        />
        <FormField
          control={control}
          name="unit"
          label={t('products.fields.unit')}
          hint={t('products.fields.unitHint')}
          autoCapitalize="none"
        />
      </Card>
      <Card title={t('products.optional')}>
        <Controller
          control={control}
          name="categoryId"
          render={({ field, fieldState }) => (
            <CategoryField value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
          )}
        />
        <FormField
          control={control}
          name="orderMultiple"
          label={t('products.fields.orderMultiple')}
          hint={t('products.fields.orderMultipleHint')}
          inputMode="numeric"
          {...thenTo('barcode')}
        />
        <FormField
          control={control}
          name="barcode"
          label={t('products.fields.barcode')}
          autoCapitalize="none"
          autoCorrect={false}
          {...thenTo('description')}
        />
        <ScanButton onScanned={(barcode) => setValue('barcode', barcode, { shouldDirty: true })} />
        <FormField control={control} name="description" label={t('products.fields.description')} multiline />
      </Card>
    </>
  );
}
