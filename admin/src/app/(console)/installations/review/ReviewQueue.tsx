import { CheckCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Decision, Decisions } from '@/api/installationDecisions';
import { QueryContent } from '@/components/QueryContent';
import { StateView } from '@/components/StateView';
import { EmptyList } from '@/components/table/EmptyList';
import { ReviewPanel } from '../ReviewPanel';
import { useShortcuts } from '../useShortcuts';
import { InstallationPrefetch } from './InstallationPrefetch';
import { QueueList } from './QueueList';
import { ShortcutLegend } from './ShortcutLegend';
import { useReviewQueue } from './useReviewQueue';

const PREFETCH_COUNT = 3;

interface ReviewQueueProps {
  search: string | undefined;
  decisions: Decisions;
}

export function ReviewQueue({ search, decisions }: ReviewQueueProps): ReactNode {
  const { t } = useTranslation();
  const { query, items, selectedItem, previousItem, followingItems, selectItem, removeItem } =
    useReviewQueue(search, decisions.sentDecisions);
  const [nextItem] = followingItems;

  useShortcuts({
    ArrowUp: () => selectItem(previousItem ?? selectedItem),
    ArrowDown: () => selectItem(nextItem ?? selectedItem),
  });

  function submitDecision(decision: Decision): void {
    decisions.sendDecision(decision);
    if (nextItem) selectItem(nextItem);
  }

  if (!selectedItem) {
    const isSending = decisions.sentDecisions.some(({ status }) => status === 'sending');
    const isComplete = !query.hasNextPage && !query.isError && !isSending;
    const { error, refetch } = query;
    return (
      <QueryContent query={{ data: isComplete ? query.data : undefined, error, refetch }}>
        {() => (
          <EmptyList urlFilters={{ search }}>
            <StateView
              icon={CheckCheck}
              tone="success"
              title={t('installations.emptyQueue.title')}
              text={t('installations.emptyQueue.text')}
            />
          </EmptyList>
        )}
      </QueryContent>
    );
  }
  return (
    <>
      <div className="flex min-h-96 flex-1 gap-3 xl:gap-4">
        <QueueList items={items} selectedId={selectedItem.id} query={query} onSelect={selectItem} />
        <ReviewPanel
          key={selectedItem.id}
          installationId={selectedItem.id}
          onDecide={submitDecision}
          onContinue={() => {
            removeItem(selectedItem.id);
            selectItem(nextItem);
          }}
        />
      </div>
      <ShortcutLegend />
      {followingItems.slice(0, PREFETCH_COUNT).map((item) => (
        <InstallationPrefetch key={item.id} item={item} />
      ))}
    </>
  );
}
