import { getFailureCode } from '@mohir-usta/common/apiErrors';
import { CURSOR_PAGINATION, flattenPages } from '@mohir-usta/common/pagination';
import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  completeServiceRequest,
  getServiceRequest,
  getServiceRequestCounts,
  listAssignedServiceRequests,
  listOpenServiceRequests,
  releaseServiceRequest,
  takeServiceRequest,
} from './generated/sdk.gen';
import type {
  AssignedServiceRequest,
  ClosedServiceRequest,
  CompletionInput,
  OpenServiceRequest,
  ReasonInput,
  ServiceRequestCounts,
} from './generated/types.gen';
import { UPLOAD_OPTIONS } from './multipart';
import { refreshQueries } from './refreshQueries';
import { usePagedQuery, useScreenQuery, type PagedQuery } from './screenQueries';
import {
  ASSIGNED_REQUESTS_QUERY_KEY,
  cacheAssignedRequest,
  getCachedPosition,
  OPEN_REQUESTS_QUERY_KEY,
  SERVICE_REQUESTS_QUERY_KEY,
} from './serviceRequestCache';

type RequestAction<Input> = UseMutationResult<void, Error, Input & { id: string }>;

export function useOpenRequests(): PagedQuery<OpenServiceRequest> {
  const queryClient = useQueryClient();
  return usePagedQuery([...OPEN_REQUESTS_QUERY_KEY, 'list'], (cursor) =>
    listOpenServiceRequests({ query: { ...getCachedPosition(queryClient), cursor } }),
  );
}

export function useRequestCounts(): UseQueryResult<ServiceRequestCounts> {
  return useScreenQuery({
    queryKey: [...OPEN_REQUESTS_QUERY_KEY, 'counts'],
    queryFn: async () => (await getServiceRequestCounts()).data,
  });
}

/** Does not pause under another screen, so that outdated customer data is replaced at once. */
export function useAssignedRequests(): PagedQuery<AssignedServiceRequest> {
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: ASSIGNED_REQUESTS_QUERY_KEY,
    async queryFn({ client, pageParam }) {
      const query = { ...getCachedPosition(client), cursor: pageParam ?? undefined };
      return (await listAssignedServiceRequests({ query })).data;
    },
    select: flattenPages<AssignedServiceRequest>,
  });
}

/** For a request beyond the loaded pages of the assigned list. Null if it is not the installer's. */
export function useClosedRequest(
  id: string,
  isEnabled: boolean,
): UseQueryResult<ClosedServiceRequest | null> {
  return useScreenQuery({
    queryKey: ['closedServiceRequest', id],
    enabled: isEnabled,
    staleTime: 0,
    async queryFn({ client }) {
      try {
        const { data: request } = await getServiceRequest({ path: { id } });
        if (request.state !== 'taken') return request;
        // A taken request is always on the list's first page, so the list is outdated.
        await refreshQueries(client, ASSIGNED_REQUESTS_QUERY_KEY);
      } catch (error) {
        if (getFailureCode(error) !== 'not_found') throw error;
      }
      return null;
    },
  });
}

/** The result goes only to the assigned list: the mutation cache must hold no customer data. */
function useRequestAction<Input>(
  sendRequest: (input: Input & { id: string }) => Promise<AssignedServiceRequest | null>,
): RequestAction<Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (input) =>
      cacheAssignedRequest(queryClient, input.id, await sendRequest(input)),
    onSettled: () => void refreshQueries(queryClient, SERVICE_REQUESTS_QUERY_KEY),
  });
}

export function useTakeRequest(): RequestAction<object> {
  return useRequestAction(async ({ id }) => (await takeServiceRequest({ path: { id } })).data);
}

export function useReleaseRequest(): RequestAction<ReasonInput> {
  return useRequestAction<ReasonInput>(async ({ id, ...body }) => {
    await releaseServiceRequest({ path: { id }, body });
    return null;
  });
}

export function useCompleteRequest(): RequestAction<CompletionInput> {
  return useRequestAction<CompletionInput>(
    async ({ id, ...body }) =>
      (await completeServiceRequest({ ...UPLOAD_OPTIONS, path: { id }, body })).data,
  );
}
