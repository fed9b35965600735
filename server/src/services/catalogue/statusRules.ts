import { selectRows } from '../../database/queries.js';
import { runInTransaction } from '../../database/transactions.js';
import { ApiError } from '../../errors/ApiError.js';
import { STATUS_LEVELS, StatusRule, type StatusLevel } from '../../models/StatusRule.js';
import { User } from '../../models/User.js';
import type { StatusRuleView } from '../../schemas/statusRules.js';
import { USER_ROW_LOCK } from '../accounts/accountGuards.js';
import { recordAuditEntry } from '../audit/recordAuditEntry.js';
import { createNotifications } from '../notifications/createNotification.js';
import type { ServiceContext } from '../ServiceContext.js';

export function listStatusRules(): Promise<StatusRuleView[]> {
  return StatusRule.findAll({ order: ['minConfirmed'], raw: true });
}

export async function getStatusPct(level: StatusLevel): Promise<number> {
  const rule = await StatusRule.findByPk(level, { rejectOnEmpty: true });
  return rule.bonusMultiplierPct;
}

/** Derives the level of one installer, or of all without `userId`. The rows must be locked. */
export async function recomputeStatusLevels(
  context: ServiceContext,
  userId?: string,
): Promise<void> {
  const changes = await selectRows<{ statusLevel: StatusLevel; activeUserIds: string[] }>(
    `WITH changed_users AS (
       UPDATE users u SET status_level = rule.level
       FROM (
         SELECT level, int4range(min_confirmed, lead(min_confirmed) OVER (ORDER BY min_confirmed)) AS counts
         FROM status_rules
       ) rule
       WHERE rule.counts @> u.confirmed_count AND u.status_level <> rule.level
         AND ($userId::uuid IS NULL OR u.id = $userId)
       RETURNING u.id, u.status_level, u.account_state)
     SELECT status_level AS "statusLevel", array_agg(id) AS "activeUserIds"
     FROM changed_users WHERE account_state = 'active' GROUP BY status_level`,
    { userId },
  );
  for (const { statusLevel, activeUserIds } of changes) {
    await createNotifications(context, activeUserIds, {
      type: 'status_level_changed',
      statusLevel,
    });
  }
}

function assertAscendingThresholds(rules: StatusRuleView[]): void {
  const [bronze, silver, gold] = STATUS_LEVELS.map(
    (level) => rules.find((rule) => rule.level === level)?.minConfirmed,
  );
  if (rules.length !== STATUS_LEVELS.length || bronze !== 0 || !silver || !gold || gold <= silver) {
    throw new ApiError(
      'invalid_status_rules',
      `items needs one rule per level with minConfirmed ascending from 0, got ${bronze}, ${silver}, ${gold}`,
    );
  }
}

export function updateStatusRules(
  context: ServiceContext,
  actorId: string,
  rules: StatusRuleView[],
): Promise<StatusRuleView[]> {
  assertAscendingThresholds(rules);
  return runInTransaction(async () => {
    // Without these locks, a concurrent approval could derive its level from the previous rules.
    // A payout batch also locks in id order, so the two cannot deadlock.
    await User.findAll({
      attributes: ['id'],
      where: { role: 'installer' },
      order: ['id'],
      lock: USER_ROW_LOCK,
      raw: true,
    });

    const previousRules = await listStatusRules();
    for (const { level, ...values } of rules) await StatusRule.update(values, { where: { level } });
    await recomputeStatusLevels(context);

    const updatedRules = await listStatusRules();
    await recordAuditEntry(context, {
      actorId,
      action: 'status_rules.update',
      oldValues: { rules: previousRules },
      newValues: { rules: updatedRules },
    });
    return updatedRules;
  });
}
