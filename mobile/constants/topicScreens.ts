import type { Topic } from '@sro/domain/notifications/schemas';
import type { Side } from '@sro/domain/organizations/schemas';
import type { SectionName } from './sections';

/** Where each topic's news is looked at: its section, and each side's route that a record's id is added to. */
export const topicScreens: Record<Topic, { section: SectionName } & Record<Side, string>> = {
  orders: { section: 'orders', outlet: '/order/', supplier: '/order/' },
  reviews: { section: 'stock', outlet: '/stock-report/', supplier: '/monitor-report/' },
  chat: { section: 'issues', outlet: '/issue/', supplier: '/issue/' },
};
