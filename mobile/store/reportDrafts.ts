import { createSlice, weakMapMemoize, type PayloadAction } from '@reduxjs/toolkit';

/** Which form a draft belongs to. A supplier has one count, and a photo report for each display program or for none. */
export interface ReportSubject {
  supplierId: string;
  form: 'count' | 'display';
  programId?: string;
}

interface ReportDraft {
  /** By product, as typed. */
  counts: Record<string, string>;
  photoUrls: string[];
  note: string;
  /** The device's time at the last count typed or, with no counts, the last photo added. */
  observedAt?: number;
  /** A count that is taken back from the outbox to mend a slip keeps the time that it was made. */
  countedAt?: string;
}

type Drafts = Record<string, ReportDraft>;
type DraftAction<Fields = unknown> = PayloadAction<{ subject: ReportSubject } & Fields>;

const emptyDraft: ReportDraft = { counts: {}, photoUrls: [], note: '' };

const keyOf = ({ supplierId, form, programId = '' }: ReportSubject): string => `${supplierId}/${form}/${programId}`;

function draftOf(drafts: Drafts, subject: ReportSubject): ReportDraft {
  return (drafts[keyOf(subject)] ??= { counts: {}, photoUrls: [], note: '' });
}

const isFilled = (text: string): boolean => text.trim() !== '';

// Several parts of the screen ask at each keystroke, and a sheet can hold thousands of counts.
const filledIn = weakMapMemoize((counts: ReportDraft['counts']) => Object.values(counts).filter(isFilled).length);

export function countedIn({ counts }: ReportDraft): number {
  return filledIn(counts);
}

export const reportDrafts = createSlice({
  name: 'reportDrafts',
  initialState: {} as Drafts,
  reducers: {
    countTyped(drafts, { payload }: DraftAction<{ productId: string; text: string; at: number }>) {
      const draft = draftOf(drafts, payload.subject);
      draft.counts[payload.productId] = payload.text;
      draft.observedAt = payload.at;
    },
    photosChanged(drafts, { payload }: DraftAction<{ photoUrls: string[]; at: number }>) {
      const draft = draftOf(drafts, payload.subject);
      draft.photoUrls = payload.photoUrls;
      if (!Object.values(draft.counts).some(isFilled)) draft.observedAt = payload.at;
    },
    noteTyped(drafts, { payload }: DraftAction<{ note: string }>) {
      draftOf(drafts, payload.subject).note = payload.note;
    },
    /** A report comes back from the outbox. Whatever has been entered since is newer, and wins. */
    reportReturned(drafts, { payload: { subject, returned } }: DraftAction<{ returned: ReportDraft }>) {
      const since = drafts[keyOf(subject)] ?? emptyDraft;
      const newer = Object.entries(since.counts).filter(([, text]) => isFilled(text));
      drafts[keyOf(subject)] = {
        ...(newer.length > 0 ? since : returned),
        counts: { ...returned.counts, ...Object.fromEntries(newer) },
        photoUrls: [...returned.photoUrls, ...since.photoUrls],
        note: [returned.note, since.note].filter(Boolean).join('\n'),
      };
    },
    draftClosed(drafts, { payload }: DraftAction) {
      delete drafts[keyOf(payload.subject)];
    },
  },
});

export const draftActions = reportDrafts.actions;

/** The subjects of the drafts that are for a display program. */
export function displayDraftsIn(drafts: Drafts): ReportSubject[] {
  return Object.keys(drafts).flatMap((key) => {
    const [supplierId = '', , programId] = key.split('/');
    return programId ? [{ supplierId, form: 'display', programId } as const] : [];
  });
}

export function selectDraft(state: { reportDrafts: Drafts }, subject: ReportSubject): ReportDraft {
  return state.reportDrafts[keyOf(subject)] ?? emptyDraft;
}
