import { formatAge } from '@mohir-usta/common/dates';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useInboxThreads } from '@/api/chat';
import type { InboxThread, InboxThreadState } from '@/api/generated/types.gen';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { QueryContent } from '@/components/QueryContent';
import { setUrlFilter } from '@/hooks/useUrlFilters';

export interface InboxFilters {
  /** The open thread. */
  threadId?: string;
  search?: string;
}

function ThreadRow({ thread, isOpen }: { thread: InboxThread; isOpen: boolean }): ReactNode {
  const { t } = useTranslation();
  const { id, fullName, lastMessageText, unansweredCount } = thread;
  return (
    <button
      type="button"
      aria-current={isOpen}
      onClick={() => setUrlFilter('threadId', id)}
      className={clsx(
        'flex w-full items-center gap-3 border-l-3 py-2.5 pr-4 pl-3 text-left -outline-offset-2',
        isOpen ? 'border-accent bg-accent-tint' : 'border-transparent hover:bg-page',
      )}
    >
      <Avatar fullName={fullName} />
      <span className="min-w-0 flex-1">
        <span className="block truncate font-semibold">{fullName}</span>
        <span className="block truncate text-sm">{lastMessageText || t('support.image')}</span>
        <span className="block text-xs text-text-secondary">
          {formatAge(thread.unansweredSince ?? thread.lastMessageAt)}
        </span>
      </span>
      {unansweredCount > 0 && (
        <span
          role="img"
          aria-label={t('support.inbox.unansweredCount', { count: unansweredCount })}
          className="min-w-6 rounded-full bg-accent px-1.5 py-1 text-center text-xs font-extrabold text-primary"
        >
          {unansweredCount}
        </span>
      )}
    </button>
  );
}

export function InboxSection({
  state,
  threadId,
  search,
}: InboxFilters & { state: InboxThreadState }): ReactNode {
  const { t } = useTranslation();
  const query = useInboxThreads(state, search);
  const title = t(`support.inbox.title.${state}`);
  return (
    <section aria-label={title} className="flex flex-col pb-2 not-first:border-t">
      <h2 className="px-4 pt-4 pb-2 text-xs font-semibold tracking-wider text-text-secondary uppercase">
        {title}
      </h2>
      <QueryContent query={query}>
        {(threads) =>
          threads.length > 0 ? (
            threads.map((thread) => (
              <ThreadRow key={thread.id} thread={thread} isOpen={thread.id === threadId} />
            ))
          ) : (
            <p className="px-4 py-2 text-text-secondary">
              {search ? t('general.noResults.title') : t(`support.inbox.empty.${state}`)}
            </p>
          )
        }
      </QueryContent>
      {query.hasNextPage && (
        <Button
          variant="outline"
          size="small"
          className="mx-4 my-2"
          isBusy={query.isFetchingNextPage}
          onClick={() => query.fetchNextPage()}
        >
          {t('general.showMore')}
        </Button>
      )}
    </section>
  );
}
