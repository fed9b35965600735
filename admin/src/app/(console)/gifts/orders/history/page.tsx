'use client';

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGiftOrders, type GiftOrderFilters } from '@/api/gifts';
import { createOptions } from '@/components/form/Select';
import { Page } from '@/components/Page';
import { SelectFilter } from '@/components/table/SelectFilter';
import { useUrlFilters } from '@/hooks/useUrlFilters';
import { GiftTabs } from '../../GiftTabs';
import { GiftOrderTable } from '../GiftOrderTable';

export default function GiftOrderHistoryPage(): ReactNode {
  const { t } = useTranslation();
  const filters = useUrlFilters<GiftOrderFilters>(['search', 'state']);
  const list = useGiftOrders(filters);
  return (
    <Page
      title={t('shell.pages.gifts')}
      subtitle={t('gifts.orders.historySubtitle')}
      actions={<GiftTabs />}
    >
      <GiftOrderTable
        list={list}
        urlFilters={filters}
        toolbar={
          <SelectFilter
            name="state"
            label={t('general.state')}
            options={createOptions(t('giftOrderState', { returnObjects: true }))}
          />
        }
      />
    </Page>
  );
}
