import { MAX_TAKEN_REQUEST_COUNT } from '../../config/limits.js';
import { runInTransaction } from '../../database/transactions.js';
import { ApiError } from '../../errors/ApiError.js';
import { ServiceRequest } from '../../models/ServiceRequest.js';
import type { AssignedRequest } from '../../schemas/serviceRequests.js';
import { lockActiveInstaller } from '../accounts/accountGuards.js';
import type { ServiceContext } from '../ServiceContext.js';
import { getAssignedRequest } from './installerRequestQueries.js';
import { deleteOpenNotification, recordRequestEvent } from './requestEvents.js';
import { lockRequest } from './requestGuards.js';

export function takeRequest(
  context: ServiceContext,
  userId: string,
  requestId: string,
): Promise<AssignedRequest> {
  return runInTransaction(async () => {
    const user = await lockActiveInstaller(userId);
    const request = await lockRequest({ id: requestId, regionId: String(user.regionId) });
    if (request.state === 'taken' && request.takenBy === userId)
      return getAssignedRequest(userId, requestId);
    if (request.state !== 'open') {
      throw new ApiError(
        'already_taken',
        `ServiceRequest is already taken or closed: state is ${request.state}`,
      );
    }

    const takenCount = await ServiceRequest.count({ where: { takenBy: userId, state: 'taken' } });
    if (takenCount >= MAX_TAKEN_REQUEST_COUNT) {
      throw new ApiError(
        'taken_limit_reached',
        `takenCount ${takenCount} is at the limit of ${MAX_TAKEN_REQUEST_COUNT}`,
      );
    }

    await request.update({ state: 'taken', takenBy: userId, takenAt: context.clock.getTime() });
    await recordRequestEvent(context, request, { type: 'taken', actorId: userId });
    await deleteOpenNotification(request);
    return getAssignedRequest(userId, requestId);
  });
}
