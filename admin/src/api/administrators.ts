import { MAX_PAGE_SIZE } from '@mohir-usta/common/limits';
import { useQuery } from '@tanstack/react-query';
import type { SelectOption } from '@/components/form/Select';
import {
  adminChangePassword,
  adminCreateAdministrator,
  adminDisableAdministrator,
  adminEnableAdministrator,
  adminListAdministrators,
  adminResetPassword,
} from './generated/sdk.gen';
import type {
  Administrator,
  AdministratorInput,
  AdminListAdministratorsData,
  PasswordChangeInput,
  PasswordResetInput,
} from './generated/types.gen';
import { useAction, type Action } from './useAction';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export type AdministratorFilters = NonNullable<AdminListAdministratorsData['query']>;

export function useAdministrators(filters: AdministratorFilters): PagedQuery<Administrator> {
  return usePagedQuery(['administrators', filters], (cursor) =>
    adminListAdministrators({ query: { ...filters, cursor } }),
  );
}

/** The newest `MAX_PAGE_SIZE` administrators; empty until they have loaded. */
export function useAdministratorOptions(): SelectOption[] {
  const { data: administrators = [] } = useQuery({
    queryKey: ['administratorOptions'],
    queryFn: async () =>
      (await adminListAdministrators({ query: { limit: MAX_PAGE_SIZE } })).data.items,
  });
  return administrators.map(({ id, fullName }) => ({ value: id, label: fullName }));
}

export function useCreateAdministrator(): Action<AdministratorInput> {
  return useAction((body: AdministratorInput) => adminCreateAdministrator({ body }));
}

export function useDisableAdministrator(id: string): Action<void> {
  return useAction(() => adminDisableAdministrator({ path: { id } }));
}

export function useEnableAdministrator(id: string): Action<void> {
  return useAction(() => adminEnableAdministrator({ path: { id } }));
}

export function useResetPassword(id: string): Action<PasswordResetInput> {
  return useAction((body: PasswordResetInput) => adminResetPassword({ path: { id }, body }));
}

export function useChangePassword(): Action<PasswordChangeInput> {
  return useAction((body: PasswordChangeInput) => adminChangePassword({ body }));
}
