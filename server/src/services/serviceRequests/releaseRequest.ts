import { Op, Transaction } from 'sequelize';
import { MAX_DAILY_RELEASE_COUNT } from '../../config/limits.js';
import { runInTransaction } from '../../database/transactions.js';
import { ApiError } from '../../errors/ApiError.js';
import { ServiceRequest } from '../../models/ServiceRequest.js';
import { ServiceRequestEvent } from '../../models/ServiceRequestEvent.js';
import type { RequestDetail } from '../../schemas/adminServiceRequests.js';
import { getDayStart, getTashkentDay } from '../../time/tashkent.js';
import { lockActiveInstaller } from '../accounts/accountGuards.js';
import { describeChanges } from '../audit/describeChanges.js';
import { recordAuditEntry } from '../audit/recordAuditEntry.js';
import { createNotification } from '../notifications/createNotification.js';
import type { ServiceContext } from '../ServiceContext.js';
import { getRequestDetail } from './adminRequestQueries.js';
import { createOpenNotification, recordRequestEvent } from './requestEvents.js';
import { assertRequestState, lockAssigneeAndRequest, lockRequest } from './requestGuards.js';

interface Release {
  actorId: string;
  reason: string;
}

async function reopenRequest(
  context: ServiceContext,
  request: ServiceRequest,
  release: Release,
): Promise<void> {
  // Both calls read `takenBy`, so they precede the update.
  await recordRequestEvent(context, request, { type: 'released', ...release });
  await createOpenNotification(context, request);
  await request.update({ state: 'open', takenBy: null, takenAt: null });
}

/** An administrator's release, which is audited and reported to the assignee. */
async function revokeAssignment(
  context: ServiceContext,
  request: ServiceRequest,
  release: Release,
): Promise<void> {
  const { id, number } = request;
  const { actorId, reason } = release;
  const installerId = String(request.takenBy);
  await recordAuditEntry(context, {
    actorId,
    action: 'service_request.release',
    targetId: id,
    installerId,
    ...describeChanges(request, { state: 'open', reason }),
  });
  await createNotification(context, installerId, {
    type: 'service_request_released',
    refId: id,
    number,
    reason,
  });
  await reopenRequest(context, request, release);
}

async function assertDailyReleaseLimit(context: ServiceContext, userId: string): Promise<void> {
  const dayStart = getDayStart(getTashkentDay(context.clock.getTime()));
  const releaseCount = await ServiceRequestEvent.count({
    where: { actorId: userId, type: 'released', createdAt: { [Op.gte]: dayStart } },
  });
  if (releaseCount >= MAX_DAILY_RELEASE_COUNT) {
    throw new ApiError(
      'release_limit_reached',
      `releaseCount ${releaseCount} is at the daily limit of ${MAX_DAILY_RELEASE_COUNT}`,
    );
  }
}

export function releaseOwnRequest(
  context: ServiceContext,
  userId: string,
  requestId: string,
  reason: string,
): Promise<void> {
  return runInTransaction(async () => {
    await lockActiveInstaller(userId);
    const request = await lockRequest({ id: requestId, takenBy: userId });
    assertRequestState(request, ['taken']);
    await assertDailyReleaseLimit(context, userId);
    await reopenRequest(context, request, { actorId: userId, reason });
  });
}

export function releaseRequest(
  context: ServiceContext,
  actorId: string,
  requestId: string,
  reason: string,
): Promise<RequestDetail> {
  return runInTransaction(async () => {
    const request = await lockAssigneeAndRequest(requestId);
    assertRequestState(request, ['taken']);
    await revokeAssignment(context, request, { actorId, reason });
    return getRequestDetail(context, requestId);
  });
}

/** For a block or a change of region. The caller holds the user's row lock. */
export async function releaseTakenRequests(
  context: ServiceContext,
  userId: string,
  release: Release,
): Promise<void> {
  const requests = await ServiceRequest.findAll({
    where: { takenBy: userId, state: 'taken' },
    lock: Transaction.LOCK.NO_KEY_UPDATE,
  });
  for (const request of requests) await revokeAssignment(context, request, release);
}
