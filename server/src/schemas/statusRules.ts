import { z } from 'zod';
import { MAX_BONUS_PCT, MAX_STATUS_THRESHOLD } from '../config/limits.js';
import { statusLevelSchema } from './enums.js';

export const statusRuleSchema = z
  .object({
    level: statusLevelSchema,
    minConfirmed: z.int().min(0).max(MAX_STATUS_THRESHOLD),
    bonusMultiplierPct: z.int().min(0).max(MAX_BONUS_PCT),
  })
  .meta({ id: 'StatusRule' });
export type StatusRuleView = z.output<typeof statusRuleSchema>;

export const statusRulesInputSchema = z
  .object({ items: z.array(statusRuleSchema) })
  .meta({ id: 'StatusRulesInput' });
