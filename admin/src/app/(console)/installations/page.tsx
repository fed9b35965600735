'use client';

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useInstallationExport } from '@/api/exports';
import { useInstallations, type InstallationFilters } from '@/api/installations';
import { useAllProducts } from '@/api/products';
import { useRegionOptions } from '@/api/regions';
import { ExportButton } from '@/components/ExportButton';
import { createOptions } from '@/components/form/Select';
import { Page } from '@/components/Page';
import { DayRangeFilter } from '@/components/table/DayRangeFilter';
import { SearchFilter } from '@/components/table/SearchFilter';
import { SelectFilter } from '@/components/table/SelectFilter';
import { useUrlFilters } from '@/hooks/useUrlFilters';
import { InstallationTable } from './InstallationTable';
import { InstallationTabs } from './InstallationTabs';

export default function InstallationsPage(): ReactNode {
  const { t } = useTranslation();
  const filters = useUrlFilters<InstallationFilters>([
    'search',
    'state',
    'regionId',
    'productId',
    'fromDay',
    'toDay',
  ]);
  const list = useInstallations(filters);
  const installationExport = useInstallationExport(filters);
  const regionOptions = useRegionOptions();
  const { data: products = [] } = useAllProducts();
  return (
    <Page
      title={t('shell.pages.installations')}
      actions={
        <>
          <ExportButton action={installationExport} />
          <InstallationTabs />
        </>
      }
    >
      <InstallationTable
        list={list}
        urlFilters={filters}
        toolbar={
          <>
            <SearchFilter label={t('installations.search')} />
            <SelectFilter
              name="state"
              label={t('general.state')}
              options={createOptions(t('installationState', { returnObjects: true }))}
            />
            <SelectFilter name="regionId" label={t('general.region')} options={regionOptions} />
            <SelectFilter
              name="productId"
              label={t('installations.model')}
              options={products.map(({ id, modelName }) => ({ value: id, label: modelName }))}
            />
            <DayRangeFilter />
          </>
        }
      />
    </Page>
  );
}
