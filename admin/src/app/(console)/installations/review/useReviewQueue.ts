import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { ReviewQueueItem } from '@/api/generated/types.gen';
import type { SentDecision } from '@/api/installationDecisions';
import { useReviewQueueItems } from '@/api/installations';

/** The next page loads when fewer items than this follow the selected one. */
const REFILL_THRESHOLD = 12;

interface ReviewQueueState {
  query: UseInfiniteQueryResult<ReviewQueueItem[]>;
  items: ReviewQueueItem[];
  selectedItem: ReviewQueueItem | undefined;
  previousItem: ReviewQueueItem | undefined;
  followingItems: ReviewQueueItem[];
  selectItem(item: ReviewQueueItem | undefined): void;
  /** Removes an item that is no longer pending, before a refetch does. */
  removeItem(installationId: string): void;
}

function getSortKey({ receivedAt, id }: ReviewQueueItem): string {
  return receivedAt + id;
}

/**
 * A refetch drops an item that a colleague has decided. The selected one must stay, or a key press
 * meant for it would decide the item that replaced it.
 */
function includeItem(items: ReviewQueueItem[], item?: ReviewQueueItem): ReviewQueueItem[] {
  if (!item || items.some(({ id }) => id === item.id)) return items;
  return [...items, item].sort((first, second) =>
    getSortKey(first) < getSortKey(second) ? -1 : 1,
  );
}

/** An item leaves the queue when its decision is sent, and returns if the request fails. */
export function useReviewQueue(
  search: string | undefined,
  sentDecisions: SentDecision[],
): ReviewQueueState {
  const query = useReviewQueueItems(search);
  const [pinnedItem, setPinnedItem] = useState<ReviewQueueItem>();
  const [removedIds, setRemovedIds] = useState<string[]>([]);

  const hiddenIds = new Set([
    ...removedIds,
    ...sentDecisions.filter(({ status }) => status !== 'failed').map(({ decision }) => decision.id),
  ]);
  const items = includeItem(query.data ?? [], pinnedItem).filter(({ id }) => !hiddenIds.has(id));
  const selectedIndex = Math.max(
    0,
    items.findIndex(({ id }) => id === pinnedItem?.id),
  );
  const selectedItem = items[selectedIndex];
  if (selectedItem?.id !== pinnedItem?.id) setPinnedItem(selectedItem);
  const followingItems = items.slice(selectedIndex + 1);

  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  const canRefill = hasNextPage && !isFetching && !isError;
  const followingCount = followingItems.length;
  useEffect(() => {
    if (canRefill && followingCount < REFILL_THRESHOLD) void fetchNextPage();
  }, [canRefill, followingCount, fetchNextPage]);

  return {
    query,
    items,
    selectedItem,
    previousItem: items[selectedIndex - 1],
    followingItems,
    selectItem: setPinnedItem,
    removeItem: (installationId) => setRemovedIds([...removedIds, installationId]),
  };
}
