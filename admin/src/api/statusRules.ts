import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { adminUpdateStatusRules, listStatusRules } from './generated/sdk.gen';
import type { StatusRule } from './generated/types.gen';
import { useAction, type Action } from './useAction';

export function useStatusRules(): UseQueryResult<StatusRule[]> {
  return useQuery({
    queryKey: ['statusRules'],
    queryFn: async () => (await listStatusRules()).data.items,
  });
}

export function useUpdateStatusRules(): Action<StatusRule[]> {
  return useAction((items: StatusRule[]) => adminUpdateStatusRules({ body: { items } }));
}
