'use client';

import { formatNumber } from '@mohir-usta/common/amounts';
import { formatAge } from '@mohir-usta/common/dates';
import { formatInstallerName } from '@mohir-usta/common/names';
import { formatPhone } from '@mohir-usta/common/phone';
import type { TFunction } from 'i18next';
import { Plus, Wrench } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AdminServiceRequest } from '@/api/generated/types.gen';
import { useRegionOptions } from '@/api/regions';
import { useServiceRequests, type ServiceRequestFilters } from '@/api/serviceRequests';
import { Button } from '@/components/Button';
import { createOptions } from '@/components/form/Select';
import { Page } from '@/components/Page';
import { RecordSummary } from '@/components/RecordSummary';
import { StateView } from '@/components/StateView';
import { DataTable, type Column } from '@/components/table/DataTable';
import { SearchFilter } from '@/components/table/SearchFilter';
import { SelectFilter } from '@/components/table/SelectFilter';
import { useUrlFilters } from '@/hooks/useUrlFilters';
import { RequestBadges } from './RequestBadges';
import { RequestDialog } from './RequestDialog';

function listColumns(t: TFunction): Column<AdminServiceRequest>[] {
  return [
    {
      header: t('service.request'),
      renderCell: ({ id, number, problem }) => (
        <RecordSummary
          title={t('serviceRequestTitle', { number })}
          href={`/service-requests/${id}`}
          caption={
            <span className="line-clamp-2 max-w-36 wrap-anywhere xl:line-clamp-1 xl:max-w-56">
              {problem}
            </span>
          }
        />
      ),
    },
    {
      header: t('service.customer'),
      renderCell: ({ customerName, customerPhone }) => (
        <div className="max-w-44">
          <RecordSummary
            title={customerName}
            caption={<span className="whitespace-nowrap">{formatPhone(customerPhone)}</span>}
          />
        </div>
      ),
    },
    {
      header: t('general.region'),
      renderCell: ({ regionName, createdAt }) => (
        <RecordSummary title={regionName} caption={formatAge(createdAt)} />
      ),
    },
    {
      header: t('general.state'),
      renderCell: (request) => (
        <div className="max-xl:max-w-36">
          <RequestBadges request={request} />
          {request.installerName !== null && (
            <span className="mt-0.5 block text-sm text-text-secondary">
              {formatInstallerName(request.installerName)}
            </span>
          )}
        </div>
      ),
    },
    {
      header: t('service.fee'),
      isRightAligned: true,
      renderCell: ({ feeUzs, feePayer }) => (
        <>
          {formatNumber(feeUzs)}
          <span className="block text-sm font-normal text-text-secondary">
            {t(`feePayer.${feePayer}`)}
          </span>
        </>
      ),
    },
  ];
}

export default function ServiceRequestsPage(): ReactNode {
  const { t } = useTranslation();
  const filters = useUrlFilters<ServiceRequestFilters>(['search', 'state', 'regionId', 'feeState']);
  const list = useServiceRequests(filters);
  const regionOptions = useRegionOptions();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <Page
      title={t('shell.pages.service')}
      subtitle={t('service.subtitle')}
      actions={
        <Button variant="accent" icon={Plus} onClick={() => setIsDialogOpen(true)}>
          {t('service.add')}
        </Button>
      }
    >
      <DataTable
        label={t('shell.pages.service')}
        list={list}
        urlFilters={filters}
        columns={listColumns(t)}
        emptyState={
          <StateView
            icon={Wrench}
            title={t('service.empty.title')}
            text={t('service.empty.text')}
          />
        }
        toolbar={
          <>
            <SearchFilter label={t('service.search')} />
            <SelectFilter
              name="state"
              label={t('general.state')}
              options={createOptions(t('serviceRequestState', { returnObjects: true }))}
            />
            <SelectFilter name="regionId" label={t('general.region')} options={regionOptions} />
            <SelectFilter
              name="feeState"
              label={t('service.feeFilter')}
              options={createOptions(t('feeState', { returnObjects: true }))}
            />
          </>
        }
      />
      {isDialogOpen && <RequestDialog onClose={() => setIsDialogOpen(false)} />}
    </Page>
  );
}
