'use client';

import { formatAge } from '@mohir-usta/common/dates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { InstallationFilters } from '@/api/installations';
import { useQueues } from '@/api/queues';
import { Page } from '@/components/Page';
import { SearchFilter } from '@/components/table/SearchFilter';
import { useUrlFilters } from '@/hooks/useUrlFilters';
import { DecisionFailures } from '../DecisionFailures';
import { InstallationTabs } from '../InstallationTabs';
import { useDecisions } from '../useDecisions';
import { ReviewQueue } from './ReviewQueue';

export default function ReviewPage(): ReactNode {
  const { t } = useTranslation();
  const { search } = useUrlFilters<InstallationFilters>(['search']);
  const queue = useQueues().data?.installations;
  const decisions = useDecisions();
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
      <DecisionFailures decisions={decisions} />
      <ReviewQueue key={search} search={search} decisions={decisions} />
    </Page>
  );
}
