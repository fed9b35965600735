'use client';

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/Page';
import { StatusRulesSection } from './StatusRulesSection';

export default function SettingsPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('shell.pages.settings')}>
      <StatusRulesSection />
    </Page>
  );
}
