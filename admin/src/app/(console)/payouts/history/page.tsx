'use client';

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePayouts, type PayoutFilters } from '@/api/payouts';
import { createOptions } from '@/components/form/Select';
import { Page } from '@/components/Page';
import { SelectFilter } from '@/components/table/SelectFilter';
import { useUrlFilters } from '@/hooks/useUrlFilters';
import { PayoutTable } from '../PayoutTable';
import { PayoutTabs } from '../PayoutTabs';

export default function PayoutHistoryPage(): ReactNode {
  const { t } = useTranslation();
  const filters = useUrlFilters<PayoutFilters>(['search', 'state']);
  const list = usePayouts(filters);
  return (
    <Page
      title={t('shell.pages.payouts')}
      subtitle={t('payouts.historySubtitle')}
      actions={<PayoutTabs />}
    >
      <PayoutTable
        list={list}
        urlFilters={filters}
        emptyTitle={t('payouts.emptyHistory')}
        toolbar={
          <SelectFilter
            name="state"
            label={t('general.state')}
            options={createOptions(t('payoutState', { returnObjects: true }))}
          />
        }
      />
    </Page>
  );
}
