import { z } from 'zod';

const queueSummarySchema = z
  .object({ count: z.int(), oldestAt: z.date().nullable() })
  .meta({ id: 'QueueSummary' });
export type QueueSummary = z.output<typeof queueSummarySchema>;

export const queuesSchema = z
  .object({
    installations: queueSummarySchema,
    installers: queueSummarySchema,
    payouts: queueSummarySchema,
    giftOrders: queueSummarySchema,
    serviceRequests: queueSummarySchema,
    chatThreads: queueSummarySchema,
  })
  .meta({ id: 'Queues' });
export type Queues = z.output<typeof queuesSchema>;
