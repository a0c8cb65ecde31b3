import type { Product } from '@sro/domain/products/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAction } from '@/hooks/useAction';
import { useUpdateProductMutation } from '@/services/api/products';

export function ArchivedNotice({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation();
  const [update] = useUpdateProductMutation();
  const { run, busy } = useAction(update, { success: t('products.restoredDone') });
  return (
    <Notice tone="warning" message={t('products.archivedNotice')}>
      <Button
        variant="outlined"
        label={t('products.restore')}
        busy={busy}
        onPress={() => void run({ id: product.id, archived: false })}
      />
    </Notice>
  );
}
