import type { StockStatus } from '@sro/domain/stock/statusSchemas';
import { i18n } from '@/constants/translations/i18n';
import { releasePhotos } from '@/services/photos/heldPhotos';
import { toast } from '@/utils/toast';
import { displayDraftsIn, draftActions, selectDraft } from './reportDrafts';
import type { AppThunk } from './store';

/** A display that takes no more photos has no form left, from which its draft could be sent or cleared. */
export function dropClosedDisplays(statuses: readonly StockStatus[]): AppThunk {
  const open = new Set<string | undefined>(
    statuses.flatMap(({ displays }) => displays.map(({ programId }) => programId)),
  );
  return (dispatch, getState) => {
    for (const subject of displayDraftsIn(getState().reportDrafts)) {
      if (open.has(subject.programId)) continue;
      const { photoUrls } = selectDraft(getState(), subject);
      dispatch(draftActions.draftClosed({ subject }));
      void releasePhotos(photoUrls);
      if (photoUrls.length > 0) toast.info(i18n.t('stock.display.draftDropped'));
    }
  };
}
