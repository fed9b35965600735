'use client';

import { formatNumber } from '@mohir-usta/common/amounts';
import { formatDate } from '@mohir-usta/common/dates';
import { formatInstallerName } from '@mohir-usta/common/names';
import { formatPhone } from '@mohir-usta/common/phone';
import { Users } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useInstallers, type InstallerFilters } from '@/api/installers';
import { useQueues } from '@/api/queues';
import { useRegionOptions } from '@/api/regions';
import { Avatar } from '@/components/Avatar';
import { createOptions } from '@/components/form/Select';
import { Page } from '@/components/Page';
import { RecordSummary } from '@/components/RecordSummary';
import { StateView } from '@/components/StateView';
import { StatusBadge } from '@/components/StatusBadge';
import { DataTable } from '@/components/table/DataTable';
import { SearchFilter } from '@/components/table/SearchFilter';
import { SelectFilter } from '@/components/table/SelectFilter';
import { useUrlFilters } from '@/hooks/useUrlFilters';
import { AccountStateBadge } from './AccountStateBadge';
import { ActivateButton } from './ActivateButton';

export default function InstallersPage(): ReactNode {
  const { t } = useTranslation();
  const filters = useUrlFilters<InstallerFilters>([
    'search',
    'accountState',
    'statusLevel',
    'regionId',
  ]);
  const list = useInstallers(filters);
  const regionOptions = useRegionOptions();
  const waitingCount = useQueues().data?.installers.count;

  return (
    <Page
      title={t('shell.pages.installers')}
      subtitle={waitingCount ? t('installers.waitingCount', { count: waitingCount }) : null}
    >
      <DataTable
        label={t('shell.pages.installers')}
        list={list}
        urlFilters={filters}
        emptyState={
          <StateView
            icon={Users}
            title={t('installers.empty.title')}
            text={t('installers.empty.text')}
          />
        }
        toolbar={
          <>
            <SearchFilter label={t('general.searchByNameOrPhone')} />
            <SelectFilter
              name="accountState"
              label={t('general.state')}
              options={createOptions(t('accountState', { returnObjects: true }))}
            />
            <SelectFilter
              name="statusLevel"
              label={t('installers.level')}
              options={createOptions(t('statusLevel', { returnObjects: true }))}
            />
            <SelectFilter name="regionId" label={t('general.region')} options={regionOptions} />
          </>
        }
        columns={[
          {
            header: t('general.installer'),
            renderCell: ({ id, fullName, phone }) => (
              <RecordSummary
                title={formatInstallerName(fullName)}
                href={`/installers/${id}`}
                caption={<span className="whitespace-nowrap">{formatPhone(phone)}</span>}
                leading={<Avatar fullName={fullName} className="max-xl:hidden" />}
              />
            ),
          },
          {
            header: t('general.region'),
            renderCell: ({ regionName, createdAt }) => (
              <RecordSummary
                title={regionName}
                caption={t('installers.registeredOn', { date: formatDate(createdAt) })}
              />
            ),
          },
          {
            header: t('installers.level'),
            renderCell: ({ statusLevel, confirmedCount }) => (
              <>
                <StatusBadge level={statusLevel} />
                <span className="mt-0.5 block text-sm whitespace-nowrap text-text-secondary">
                  {t('installers.installationCount', { value: formatNumber(confirmedCount) })}
                </span>
              </>
            ),
          },
          {
            header: t('general.state'),
            renderCell: (installer) => <AccountStateBadge state={installer.accountState} />,
          },
          {
            header: t('general.actions'),
            isRightAligned: true,
            renderCell: (installer) =>
              installer.accountState === 'pending' && (
                <ActivateButton installer={installer} size="small" />
              ),
          },
        ]}
      />
    </Page>
  );
}
