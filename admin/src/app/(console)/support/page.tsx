'use client';

import { CloudOff, MessagesSquare } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChatSocket } from '@/api/chatSocket';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Page } from '@/components/Page';
import { StateView } from '@/components/StateView';
import { SearchFilter } from '@/components/table/SearchFilter';
import { useUrlFilters } from '@/hooks/useUrlFilters';
import { InboxSection, type InboxFilters } from './InboxSection';
import { EMPTY_DRAFT, ReplyForm, type ReplyDraft } from './ReplyForm';
import { ThreadPanel } from './ThreadPanel';

export default function SupportPage(): ReactNode {
  const { t } = useTranslation();
  const filters = useUrlFilters<InboxFilters>(['threadId', 'search']);
  const { threadId } = filters;
  const { isReconnecting, sendMessage } = useChatSocket();
  const [draftByThreadId, setDraftByThreadId] = useState<Record<string, ReplyDraft>>({});

  function updateDraft(id: string, changes: Partial<ReplyDraft>): void {
    setDraftByThreadId((drafts) => ({
      ...drafts,
      [id]: { ...EMPTY_DRAFT, ...drafts[id], ...changes },
    }));
  }

  return (
    <Page
      title={t('shell.pages.support')}
      subtitle={t('support.subtitle')}
      actions={
        <>
          <span role="status">
            {isReconnecting && (
              <Badge tone="pending" icon={CloudOff}>
                {t('support.reconnecting')}
              </Badge>
            )}
          </span>
          <SearchFilter label={t('general.searchByNameOrPhone')} />
        </>
      }
    >
      <Card className="flex min-h-0 flex-1 overflow-hidden">
        <nav
          aria-label={t('support.inbox.label')}
          className="w-64 shrink-0 overflow-y-auto border-r xl:w-80"
        >
          <InboxSection state="unanswered" {...filters} />
          <InboxSection state="answered" {...filters} />
        </nav>
        {threadId ? (
          <ThreadPanel key={threadId} threadId={threadId}>
            <ReplyForm
              threadId={threadId}
              draft={draftByThreadId[threadId] ?? EMPTY_DRAFT}
              onDraftChange={(changes) => updateDraft(threadId, changes)}
              sendMessage={sendMessage}
            />
          </ThreadPanel>
        ) : (
          <StateView
            icon={MessagesSquare}
            title={t('support.noSelection.title')}
            text={t('support.noSelection.text')}
          />
        )}
      </Card>
    </Page>
  );
}
