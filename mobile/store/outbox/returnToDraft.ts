import { draftActions } from '../reportDrafts';
import type { AppThunk } from '../store';
import { withdraw } from './changeOutbox';
import type { OutboxItem, ReportWork } from './outboxSlice';

/** Moves a report back into its form, without what a refusal blamed. False if it may have been sent. */
export function returnToDraft({ id, body, draft, problem }: OutboxItem<ReportWork>): AppThunk<Promise<boolean>> {
  const blamed = new Set(problem?.errors?.map(({ pointer }) => pointer));
  const lines = body.lines.filter((_, index) => !blamed.has(`/lines/${index}/productId`));
  const returned = {
    counts: Object.fromEntries(lines.map(({ productId, qtyOnHand }) => [productId, String(qtyOnHand)])),
    photoUrls: body.photoUrls,
    note: body.note ?? '',
    countedAt: lines.length > 0 && !blamed.has('/countedAt') ? body.countedAt : undefined,
  };
  return async (dispatch) => {
    if (!(await dispatch(withdraw(id)))) return false;
    dispatch(draftActions.reportReturned({ subject: draft, returned }));
    return true;
  };
}
