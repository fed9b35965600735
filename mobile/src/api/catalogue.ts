import type { UseQueryResult } from '@tanstack/react-query';
import { listProducts, listPromos, listStatusRules } from './generated/sdk.gen';
import type { CatalogueProduct, Promo, StatusRule } from './generated/types.gen';
import { useScreenQuery } from './screenQueries';

export function useProducts(): UseQueryResult<CatalogueProduct[]> {
  return useScreenQuery({
    queryKey: ['products'],
    queryFn: async () => (await listProducts()).data.items,
  });
}

/** A cached promo can end while the phone is offline. */
function removeEndedPromos(promos: Promo[]): Promo[] {
  return promos.filter((promo) => Date.parse(promo.endsAt) >= Date.now());
}

/** The active promos, highest first. */
export function usePromos(): UseQueryResult<Promo[]> {
  return useScreenQuery({
    queryKey: ['promos'],
    queryFn: async () => (await listPromos()).data.items,
    select: removeEndedPromos,
  });
}

export function useStatusRules(): UseQueryResult<StatusRule[]> {
  return useScreenQuery({
    queryKey: ['statusRules'],
    queryFn: async () => (await listStatusRules()).data.items,
  });
}
