import { runInTransaction } from '../../database/transactions.js';
import type { RequestDetail } from '../../schemas/adminServiceRequests.js';
import { describeChanges } from '../audit/describeChanges.js';
import { recordAuditEntry } from '../audit/recordAuditEntry.js';
import { createNotification } from '../notifications/createNotification.js';
import type { ServiceContext } from '../ServiceContext.js';
import { getRequestDetail } from './adminRequestQueries.js';
import { deleteOpenNotification, recordRequestEvent } from './requestEvents.js';
import { assertRequestState, lockAssigneeAndRequest } from './requestGuards.js';

export function cancelRequest(
  context: ServiceContext,
  actorId: string,
  requestId: string,
  reason: string,
): Promise<RequestDetail> {
  return runInTransaction(async () => {
    const request = await lockAssigneeAndRequest(requestId);
    assertRequestState(request, ['open', 'taken']);
    const { number, takenBy } = request;

    const values = { state: 'cancelled', cancelReason: reason } as const;
    await recordAuditEntry(context, {
      actorId,
      action: 'service_request.cancel',
      targetId: requestId,
      installerId: takenBy ?? undefined,
      ...describeChanges(request, values),
    });
    await request.update(values);
    await recordRequestEvent(context, request, { type: 'cancelled', actorId, reason });
    await deleteOpenNotification(request);
    if (takenBy) {
      await createNotification(context, takenBy, {
        type: 'service_request_cancelled',
        refId: requestId,
        number,
        reason,
      });
    }
    return getRequestDetail(context, requestId);
  });
}
