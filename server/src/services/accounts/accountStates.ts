import { runInTransaction } from '../../database/transactions.js';
import { ApiError } from '../../errors/ApiError.js';
import type { AuditAction } from '../../models/AuditEntry.js';
import type { AccountState } from '../../models/User.js';
import type { InstallerDetail } from '../../schemas/users.js';
import { describeChanges } from '../audit/describeChanges.js';
import { recordAuditEntry } from '../audit/recordAuditEntry.js';
import { createNotification } from '../notifications/createNotification.js';
import type { ServiceContext } from '../ServiceContext.js';
import { releaseTakenRequests } from '../serviceRequests/releaseRequest.js';
import { lockInstaller } from './accountGuards.js';
import { getInstallerDetail } from './installerQueries.js';
import { updateRegionRoom } from './updateRegionRoom.js';

interface Transition {
  action: AuditAction;
  sourceStates: AccountState[];
  targetState: AccountState;
  reason: string | null;
}

async function applyTransition(
  context: ServiceContext,
  actorId: string,
  userId: string,
  transition: Transition,
): Promise<void> {
  const { action, sourceStates, targetState, reason } = transition;
  const user = await lockInstaller(userId);
  if (!sourceStates.includes(user.accountState)) {
    throw new ApiError(
      'state_conflict',
      `accountState ${user.accountState} cannot become ${targetState}`,
    );
  }
  const values = { accountState: targetState, stateReason: reason };
  await recordAuditEntry(context, {
    actorId,
    action,
    targetId: userId,
    installerId: userId,
    ...describeChanges(user, values),
  });
  await user.update(values);
  updateRegionRoom(context, user, user.regionId);
}

/** Also undoes a rejection or a block. */
export function activateInstaller(
  context: ServiceContext,
  actorId: string,
  userId: string,
): Promise<InstallerDetail> {
  return runInTransaction(async () => {
    await applyTransition(context, actorId, userId, {
      action: 'installer.activate',
      sourceStates: ['pending', 'rejected', 'blocked'],
      targetState: 'active',
      reason: null,
    });
    await createNotification(context, userId, { type: 'account_activated' });
    return getInstallerDetail(userId);
  });
}

export function rejectInstaller(
  context: ServiceContext,
  actorId: string,
  userId: string,
  reason: string,
): Promise<InstallerDetail> {
  return runInTransaction(async () => {
    await applyTransition(context, actorId, userId, {
      action: 'installer.reject',
      sourceStates: ['pending'],
      targetState: 'rejected',
      reason,
    });
    await createNotification(context, userId, { type: 'account_rejected', reason });
    return getInstallerDetail(userId);
  });
}

export function blockInstaller(
  context: ServiceContext,
  actorId: string,
  userId: string,
  reason: string,
): Promise<InstallerDetail> {
  return runInTransaction(async () => {
    await applyTransition(context, actorId, userId, {
      action: 'installer.block',
      sourceStates: ['active'],
      targetState: 'blocked',
      reason,
    });
    await releaseTakenRequests(context, userId, { actorId, reason: 'Usta hisobi bloklandi.' });
    await createNotification(context, userId, { type: 'account_blocked', reason });
    return getInstallerDetail(userId);
  });
}
