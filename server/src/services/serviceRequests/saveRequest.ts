import { runInTransaction } from '../../database/transactions.js';
import { ApiError } from '../../errors/ApiError.js';
import { Product } from '../../models/Product.js';
import { ServiceRequest } from '../../models/ServiceRequest.js';
import type { RequestDetail, RequestInput } from '../../schemas/adminServiceRequests.js';
import { assertRegionExists } from '../accounts/regions.js';
import { describeChanges } from '../audit/describeChanges.js';
import { recordAuditEntry } from '../audit/recordAuditEntry.js';
import { createNotification } from '../notifications/createNotification.js';
import type { ServiceContext } from '../ServiceContext.js';
import { getRequestDetail } from './adminRequestQueries.js';
import {
  createOpenNotification,
  deleteOpenNotification,
  recordRequestEvent,
} from './requestEvents.js';
import { assertRequestState, lockAssigneeAndRequest } from './requestGuards.js';

const UZBEKISTAN_BOUNDS = { minLat: 37.1, maxLat: 45.6, minLng: 55.9, maxLng: 73.2 };

/** The terms on which the installer took the request. */
const FROZEN_FIELDS = ['feeUzs', 'feePayer', 'regionId'];

function isInsideUzbekistan(lat: number, lng: number): boolean {
  const { minLat, maxLat, minLng, maxLng } = UZBEKISTAN_BOUNDS;
  return lat >= minLat && lat <= maxLat && lng >= minLng && lng <= maxLng;
}

async function assertValidInput({ lat, lng, regionId, productId }: RequestInput): Promise<void> {
  if (isInsideUzbekistan(lng, lat)) {
    throw new ApiError('coordinates_swapped', 'lat and lng are inside Uzbekistan only if swapped');
  }
  if (!isInsideUzbekistan(lat, lng)) {
    throw new ApiError('coordinates_outside_country', 'lat and lng are outside Uzbekistan');
  }
  await assertRegionExists(regionId);
  // A discontinued model still needs service, so an inactive product is valid.
  if (productId && !(await Product.findByPk(productId))) {
    throw new ApiError('product_unavailable', `productId ${productId} is unknown`);
  }
}

export function createRequest(
  context: ServiceContext,
  actorId: string,
  input: RequestInput,
): Promise<RequestDetail> {
  return runInTransaction(async () => {
    await assertValidInput(input);
    const request = await ServiceRequest.create({
      ...input,
      state: 'open',
      createdAt: context.clock.getTime(),
    });
    await recordAuditEntry(context, {
      actorId,
      action: 'service_request.create',
      targetId: request.id,
      newValues: input,
    });
    await recordRequestEvent(context, request, { type: 'created', actorId });
    await createOpenNotification(context, request);
    return getRequestDetail(context, request.id);
  });
}

export function updateRequest(
  context: ServiceContext,
  actorId: string,
  requestId: string,
  input: RequestInput,
): Promise<RequestDetail> {
  return runInTransaction(async () => {
    await assertValidInput(input);
    const request = await lockAssigneeAndRequest(requestId);
    assertRequestState(request, ['open', 'taken']);
    const { number, takenBy } = request;

    const changes = describeChanges(request, input);
    const changedFields = Object.keys(changes.newValues);
    if (changedFields.length === 0) return getRequestDetail(context, requestId);
    const frozenField = changedFields.find((field) => FROZEN_FIELDS.includes(field));
    if (takenBy && frozenField) {
      throw new ApiError(
        'request_terms_frozen',
        `${frozenField} cannot change while state is taken`,
      );
    }

    await recordAuditEntry(context, {
      actorId,
      action: 'service_request.update',
      targetId: requestId,
      installerId: takenBy ?? undefined,
      ...changes,
    });
    await recordRequestEvent(context, request, { type: 'updated', actorId });
    const isNotificationOutdated =
      changedFields.includes('regionId') || changedFields.includes('feeUzs');
    if (isNotificationOutdated) await deleteOpenNotification(request);
    await request.update(input);
    if (isNotificationOutdated) await createOpenNotification(context, request);
    if (takenBy)
      await createNotification(context, takenBy, {
        type: 'service_request_updated',
        refId: requestId,
        number,
      });
    return getRequestDetail(context, requestId);
  });
}
