import { runAfterCommit } from '../../database/transactions.js';
import { Notification } from '../../models/Notification.js';
import type { ServiceRequest } from '../../models/ServiceRequest.js';
import { ServiceRequestEvent } from '../../models/ServiceRequestEvent.js';
import { getRegionRoom, getUserRoom } from '../../sockets/rooms.js';
import { createRegionNotification } from '../notifications/createNotification.js';
import type { ServiceContext } from '../ServiceContext.js';

/** Appends to the request's history and refreshes the lists of its region and its assignee. */
export async function recordRequestEvent(
  context: ServiceContext,
  { id, regionId, takenBy }: ServiceRequest,
  event: Pick<ServiceRequestEvent, 'type' | 'actorId'> & { reason?: string },
): Promise<void> {
  await ServiceRequestEvent.create({ ...event, requestId: id, createdAt: context.clock.getTime() });
  runAfterCommit(() => {
    context.socketServer.to(getRegionRoom(regionId)).emit('open-requests:changed');
    if (takenBy) context.socketServer.to(getUserRoom(takenBy)).emit('assigned-requests:changed');
  });
}

/** The text omits `problem`: an administrator may have typed customer data into it. */
export function createOpenNotification(
  context: ServiceContext,
  { id, number, regionId, feeUzs, takenBy }: ServiceRequest,
): Promise<void> {
  return createRegionNotification(
    context,
    { regionId, silentUserId: takenBy },
    { type: 'service_request_opened', refId: id, number, feeUzs },
  );
}

/** The region's notification exists only while the request is open. */
export async function deleteOpenNotification({ id, regionId }: ServiceRequest): Promise<void> {
  await Notification.destroy({ where: { regionId, refId: id } });
}
