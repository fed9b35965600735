import { formatDateTime } from '@mohir-usta/common/dates';
import { formatInstallerName } from '@mohir-usta/common/names';
import { Factory } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFactorySerials } from '@/api/factorySerials';
import { Badge } from '@/components/Badge';
import { RecordSummary } from '@/components/RecordSummary';
import { StateView } from '@/components/StateView';
import { DataTable } from '@/components/table/DataTable';
import { SearchFilter } from '@/components/table/SearchFilter';
import { useUrlFilters } from '@/hooks/useUrlFilters';
import { InstallationStateBadge } from '../installations/InstallationStateBadge';

export function FactorySerialTable(): ReactNode {
  const { t } = useTranslation();
  const filters = useUrlFilters<{ search?: string }>(['search']);
  const list = useFactorySerials(filters.search);
  return (
    <DataTable
      label={t('shell.pages.factorySerials')}
      list={list}
      urlFilters={filters}
      toolbar={<SearchFilter label={t('factorySerials.serial')} />}
      emptyState={
        <StateView
          icon={Factory}
          title={t('factorySerials.empty.title')}
          text={t('factorySerials.empty.text')}
        />
      }
      columns={[
        {
          header: t('factorySerials.serial'),
          renderCell: ({ serial, modelName, installation }) => (
            <RecordSummary
              title={serial}
              href={installation ? `/installations/${installation.id}` : undefined}
              caption={modelName ?? t('factorySerials.noModel')}
            />
          ),
        },
        {
          header: t('general.state'),
          renderCell: ({ installation }) =>
            installation ? (
              <InstallationStateBadge state={installation.state} />
            ) : (
              <Badge tone="neutral">{t('factorySerials.notInstalled')}</Badge>
            ),
        },
        {
          header: t('general.installer'),
          renderCell: ({ installation }) =>
            installation ? formatInstallerName(installation.installerName) : '—',
        },
        {
          header: t('factorySerials.importedAt'),
          renderCell: ({ importedAt }) => formatDateTime(importedAt),
        },
      ]}
    />
  );
}
