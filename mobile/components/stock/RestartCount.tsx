import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { releasePhotos } from '@/services/photos/heldPhotos';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { countedIn, draftActions, selectDraft } from '@/store/reportDrafts';

/** The header's button that throws a half-done count away. */
export function RestartCount({ supplierId }: { supplierId: string }): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [asking, setAsking] = useState(false);
  const subject = { supplierId, form: 'count' } as const;
  const draft = useAppSelector((state) => selectDraft(state, subject));
  if (countedIn(draft) + draft.photoUrls.length === 0 && !draft.countedAt) return null;

  function restart(): void {
    setAsking(false);
    dispatch(draftActions.draftClosed({ subject }));
    void releasePhotos(draft.photoUrls);
  }

  return (
    <>
      <IconButton
        variant="header"
        icon="trash-outline"
        label={t('stock.sheet.clear')}
        onPress={() => setAsking(true)}
      />
      <Dialog
        danger
        visible={asking}
        title={t('stock.sheet.clearTitle')}
        message={t('stock.sheet.clearMessage')}
        confirmLabel={t('stock.sheet.clear')}
        onConfirm={restart}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
