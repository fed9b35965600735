import { isFirstOfDay } from '@mohir-usta/common/chat';
import { formatRelativeDay } from '@mohir-usta/common/dates';
import { MessageSquareText } from 'lucide-react';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChatMessages } from '@/api/chat';
import type { ChatMessage } from '@/api/generated/types.gen';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { QueryContent } from '@/components/QueryContent';
import { StateView } from '@/components/StateView';
import { MessageBubble } from './MessageBubble';

/** `messages` is oldest first. */
function MessageList({ messages }: { messages: ChatMessage[] }): ReactNode {
  const { t } = useTranslation();
  if (messages.length === 0) {
    return (
      <StateView
        icon={MessageSquareText}
        title={t('support.thread.emptyTitle')}
        text={t('support.thread.emptyText')}
      />
    );
  }
  return messages.map((message, index) => (
    <Fragment key={message.id}>
      {isFirstOfDay(message, messages[index - 1]) && (
        <p className="py-1 text-center">
          <Badge tone="neutral">{formatRelativeDay(message.createdAt)}</Badge>
        </p>
      )}
      <MessageBubble message={message} />
    </Fragment>
  ));
}

export function MessageLog({ threadId }: { threadId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useChatMessages(threadId);
  return (
    // A reversed column scrolls from its end, so the newest message stays in view.
    <div
      role="log"
      tabIndex={0}
      aria-label={t('support.thread.label')}
      className="flex min-h-0 flex-1 flex-col-reverse overflow-y-auto bg-page -outline-offset-2"
    >
      <div className="flex grow flex-col justify-end gap-2 p-4">
        {query.hasNextPage && (
          <Button
            variant="outline"
            size="small"
            className="self-center"
            isBusy={query.isFetchingNextPage}
            onClick={() => query.fetchNextPage()}
          >
            {t('support.thread.loadOlder')}
          </Button>
        )}
        <QueryContent query={query}>
          {(messages) => <MessageList messages={messages.toReversed()} />}
        </QueryContent>
      </div>
    </div>
  );
}
