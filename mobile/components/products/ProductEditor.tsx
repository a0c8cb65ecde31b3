import type { Problem } from '@sro/domain/errors';
import type { NewProduct, Product } from '@sro/domain/products/schemas';
import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { Screen } from '@/components/ui/Screen';
import { useAction } from '@/hooks/useAction';
import { useMergedChanges } from '@/hooks/useMergedChanges';
import { useSession } from '@/hooks/useSession';
import { useZodForm } from '@/hooks/useZodForm';
import { useCreateProductMutation, useUpdateProductMutation } from '@/services/api/products';
import { errorText } from '@/utils/errorText';
import { newId } from '@/utils/newId';
import { ArchiveButton } from './ArchiveButton';
import { ArchivedNotice } from './ArchivedNotice';
import { ProductFields } from './ProductFields';
import { changedFields, productForm, typedProduct } from './productForm';

/** Edits `product`, or makes a new one without it. */
export function ProductEditor({ product }: { product: Product | undefined }): ReactElement {
  const { t } = useTranslation();
  const currency = useSession().organization?.currency ?? '';
  const [id] = useState(() => product?.id ?? newId());
  const [saved, setSaved] = useState(false);
  const [uploading, setUploading] = useState(false);
  const form = useZodForm(productForm(currency), typedProduct(product));
  const { isDirty } = form.formState;

  // Leaves only after a render in which the guard has stood down.
  useEffect(() => {
    if (saved) router.dismissTo('/products');
  }, [saved]);

  function showTakenSku(problem: Problem): boolean {
    if (problem.code !== 'sku-taken') return false;
    form.setError('sku', { message: errorText(problem) }, { shouldFocus: true });
    return true;
  }

  const outcome = { form, success: t('products.saved'), onDone: () => setSaved(true) };
  const update = useAction(useUpdateProductMutation()[0], { ...outcome, onRefused: showTakenSku });
  const create = useAction(useCreateProductMutation()[0], {
    ...outcome,
    onRefused: (problem) => {
      if (problem.code !== 'id-reused') return showTakenSku(problem);
      // An earlier try arrived though its answer did not, and the form has changed since.
      void form.handleSubmit((values) => update.run({ ...values, id }))();
      return true;
    },
  });

  const busy = create.busy || update.busy;
  useMergedChanges({
    form,
    stored: typedProduct(product),
    version: product?.version,
    quotable: ['name', 'sku', 'unit', 'price', 'barcode', 'orderMultiple'],
    paused: busy || saved,
  });

  function save(values: NewProduct): void {
    if (!product) return void create.run({ ...values, id });
    const changes = changedFields(product, values);
    if (Object.keys(changes).length === 0) setSaved(true);
    else void update.run({ ...changes, id, ifMatch: product.version });
  }

  return (
    <Screen
      section="products"
      title={t(product ? 'products.edit' : 'products.new')}
      back
      footer={
        <Button
          label={t('products.save')}
          busy={busy}
          disabled={uploading}
          onPress={() => void form.handleSubmit(save)()}
        />
      }
    >
      {product?.archived && <ArchivedNotice product={product} />}
      <ProductFields form={form} currency={currency} onUploading={setUploading} />
      {product && !product.archived && <ArchiveButton product={product} onArchived={() => setSaved(!isDirty)} />}
      <DiscardGuard when={(isDirty || uploading) && !saved} />
    </Screen>
  );
}
