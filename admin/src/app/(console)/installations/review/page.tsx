'use client';

import { formatAge } from '@mohir-usta/common/dates';
import { formatInstallerName } from '@mohir-usta/common/names';
import { CheckCheck } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useInstallations, type InstallationFilters } from '@/api/installations';
import { useQueues } from '@/api/queues';
import { Card } from '@/components/Card';
import { Page } from '@/components/Page';
import { QueryContent } from '@/components/QueryContent';
import { RecordSummary } from '@/components/RecordSummary';
import { StateView } from '@/components/StateView';
import { EmptyList } from '@/components/table/EmptyList';
import { Pagination } from '@/components/table/Pagination';
import { SearchFilter } from '@/components/table/SearchFilter';
import { Thumbnail } from '@/components/Thumbnail';
import { useUrlFilters } from '@/hooks/useUrlFilters';
import { InstallationTabs } from '../InstallationTabs';
import { ReviewPanel } from '../ReviewPanel';

export default function ReviewPage(): ReactNode {
  const { t } = useTranslation();
  const { search } = useUrlFilters<InstallationFilters>(['search']);
  const list = useInstallations({ search, state: 'pending', order: 'oldest' });
  const queue = useQueues().data?.installations;
  const [selectedId, setSelectedId] = useState<string>();

  return (
    <Page
      title={t('installations.reviewTitle')}
      subtitle={
        queue?.oldestAt &&
        t('installations.queueSummary', { count: queue.count, age: formatAge(queue.oldestAt) })
      }
      actions={
        <>
          <SearchFilter label={t('installations.search')} />
          <InstallationTabs />
        </>
      }
    >
      <QueryContent query={list.query}>
        {({ items }) => {
          const selectedItem = items.find((item) => item.id === selectedId) ?? items[0];
          if (!selectedItem) {
            return (
              <EmptyList>
                <StateView
                  icon={CheckCheck}
                  tone="success"
                  title={t('installations.emptyQueue.title')}
                  text={t('installations.emptyQueue.text')}
                />
              </EmptyList>
            );
          }
          return (
            <div className="flex min-h-0 flex-1 gap-4">
              <Card className="w-52 shrink-0 overflow-y-auto xl:w-68">
                {items.map(({ id, installerName, modelName, photoUrls }) => (
                  <button
                    key={id}
                    type="button"
                    aria-pressed={id === selectedItem.id}
                    onClick={() => setSelectedId(id)}
                    className="block w-full border-b border-divider px-3.5 py-3 -outline-offset-2 hover:bg-page aria-pressed:bg-accent-tint"
                  >
                    <RecordSummary
                      title={formatInstallerName(installerName)}
                      caption={modelName}
                      leading={<Thumbnail fileUrl={photoUrls[0]} />}
                    />
                  </button>
                ))}
                <Pagination list={list} />
              </Card>
              <ReviewPanel key={selectedItem.id} installationId={selectedItem.id} />
            </div>
          );
        }}
      </QueryContent>
    </Page>
  );
}
