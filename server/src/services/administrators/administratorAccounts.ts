import { runInTransaction } from '../../database/transactions.js';
import { ApiError } from '../../errors/ApiError.js';
import type { User } from '../../models/User.js';
import type { Administrator, AdministratorInput } from '../../schemas/administrators.js';
import { describeChanges } from '../audit/describeChanges.js';
import { recordAuditEntry } from '../audit/recordAuditEntry.js';
import { revokeUserSessions } from '../auth/sessions.js';
import type { ServiceContext } from '../ServiceContext.js';
import { getAdministrator } from './administratorQueries.js';
import { createAdministrator } from './createAdministrator.js';
import { lockAdministrators } from './lockAdministrators.js';

export function addAdministrator(
  context: ServiceContext,
  actorId: string,
  input: AdministratorInput,
): Promise<Administrator> {
  return runInTransaction(async () => {
    const { id, fullName, phone } = await createAdministrator(context, input);
    await recordAuditEntry(context, {
      actorId,
      action: 'administrator.create',
      targetId: id,
      newValues: { fullName, phone },
    });
    return getAdministrator(id);
  });
}

async function changeAccountState(
  context: ServiceContext,
  actorId: string,
  administrator: User,
  accountState: 'active' | 'blocked',
): Promise<void> {
  if (administrator.accountState === accountState) {
    throw new ApiError('state_conflict', `accountState is already ${accountState}`);
  }
  await recordAuditEntry(context, {
    actorId,
    action: accountState === 'active' ? 'administrator.enable' : 'administrator.disable',
    targetId: administrator.id,
    ...describeChanges(administrator, { accountState }),
  });
  await administrator.update({ accountState });
}

export function disableAdministrator(
  context: ServiceContext,
  actorId: string,
  administratorId: string,
): Promise<Administrator> {
  return runInTransaction(async () => {
    const { target, activeCount } = await lockAdministrators(actorId, administratorId);
    if (target.accountState === 'active' && activeCount === 1) {
      throw new ApiError(
        'last_administrator',
        `Administrator ${administratorId} is the only active one`,
      );
    }
    await changeAccountState(context, actorId, target, 'blocked');
    await revokeUserSessions(context, target);
    return getAdministrator(administratorId);
  });
}

export function enableAdministrator(
  context: ServiceContext,
  actorId: string,
  administratorId: string,
): Promise<Administrator> {
  return runInTransaction(async () => {
    const { target } = await lockAdministrators(actorId, administratorId);
    await changeAccountState(context, actorId, target, 'active');
    return getAdministrator(administratorId);
  });
}
