import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Problem } from '@sro/domain/errors';
import type { NewOrder } from '@sro/domain/orders/schemas';
import type { NewStockReport } from '@sro/domain/stock/schemas';
import type { Answers, NewSurveyResponse } from '@sro/domain/surveys/schemas';
import type { UploadPurpose } from '@sro/domain/uploads/schemas';
import type { Cart } from '../carts';
import type { ReportSubject } from '../reportDrafts';

interface WorkOf<Kind, Body, Draft> {
  kind: Kind;
  /** Also the record's id at the server, which is what makes sending it twice harmless. */
  id: string;
  body: Body;
  /** What the person saw, to show while it waits and to edit. */
  draft: Draft & { supplierId: string; supplierName: string };
  /** The held photos whose addresses the body names. They are uploaded first. */
  photos?: { purpose: UploadPurpose; urls: string[] };
}

export type OrderWork = WorkOf<'order', NewOrder, { currency: string; total: string; cart: Cart }>;
export type ReportWork = WorkOf<'stockReport', NewStockReport, ReportSubject & { programTitle?: string }>;

export type SurveyWork = WorkOf<'surveyResponse', NewSurveyResponse & { answers: Answers }, { title: string }>;

/** A new kind also joins `workKinds` and `QueuedItem`. */
export type Work = OrderWork | SurveyWork | ReportWork;

export type OutboxItem<Kind extends Work = Work> = Kind & {
  queuedAt: string;
  /** The business that it was made for, which the person may leave before it is sent. */
  orgId?: string;
  /** `sent` may have arrived, so it can be neither edited nor withdrawn. */
  state: 'waiting' | 'sent' | 'refused';
  problem?: Problem;
  /** The photos that the server has, which a retry skips. */
  uploaded?: string[];
};

/** A mirror of what is on disk. Change it through `changeOutbox`. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: [] as OutboxItem[],
  reducers: { outboxSaved: (_, { payload }: PayloadAction<OutboxItem[]>) => payload },
});

export const { outboxSaved } = outboxSlice.actions;

export function selectWaitingCount({ outbox }: { outbox: OutboxItem[] }): number {
  return outbox.filter(({ state }) => state !== 'refused').length;
}
