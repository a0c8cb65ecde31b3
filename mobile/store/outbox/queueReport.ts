import type { FieldError } from '@sro/domain/errors';
import { readCounts } from '@sro/domain/stock/readCounts';
import { NewStockReport } from '@sro/domain/stock/schemas';
import { check } from '@sro/domain/validation';
import { toServerTime } from '@/services/serverClock';
import { newId } from '@/utils/newId';
import { draftActions, selectDraft } from '../reportDrafts';
import type { AppThunk } from '../store';
import { queue } from './changeOutbox';
import type { ReportWork } from './outboxSlice';

/** Moves a draft into the outbox. A draft that the server would refuse stays, and its first fault is returned. */
export function queueReport(heading: ReportWork['draft']): AppThunk<Promise<FieldError | undefined>> {
  return async (dispatch, getState) => {
    const { counts, photoUrls, note, countedAt, observedAt = Date.now() } = selectDraft(getState(), heading);
    const id = newId();
    const checked = check(NewStockReport, {
      id,
      supplierId: heading.supplierId,
      programId: heading.programId,
      lines: readCounts(counts).lines,
      countedAt: countedAt ?? (await toServerTime(observedAt)),
      photoUrls,
      note,
    });
    if (!checked.ok) return checked.errors[0];
    const photos = { purpose: 'shelf', urls: photoUrls } as const;
    await dispatch(queue({ kind: 'stockReport', id, body: checked.value, draft: heading, photos }));
    dispatch(draftActions.draftClosed({ subject: heading }));
    return undefined;
  };
}
