import type { Product } from '@sro/domain/products/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useAction } from '@/hooks/useAction';
import { useUpdateProductMutation } from '@/services/api/products';

export function ArchiveButton({ product, onArchived }: { product: Product; onArchived: () => void }): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const [update] = useUpdateProductMutation();
  const { run, busy } = useAction(update, { success: t('products.archivedDone'), onDone: onArchived });

  return (
    <>
      <Button
        variant="outlined"
        danger
        icon="archive-outline"
        label={t('products.archiveProduct')}
        onPress={() => setAsking(true)}
      />
      <Dialog
        visible={asking}
        title={t('products.archiveTitle', { name: product.name })}
        message={t('products.archiveMessage')}
        confirmLabel={t('products.archive')}
        danger
        busy={busy}
        onConfirm={() => void run({ id: product.id, archived: true })}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
