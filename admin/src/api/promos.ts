import {
  adminCreatePromo,
  adminDeletePromo,
  adminListPromos,
  adminUpdatePromo,
} from './generated/sdk.gen';
import type { AdminListPromosData, Promo, PromoInput } from './generated/types.gen';
import { useAction, type Action } from './useAction';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export type PromoFilters = NonNullable<AdminListPromosData['query']>;

export function usePromos(filters: PromoFilters): PagedQuery<Promo> {
  return usePagedQuery(['promos', filters], (cursor) =>
    adminListPromos({ query: { ...filters, cursor } }),
  );
}

/** Creates a promo, or edits the one with `id`. */
export function useSavePromo(id: string | undefined): Action<PromoInput> {
  return useAction((body: PromoInput) =>
    id ? adminUpdatePromo({ path: { id }, body }) : adminCreatePromo({ body }),
  );
}

export function useDeletePromo(id: string): Action<void> {
  return useAction(() => adminDeletePromo({ path: { id } }));
}
