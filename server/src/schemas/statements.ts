import { z } from 'zod';
import { monthSchema, regionIdSchema, searchSchema } from './fields.js';
import { pageQuerySchema } from './pagination.js';

/** Credits, debits and their parts are never negative; a balance can be. */
export const statementAmountsSchema = z
  .object({
    openingUzs: z.int(),
    bonusUzs: z.int(),
    creditAdjustmentUzs: z.int(),
    refundUzs: z.int(),
    creditUzs: z.int(),
    payoutUzs: z.int(),
    giftUzs: z.int(),
    debitAdjustmentUzs: z.int(),
    debitUzs: z.int(),
    closingUzs: z.int(),
  })
  .meta({ id: 'StatementAmounts' });
export type StatementAmounts = z.output<typeof statementAmountsSchema>;

export const statementSchema = z
  .object({
    id: z.string().describe('The id of the installer'),
    fullName: z.string(),
    phone: z.string(),
    regionName: z.string(),
    ...statementAmountsSchema.shape,
  })
  .meta({ id: 'Statement' });
export type Statement = z.output<typeof statementSchema>;

export const ledgerMovementSchema = z
  .object({
    id: z.string(),
    kind: z.enum(['bonus', 'credit_adjustment', 'refund', 'payout', 'gift', 'debit_adjustment']),
    title: z.string(),
    amountUzs: z.int(),
    effectiveAt: z.date(),
  })
  .meta({ id: 'LedgerMovement' });
export type LedgerMovement = z.output<typeof ledgerMovementSchema>;

export const statementMonthSchema = z.object({ month: monthSchema });

export const statementFilterSchema = statementMonthSchema.extend({
  search: searchSchema,
  regionId: regionIdSchema.optional(),
});
export type StatementFilter = z.output<typeof statementFilterSchema>;

export const statementQuerySchema = pageQuerySchema.extend(statementFilterSchema.shape);
export type StatementQuery = z.output<typeof statementQuerySchema>;

export const ledgerMovementQuerySchema = pageQuerySchema.extend(statementMonthSchema.shape);
export type LedgerMovementQuery = z.output<typeof ledgerMovementQuerySchema>;
