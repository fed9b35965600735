import { z } from 'zod';

export const deletionPreviewSchema = z
  .object({
    availableUzs: z.int(),
    pendingUzs: z.int(),
    blockers: z.array(
      z.enum(['payout', 'gift_order', 'service_request']).meta({ id: 'DeletionBlocker' }),
    ),
  })
  .meta({ id: 'DeletionPreview' });
export type DeletionPreview = z.output<typeof deletionPreviewSchema>;

export const previousAccountSchema = z
  .object({
    id: z.string(),
    confirmedCount: z.int(),
    finalBalanceUzs: z.int(),
    wasBlocked: z.boolean(),
    deletedAt: z.date(),
  })
  .meta({ id: 'PreviousAccount' });
export type PreviousAccount = z.output<typeof previousAccountSchema>;
