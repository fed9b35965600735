import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  adminApproveServiceFee,
  adminCancelServiceRequest,
  adminCreateServiceRequest,
  adminDeclineServiceFee,
  adminGetServiceRequest,
  adminListServiceRequests,
  adminReleaseServiceRequest,
  adminUpdateServiceRequest,
} from './generated/sdk.gen';
import type {
  AdminListServiceRequestsData,
  AdminServiceRequest,
  ServiceRequestDetail,
  ServiceRequestInput,
} from './generated/types.gen';
import { QUEUE_REFETCH_INTERVAL_MS } from './queues';
import { useAction, type Action } from './useAction';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export type ServiceRequestFilters = NonNullable<AdminListServiceRequestsData['query']>;

export function useServiceRequests(
  filters: ServiceRequestFilters,
): PagedQuery<AdminServiceRequest> {
  return usePagedQuery(
    ['serviceRequests', filters],
    (cursor) => adminListServiceRequests({ query: { ...filters, cursor } }),
    { refetchInterval: QUEUE_REFETCH_INTERVAL_MS },
  );
}

export function useServiceRequest(id: string): UseQueryResult<ServiceRequestDetail> {
  return useQuery({
    queryKey: ['serviceRequest', id],
    queryFn: async () => (await adminGetServiceRequest({ path: { id } })).data,
    refetchInterval: QUEUE_REFETCH_INTERVAL_MS,
  });
}

/** Creates a request, or edits the one with `id`. */
export function useSaveServiceRequest(id: string | undefined): Action<ServiceRequestInput> {
  return useAction((body: ServiceRequestInput) =>
    id ? adminUpdateServiceRequest({ path: { id }, body }) : adminCreateServiceRequest({ body }),
  );
}

export function useReleaseServiceRequest(id: string): Action<string> {
  return useAction((reason: string) =>
    adminReleaseServiceRequest({ path: { id }, body: { reason } }),
  );
}

export function useCancelServiceRequest(id: string): Action<string> {
  return useAction((reason: string) =>
    adminCancelServiceRequest({ path: { id }, body: { reason } }),
  );
}

export function useApproveServiceFee(id: string): Action<void> {
  return useAction(() => adminApproveServiceFee({ path: { id } }));
}

export function useDeclineServiceFee(id: string): Action<string> {
  return useAction((reason: string) => adminDeclineServiceFee({ path: { id }, body: { reason } }));
}
