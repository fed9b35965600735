import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PageTabs } from '@/components/PageTabs';

export function InstallationTabs(): ReactNode {
  const { t } = useTranslation();
  return (
    <PageTabs
      label={t('shell.pages.installations')}
      tabs={[
        { href: '/installations/review', label: t('installations.tabs.review') },
        { href: '/installations', label: t('installations.tabs.all') },
      ]}
    />
  );
}
