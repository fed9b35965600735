'use client';

import { MAX_PAGE_SIZE } from '@mohir-usta/common/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePayouts, type PayoutFilters } from '@/api/payouts';
import { Page } from '@/components/Page';
import { useUrlFilters } from '@/hooks/useUrlFilters';
import { BatchActions } from './BatchActions';
import { PayoutTable } from './PayoutTable';
import { PayoutTabs } from './PayoutTabs';
import { usePayoutSelection } from './usePayoutSelection';

export default function PayoutQueuePage(): ReactNode {
  const { t } = useTranslation();
  const filters = useUrlFilters<PayoutFilters>(['search']);
  // A batch is selected from one page, so the page is as large as the largest batch.
  const list = usePayouts({ ...filters, state: 'requested', limit: MAX_PAGE_SIZE });
  const { selectedPayouts, selectionColumn } = usePayoutSelection(list.query.data?.items ?? []);

  return (
    <Page
      title={t('shell.pages.payouts')}
      subtitle={t('payouts.queueSubtitle')}
      actions={<PayoutTabs />}
    >
      <PayoutTable
        list={list}
        urlFilters={filters}
        emptyTitle={t('payouts.emptyQueue.title')}
        leadingColumns={[selectionColumn]}
        toolbar={<BatchActions payouts={selectedPayouts} />}
      />
    </Page>
  );
}
