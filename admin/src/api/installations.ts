import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  adminApproveInstallation,
  adminGetInstallation,
  adminListInstallations,
  adminRejectInstallation,
  adminReverseInstallation,
} from './generated/sdk.gen';
import type {
  AdminInstallation,
  AdminListInstallationsData,
  InstallationReview,
} from './generated/types.gen';
import { useAction, type Action } from './useAction';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export type InstallationFilters = NonNullable<AdminListInstallationsData['query']>;

export function useInstallations(filters: InstallationFilters): PagedQuery<AdminInstallation> {
  return usePagedQuery(['installations', filters], (cursor) =>
    adminListInstallations({ query: { ...filters, cursor } }),
  );
}

export function useInstallation(id: string): UseQueryResult<InstallationReview> {
  return useQuery({
    queryKey: ['installation', id],
    queryFn: async () => (await adminGetInstallation({ path: { id } })).data,
  });
}

export function useApproveInstallation(id: string): Action<void> {
  return useAction(() => adminApproveInstallation({ path: { id } }));
}

export function useRejectInstallation(id: string): Action<string> {
  return useAction((reason: string) => adminRejectInstallation({ path: { id }, body: { reason } }));
}

export function useReverseInstallation(id: string): Action<string> {
  return useAction((reason: string) =>
    adminReverseInstallation({ path: { id }, body: { reason } }),
  );
}
