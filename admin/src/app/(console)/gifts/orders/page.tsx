'use client';

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGiftOrders, type GiftOrderFilters } from '@/api/gifts';
import { Page } from '@/components/Page';
import { useUrlFilters } from '@/hooks/useUrlFilters';
import { GiftTabs } from '../GiftTabs';
import { GiftOrderTable } from './GiftOrderTable';

export default function GiftOrderQueuePage(): ReactNode {
  const { t } = useTranslation();
  const filters = useUrlFilters<GiftOrderFilters>(['search']);
  const list = useGiftOrders({ ...filters, state: 'placed' });
  return (
    <Page
      title={t('shell.pages.gifts')}
      subtitle={t('gifts.orders.queueSubtitle')}
      actions={<GiftTabs />}
    >
      <GiftOrderTable list={list} urlFilters={filters} />
    </Page>
  );
}
