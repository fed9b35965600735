import { MAX_PAGE_SIZE } from '@mohir-usta/common/limits';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { adminCreateProduct, adminListProducts, adminUpdateProduct } from './generated/sdk.gen';
import type { AdminListProductsData, Product, ProductInput } from './generated/types.gen';
import { useAction, type Action } from './useAction';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export type ProductFilters = NonNullable<AdminListProductsData['query']>;

export function useProducts(filters: ProductFilters): PagedQuery<Product> {
  return usePagedQuery(['products', filters], (cursor) =>
    adminListProducts({ query: { ...filters, cursor } }),
  );
}

async function fetchAllProducts(): Promise<Product[]> {
  const products: Product[] = [];
  let cursor: string | undefined;
  do {
    const { data: page } = await adminListProducts({ query: { cursor, limit: MAX_PAGE_SIZE } });
    products.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return products.sort((first, second) => first.priceUzs - second.priceUzs);
}

/** The whole catalogue, inactive products included, for pickers and filters. */
export function useAllProducts(): UseQueryResult<Product[]> {
  return useQuery({ queryKey: ['allProducts'], queryFn: fetchAllProducts });
}

/** Creates a product, or edits the one with `id`. */
export function useSaveProduct(id: string | undefined): Action<ProductInput> {
  return useAction((body: ProductInput) =>
    id ? adminUpdateProduct({ path: { id }, body }) : adminCreateProduct({ body }),
  );
}
