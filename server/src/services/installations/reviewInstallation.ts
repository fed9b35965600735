import { runInTransaction } from '../../database/transactions.js';
import { ApiError, requireRecord } from '../../errors/ApiError.js';
import type { AuditAction } from '../../models/AuditEntry.js';
import { Installation, type InstallationState } from '../../models/Installation.js';
import type { InstallationReview } from '../../schemas/adminInstallations.js';
import { assertUndeletedAccount, lockInstaller } from '../accounts/accountGuards.js';
import { describeChanges } from '../audit/describeChanges.js';
import { recordAuditEntry } from '../audit/recordAuditEntry.js';
import { createNotification } from '../notifications/createNotification.js';
import type { ServiceContext } from '../ServiceContext.js';
import { addAdjustment } from '../wallet/addAdjustment.js';
import { settleWalletTx } from '../wallet/ledger.js';
import { getInstallationReview } from './adminInstallationQueries.js';
import { changeConfirmedCount } from './changeConfirmedCount.js';

interface Decision {
  action: AuditAction;
  expectedState: InstallationState;
  /** Null approves. */
  rejectReason: string | null;
}

/** Locks the installer, then stores, audits and announces the decision. */
async function recordDecision(
  context: ServiceContext,
  actorId: string,
  installationId: string,
  decision: Decision,
): Promise<Installation> {
  const { action, expectedState, rejectReason } = decision;
  const installation = requireRecord(
    await Installation.findByPk(installationId),
    'Installation',
    installationId,
  );
  const { userId, serial, bonusTotal } = installation;
  const installer = await lockInstaller(userId);
  // Another decision may have committed while this one waited for the lock.
  await installation.reload();
  if (installation.state !== expectedState) {
    throw new ApiError(
      installation.state === 'pending' ? 'state_conflict' : 'already_reviewed',
      `Installation state is ${installation.state}, expected ${expectedState}`,
    );
  }
  // A deleted account's balance must stay zero.
  assertUndeletedAccount(installer);

  const values = { state: rejectReason === null ? 'approved' : 'rejected', rejectReason } as const;
  await recordAuditEntry(context, {
    actorId,
    action,
    targetId: installationId,
    installerId: userId,
    ...describeChanges(installation, values),
  });
  await createNotification(
    context,
    userId,
    rejectReason === null
      ? { type: 'installation_approved', refId: installationId, serial, amountUzs: bonusTotal }
      : { type: 'installation_rejected', refId: installationId, serial, reason: rejectReason },
  );
  return installation.update({
    ...values,
    reviewedAt: context.clock.getTime(),
    reviewedBy: actorId,
  });
}

export function approveInstallation(
  context: ServiceContext,
  actorId: string,
  installationId: string,
): Promise<InstallationReview> {
  return runInTransaction(async () => {
    const installation = await recordDecision(context, actorId, installationId, {
      action: 'installation.approve',
      expectedState: 'pending',
      rejectReason: null,
    });
    await settleWalletTx(context, installationId, 'confirmed');
    await changeConfirmedCount(context, installation, 1);
    return getInstallationReview(installationId);
  });
}

export function rejectInstallation(
  context: ServiceContext,
  actorId: string,
  installationId: string,
  reason: string,
): Promise<InstallationReview> {
  return runInTransaction(async () => {
    await recordDecision(context, actorId, installationId, {
      action: 'installation.reject',
      expectedState: 'pending',
      rejectReason: reason,
    });
    await settleWalletTx(context, installationId, 'cancelled');
    return getInstallationReview(installationId);
  });
}

/** The bonus row stays confirmed and an adjustment offsets it, so past statements do not change. */
export function reverseInstallation(
  context: ServiceContext,
  actorId: string,
  installationId: string,
  reason: string,
): Promise<InstallationReview> {
  return runInTransaction(async () => {
    const installation = await recordDecision(context, actorId, installationId, {
      action: 'installation.reverse',
      expectedState: 'approved',
      rejectReason: reason,
    });
    await addAdjustment(context, {
      userId: installation.userId,
      kind: 'reversal',
      amountUzs: -installation.bonusTotal,
      reason,
      sourceId: installationId,
      createdBy: actorId,
    });
    await changeConfirmedCount(context, installation, -1);
    return getInstallationReview(installationId);
  });
}
