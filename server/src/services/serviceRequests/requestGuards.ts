import { Transaction } from 'sequelize';
import { ApiError, requireRecord } from '../../errors/ApiError.js';
import { ServiceRequest, type ServiceRequestState } from '../../models/ServiceRequest.js';
import { lockInstaller } from '../accounts/accountGuards.js';

/** Throws 404 unless the request matches all of `where`. Lock the installer first. */
export async function lockRequest(where: {
  id: string;
  regionId?: string;
  takenBy?: string;
}): Promise<ServiceRequest> {
  const request = await ServiceRequest.findOne({ where, lock: Transaction.LOCK.NO_KEY_UPDATE });
  return requireRecord(request, 'ServiceRequest', where.id);
}

/** For an administrator's action: locks the assignee, if there is one, and then the request. */
export async function lockAssigneeAndRequest(id: string): Promise<ServiceRequest> {
  const { takenBy } = requireRecord(await ServiceRequest.findByPk(id), 'ServiceRequest', id);
  if (takenBy) await lockInstaller(takenBy);
  const request = await lockRequest({ id });
  if (request.takenBy !== takenBy) {
    throw new ApiError('state_conflict', `takenBy changed from ${takenBy} to ${request.takenBy}`);
  }
  return request;
}

export function assertRequestState(
  { state }: ServiceRequest,
  expectedStates: ServiceRequestState[],
): void {
  if (!expectedStates.includes(state)) {
    throw new ApiError(
      'state_conflict',
      `ServiceRequest state is ${state}, expected ${expectedStates.join(' or ')}`,
    );
  }
}
