import type { Issue } from '@sro/domain/issues/schemas';
import type { Badges } from '@sro/domain/notifications/schemas';
import type { OrderSummary } from '@sro/domain/orders/schemas';
import type { Member } from '../support/people';
import { DAY, type Step } from './planOrders';
import type { SeededSupplier } from './seedSupplier';

const MINUTES_APART = 7;

/** All invented. The outlet writes first, and the two take turns. */
const conversations = [
  {
    subject: 'Two cases arrived damaged',
    daysAgo: 9,
    isAboutOrder: true,
    isClosed: true,
    lines: [
      'Two cases in the last delivery were crushed on one side.',
      'Sorry about that. Can any of it still be sold?',
      'No, they have leaked through.',
      'We will bring two new cases on the next round, at no charge.',
      'They came this morning. Thank you!',
    ],
  },
  {
    subject: 'Earlier deliveries on Fridays',
    daysAgo: 1,
    lines: [
      'Could the van come before nine on Fridays? The street is shut for the market after that.',
      'That should work. Is half past eight all right?',
    ],
  },
  {
    subject: 'Question about my last order',
    daysAgo: 0.1,
    isAboutOrder: true,
    lines: [
      'Can I still add a case to this order?',
      'Place a second one, and we will send the two together.',
      'Will the discount apply to both?',
    ],
  },
];

/** Gives each of the first few outlets two of the conversations. Each side has read up to its own last message. */
export function planConversations(
  { owner, clerk }: SeededSupplier,
  outlet: Member,
  place: number,
  now: number,
): Step[] {
  const supplierId = clerk.organization.id;
  const own =
    place < conversations.length
      ? conversations.filter((_, index) => (index + 1) % conversations.length !== place)
      : [];
  return own.flatMap(({ subject, daysAgo, isAboutOrder, isClosed, lines }) => {
    const start = now - daysAgo * DAY;
    let path = '';
    async function open(): Promise<void> {
      const [order] = isAboutOrder ? await outlet.api.list<OrderSummary>('/orders', { supplierId }) : [];
      path = `/issues/${(await outlet.api.post<Issue>('/issues', { supplierId, subject, orderId: order?.id })).id}`;
    }
    const turns = lines.map((text, turn) => async (): Promise<void> => {
      const [writer, readers] = turn % 2 === 0 ? [outlet, [outlet]] : [clerk, [clerk, owner]];
      await writer.api.post(`${path}/messages`, { text });
      for (const { api } of isClosed ? [outlet, clerk, owner] : readers)
        await api.post(`${path}/read`, { timetoken: turn + 1 });
    });
    const close = async (): Promise<void> => void (await clerk.api.patch(path, { status: 'closed' }));
    const runs = [open, ...turns, ...(isClosed ? [close] : [])];
    return runs.map((run, index) => ({ at: start + index * MINUTES_APART * 60_000, run }));
  });
}

/** Leaves only the last two days' news on a person's badges. */
export function planCatchingUp({ api }: Member, now: number): Step {
  return {
    at: now - 2 * DAY,
    async run(): Promise<void> {
      const { upTo } = await api.get<Badges>('/badges');
      for (const topic of ['orders', 'reviews']) await api.post('/badges/seen', { topic, upTo });
    },
  };
}
