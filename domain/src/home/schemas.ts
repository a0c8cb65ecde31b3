import { z } from 'zod';

export const HomeCounts = z.object({
  pendingRegistrations: z.number(),
  /** Those that arrived in the last 7 days. */
  recentStockReports: z.number(),
});
export type HomeCounts = z.infer<typeof HomeCounts>;
