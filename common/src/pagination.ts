export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** `useInfiniteQuery` options for the API's keyset pages. */
export const CURSOR_PAGINATION = {
  initialPageParam: null as string | null,
  getNextPageParam: (page: { nextCursor: string | null }): string | null => page.nextCursor,
};

export function flattenPages<Item>(data: { pages: Page<Item>[] }): Item[] {
  return data.pages.flatMap((page) => page.items);
}
