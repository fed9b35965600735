import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { adminListPreviousAccounts } from './generated/sdk.gen';
import type { PreviousAccount } from './generated/types.gen';

export function usePreviousAccounts(id: string): UseQueryResult<PreviousAccount[]> {
  return useQuery({
    queryKey: ['previousAccounts', id],
    queryFn: async () => (await adminListPreviousAccounts({ path: { id } })).data.items,
  });
}
