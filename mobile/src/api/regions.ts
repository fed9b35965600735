import type { UseQueryResult } from '@tanstack/react-query';
import { listRegions } from './generated/sdk.gen';
import type { Region } from './generated/types.gen';
import { useScreenQuery } from './screenQueries';

export function useRegions(): UseQueryResult<Region[]> {
  return useScreenQuery({
    queryKey: ['regions'],
    queryFn: async () => (await listRegions()).data.items,
  });
}
