import { runInTransaction } from '../../database/transactions.js';
import { ApiError } from '../../errors/ApiError.js';
import type { ServiceRequest } from '../../models/ServiceRequest.js';
import type { RequestDetail } from '../../schemas/adminServiceRequests.js';
import { lockUndeletedInstaller } from '../accounts/accountGuards.js';
import { describeChanges } from '../audit/describeChanges.js';
import { recordAuditEntry } from '../audit/recordAuditEntry.js';
import { createNotification } from '../notifications/createNotification.js';
import type { ServiceContext } from '../ServiceContext.js';
import { addAdjustment } from '../wallet/addAdjustment.js';
import { getRequestDetail } from './adminRequestQueries.js';
import { recordRequestEvent } from './requestEvents.js';
import { lockAssigneeAndRequest } from './requestGuards.js';

/** Locks the installer, then stores and audits the decision. Without `declineReason` it approves. */
async function recordFeeDecision(
  context: ServiceContext,
  actorId: string,
  requestId: string,
  declineReason?: string,
): Promise<{ request: ServiceRequest; installerId: string }> {
  const request = await lockAssigneeAndRequest(requestId);
  const installerId = request.takenBy;
  if (request.feeState !== 'pending' || !installerId) {
    throw new ApiError('state_conflict', `feeState is ${request.feeState}, expected pending`);
  }

  const feeState = declineReason === undefined ? 'approved' : 'declined';
  const values = { feeState, feeDeclineReason: declineReason } as const;
  await recordAuditEntry(context, {
    actorId,
    action: feeState === 'approved' ? 'service_request.approve_fee' : 'service_request.decline_fee',
    targetId: requestId,
    installerId,
    ...describeChanges(request, values),
  });
  await request.update(values);
  await recordRequestEvent(context, request, {
    type: `fee_${feeState}`,
    actorId,
    reason: declineReason,
  });
  return { request, installerId };
}

export function approveFee(
  context: ServiceContext,
  actorId: string,
  requestId: string,
): Promise<RequestDetail> {
  return runInTransaction(async () => {
    const { request, installerId } = await recordFeeDecision(context, actorId, requestId);
    const { number, feeUzs } = request;
    // A deleted account's balance must stay zero.
    await lockUndeletedInstaller(installerId);
    await addAdjustment(context, {
      userId: installerId,
      kind: 'service_fee',
      amountUzs: feeUzs,
      reason: `Buyurtma № ${number}`,
      sourceId: requestId,
      createdBy: actorId,
    });
    await createNotification(context, installerId, {
      type: 'service_fee_approved',
      refId: requestId,
      number,
      feeUzs,
    });
    return getRequestDetail(context, requestId);
  });
}

export function declineFee(
  context: ServiceContext,
  actorId: string,
  requestId: string,
  reason: string,
): Promise<RequestDetail> {
  return runInTransaction(async () => {
    const { request, installerId } = await recordFeeDecision(context, actorId, requestId, reason);
    await createNotification(context, installerId, {
      type: 'service_fee_declined',
      refId: requestId,
      number: request.number,
      reason,
    });
    return getRequestDetail(context, requestId);
  });
}
