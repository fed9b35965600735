import { formatNumber } from '@mohir-usta/common/amounts';
import { formatDateTime } from '@mohir-usta/common/dates';
import { formatInstallerName } from '@mohir-usta/common/names';
import { ClipboardCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useInstallations, type InstallationFilters } from '@/api/installations';
import { RecordSummary } from '@/components/RecordSummary';
import { StateView } from '@/components/StateView';
import { DataTable } from '@/components/table/DataTable';
import { Thumbnail } from '@/components/Thumbnail';
import { InstallationStateBadge } from './InstallationStateBadge';

export function InstallationTable({
  filters,
  toolbar,
}: {
  filters: InstallationFilters;
  toolbar?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const list = useInstallations(filters);
  return (
    <DataTable
      label={t('shell.pages.installations')}
      list={list}
      toolbar={toolbar}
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
