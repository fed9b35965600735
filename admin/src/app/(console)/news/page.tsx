'use client';

import { formatRelativeDay } from '@mohir-usta/common/dates';
import { Newspaper, Plus } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AdminNewsSummary } from '@/api/generated/types.gen';
import { useNews, type NewsFilters } from '@/api/news';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { createOptions } from '@/components/form/Select';
import { Page } from '@/components/Page';
import { RecordSummary } from '@/components/RecordSummary';
import { StateView } from '@/components/StateView';
import { DataTable } from '@/components/table/DataTable';
import { SearchFilter } from '@/components/table/SearchFilter';
import { SelectFilter } from '@/components/table/SelectFilter';
import { Thumbnail } from '@/components/Thumbnail';
import { useUrlFilters } from '@/hooks/useUrlFilters';
import { NewsActions } from './NewsActions';
import { NewsEditorDialog } from './NewsEditorDialog';

function renderSummary({ title, excerpt, imageUrl }: AdminNewsSummary): ReactNode {
  const cover = imageUrl ? (
    <Thumbnail fileUrl={imageUrl} className="h-14 w-24" />
  ) : (
    <span className="grid h-14 w-24 shrink-0 place-items-center rounded-xl bg-info-tint text-info">
      <Newspaper size={24} />
    </span>
  );
  const caption = <span className="line-clamp-1">{excerpt}</span>;
  return (
    <div className="max-w-xl wrap-anywhere">
      <RecordSummary title={title} caption={caption} leading={cover} />
    </div>
  );
}

export default function NewsPage(): ReactNode {
  const { t } = useTranslation();
  const filters = useUrlFilters<NewsFilters>(['search', 'state']);
  const list = useNews(filters);
  // The page owns the editor, so it stays open if a refetch removes the item's row.
  const [editor, setEditor] = useState<{ itemId?: string } | null>(null);

  return (
    <Page
      title={t('shell.pages.news')}
      subtitle={t('news.subtitle')}
      actions={
        <Button variant="accent" icon={Plus} onClick={() => setEditor({})}>
          {t('news.add')}
        </Button>
      }
    >
      <DataTable
        label={t('shell.pages.news')}
        list={list}
        urlFilters={filters}
        emptyState={
          <StateView icon={Newspaper} title={t('news.empty.title')} text={t('news.empty.text')} />
        }
        toolbar={
          <>
            <SearchFilter label={t('news.search')} />
            <SelectFilter
              name="state"
              label={t('general.state')}
              options={createOptions(t('news.states', { returnObjects: true }))}
            />
          </>
        }
        columns={[
          { header: t('news.item'), renderCell: renderSummary },
          {
            header: t('news.publishedAt'),
            renderCell: ({ publishedAt }) => (
              <span className="whitespace-nowrap">
                {publishedAt ? formatRelativeDay(publishedAt) : '—'}
              </span>
            ),
          },
          {
            header: t('general.state'),
            renderCell: ({ state }) => (
              <Badge tone={state === 'published' ? 'success' : 'neutral'}>
                {t(`news.states.${state}`)}
              </Badge>
            ),
          },
          {
            header: t('general.actions'),
            isRightAligned: true,
            renderCell: (item) => (
              <NewsActions item={item} onEdit={() => setEditor({ itemId: item.id })} />
            ),
          },
        ]}
      />
      {editor && <NewsEditorDialog itemId={editor.itemId} onClose={() => setEditor(null)} />}
    </Page>
  );
}
