import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PageTabs } from '@/components/PageTabs';

export function PayoutTabs(): ReactNode {
  const { t } = useTranslation();
  return (
    <PageTabs
      label={t('shell.pages.payouts')}
      tabs={[
        { href: '/payouts', label: t('payouts.tabs.queue') },
        { href: '/payouts/history', label: t('payouts.tabs.history') },
      ]}
    />
  );
}
