import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PageTabs } from '@/components/PageTabs';

export function GiftTabs(): ReactNode {
  const { t } = useTranslation();
  return (
    <PageTabs
      label={t('shell.pages.gifts')}
      tabs={[
        { href: '/gifts/orders', label: t('gifts.tabs.queue') },
        { href: '/gifts/orders/history', label: t('gifts.tabs.history') },
        { href: '/gifts', label: t('gifts.tabs.catalogue') },
      ]}
    />
  );
}
