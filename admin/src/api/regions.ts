import { useQuery } from '@tanstack/react-query';
import { listRegions } from './generated/sdk.gen';

/** Empty until the regions have loaded. */
export function useRegionOptions(): { value: string; label: string }[] {
  const { data: regions = [] } = useQuery({
    queryKey: ['regions'],
    queryFn: async () => (await listRegions()).data.items,
    staleTime: 'static',
  });
  return regions.map((region) => ({ value: region.id, label: region.nameUz }));
}
