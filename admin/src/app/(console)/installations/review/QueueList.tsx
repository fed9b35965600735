import { formatInstallerName } from '@mohir-usta/common/names';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { ChevronsDown, Flag } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReviewQueueItem } from '@/api/generated/types.gen';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Thumbnail } from '@/components/Thumbnail';

interface QueueListProps {
  items: ReviewQueueItem[];
  selectedId: string;
  query: UseInfiniteQueryResult<ReviewQueueItem[]>;
  onSelect(item: ReviewQueueItem): void;
}

function scrollToItem(element: HTMLElement | null): void {
  element?.scrollIntoView({ block: 'nearest' });
}

/** In a narrow window it shows only thumbnails, which leaves the width to the photo. */
export function QueueList({ items, selectedId, query, onSelect }: QueueListProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card
      role="group"
      aria-label={t('installations.tabs.review')}
      className="w-19 shrink-0 overflow-x-hidden overflow-y-auto [scrollbar-width:thin] xl:w-58 min-[87.5rem]:w-68"
    >
      {items.map((item) => (
        <button
          key={item.id}
          ref={item.id === selectedId ? scrollToItem : undefined}
          type="button"
          title={`${formatInstallerName(item.installerName)} · ${item.serial}`}
          aria-pressed={item.id === selectedId}
          onClick={() => onSelect(item)}
          className="relative flex w-full items-center justify-center gap-3 border-b border-divider py-2.75 text-left -outline-offset-2 hover:bg-page aria-pressed:bg-accent-tint max-xl:aria-pressed:bg-accent-border xl:px-3.5"
        >
          <Thumbnail fileUrl={item.photoUrls[0]} />
          <span className="min-w-0 flex-1 max-xl:sr-only">
            <span className="block truncate font-semibold">
              {formatInstallerName(item.installerName)}
            </span>
            <span className="block truncate text-sm text-text-secondary">{item.modelName}</span>
          </span>
          {item.isFlagged && (
            <span
              role="img"
              aria-label={t('installations.flags.marker')}
              className="top-1 right-1.5 rounded-full text-accent-text max-xl:absolute max-xl:bg-card max-xl:p-1 max-xl:shadow-sm"
            >
              <Flag className="size-3 fill-current xl:size-4" />
            </span>
          )}
        </button>
      ))}
      {query.hasNextPage && (
        <div className="p-2 text-center">
          <IconButton
            icon={ChevronsDown}
            label={t('general.showMore')}
            disabled={query.isFetching}
            onClick={() => query.fetchNextPage()}
          />
        </div>
      )}
    </Card>
  );
}
