import type { NewProgram, Program, ProgramRegistration } from '@sro/domain/programs/schemas';
import type { Review, StockReport } from '@sro/domain/stock/schemas';
import type { Member } from '../support/people';
import { drawShelf } from './drawShelf';
import { dateOf, DAY, type Step } from './planOrders';
import type { SeededSupplier } from './seedSupplier';

const STARTED_DAYS_AGO = 40;

interface Visit {
  daysAgo: number;
  /** Left out, it waits in the review queue. */
  verdict?: Review;
  gaps?: true;
  /** Sends the picture of the visit that many days ago once more. */
  samePhotoAs?: number;
  /** Days that it waited for a signal. */
  delay?: number;
}

const compliant: Review = { displayStatus: 'compliant' };
const gaps: Review = { displayStatus: 'non_compliant', reason: 'There are gaps on the shelf. Please fill it up.' };

/** By the outlet's place in the list. One is silent. */
const STORIES: Visit[][] = [
  [
    { daysAgo: 16, verdict: compliant },
    { daysAgo: 2, verdict: gaps, gaps: true },
  ],
  [{ daysAgo: 3, verdict: compliant }],
  [{ daysAgo: 9, verdict: gaps, gaps: true }, { daysAgo: 2 }],
  [
    { daysAgo: 15, verdict: compliant },
    { daysAgo: 1, samePhotoAs: 15 },
  ],
  [
    { daysAgo: 18, verdict: compliant },
    { daysAgo: 0.5, delay: 3, gaps: true },
  ],
  [{ daysAgo: 0.2 }],
  [],
];

/** Publishes a display program, and gives a function that plans an outlet's shelf photos and their verdicts. */
export async function seedDisplays(
  { owner, clerk, products }: SeededSupplier,
  now: number,
): Promise<(outlet: Member, place: number) => Step[]> {
  const offer: NewProgram = {
    type: 'display',
    title: 'Three full shelves',
    body: 'Keep three shelves of our drinks, faced up and with no gaps. Send a photo of all three every week.',
    rewardText: '£15 off for each month in order',
    productIds: products.slice(0, 5).map(({ id }) => id),
    start: dateOf(now - STARTED_DAYS_AGO * DAY),
    end: dateOf(now + 50 * DAY),
    status: 'active',
  };
  const { id: programId, supplierId } = await owner.api.post<Program>('/programs', offer);

  async function join({ api }: Member): Promise<void> {
    const { id } = await api.post<ProgramRegistration>(`/programs/${programId}/registrations`, {});
    await owner.api.patch(`/registrations/${id}`, { status: 'approved' });
  }

  async function report({ api, name }: Member, visit: Visit): Promise<void> {
    const picture = await drawShelf(`${name} ${visit.samePhotoAs ?? visit.daysAgo}`, visit.gaps);
    const photoUrls = [await api.upload('shelf', picture)];
    const countedAt = new Date(now - (visit.daysAgo + (visit.delay ?? 0)) * DAY).toISOString();
    const { id } = await api.post<StockReport>('/stock-reports', { supplierId, programId, photoUrls, countedAt });
    if (visit.verdict) await clerk.api.patch(`/stock-reports/${id}/review`, visit.verdict);
  }

  return (outlet, place) => [
    { at: now - (STARTED_DAYS_AGO - 2) * DAY, run: () => join(outlet) },
    ...(STORIES[place] ?? []).map((visit) => ({ at: now - visit.daysAgo * DAY, run: () => report(outlet, visit) })),
  ];
}
