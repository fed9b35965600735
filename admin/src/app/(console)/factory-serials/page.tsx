'use client';

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/Page';
import { FactorySerialTable } from './FactorySerialTable';
import { SerialImport } from './SerialImport';

export default function FactorySerialsPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('shell.pages.factorySerials')} subtitle={t('factorySerials.subtitle')}>
      <SerialImport />
      <FactorySerialTable />
    </Page>
  );
}
