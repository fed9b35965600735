import { formatNumber } from '@mohir-usta/common/amounts';
import { formatDateTime } from '@mohir-usta/common/dates';
import { formatInstallerName } from '@mohir-usta/common/names';
import { ClipboardCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AdminInstallation } from '@/api/generated/types.gen';
import { RecordSummary } from '@/components/RecordSummary';
import { StateView } from '@/components/StateView';
import { DataTable, type DataTableProps } from '@/components/table/DataTable';
import { Thumbnail } from '@/components/Thumbnail';
import { InstallationStateBadge } from './InstallationStateBadge';

export function InstallationTable(
  tableProps: Pick<DataTableProps<AdminInstallation>, 'list' | 'toolbar' | 'urlFilters'>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <DataTable
      {...tableProps}
      label={t('shell.pages.installations')}
      emptyState={
        <StateView
          icon={ClipboardCheck}
          title={t('installations.empty.title')}
          text={t('installations.empty.text')}
        />
      }
      columns={[
        {
          header: t('installations.unit'),
          renderCell: ({ id, serial, modelName, photoUrls }) => (
            <RecordSummary
              title={serial}
              href={`/installations/${id}`}
              caption={modelName}
              leading={<Thumbnail fileUrl={photoUrls[0]} />}
            />
          ),
        },
        {
          header: t('general.installer'),
          renderCell: ({ userId, installerName, regionName }) => (
            <RecordSummary
              title={formatInstallerName(installerName)}
              href={`/installers/${userId}`}
              caption={regionName}
            />
          ),
        },
        {
          header: t('installations.receivedAt'),
          renderCell: (installation) => formatDateTime(installation.receivedAt),
        },
        {
          header: t('general.state'),
          renderCell: (installation) => <InstallationStateBadge state={installation.state} />,
        },
        {
          header: t('installations.bonus'),
          isRightAligned: true,
          renderCell: (installation) => formatNumber(installation.bonusTotal),
        },
      ]}
    />
  );
}
