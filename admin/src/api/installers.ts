import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  adminActivateInstaller,
  adminBlockInstaller,
  adminGetInstaller,
  adminListInstallers,
  adminRejectInstaller,
  adminUpdateInstaller,
} from './generated/sdk.gen';
import type {
  AdminListInstallersData,
  InstallerDetail,
  InstallerInput,
  User,
} from './generated/types.gen';
import { QUEUE_REFETCH_INTERVAL_MS } from './queues';
import { useAction, type Action } from './useAction';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export type InstallerFilters = NonNullable<AdminListInstallersData['query']>;

export function useInstallers(filters: InstallerFilters): PagedQuery<User> {
  return usePagedQuery(
    ['installers', filters],
    (cursor) => adminListInstallers({ query: { ...filters, cursor } }),
    { refetchInterval: QUEUE_REFETCH_INTERVAL_MS },
  );
}

export function useInstaller(id: string): UseQueryResult<InstallerDetail> {
  return useQuery({
    queryKey: ['installer', id],
    queryFn: async () => (await adminGetInstaller({ path: { id } })).data,
  });
}

export function useActivateInstaller(id: string): Action<void> {
  return useAction(() => adminActivateInstaller({ path: { id } }));
}

export function useRejectInstaller(id: string): Action<string> {
  return useAction((reason: string) => adminRejectInstaller({ path: { id }, body: { reason } }));
}

export function useBlockInstaller(id: string): Action<string> {
  return useAction((reason: string) => adminBlockInstaller({ path: { id }, body: { reason } }));
}

export function useUpdateInstaller(id: string): Action<InstallerInput> {
  return useAction((body: InstallerInput) => adminUpdateInstaller({ path: { id }, body }));
}
