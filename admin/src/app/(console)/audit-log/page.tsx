'use client';

import { formatDateTime } from '@mohir-usta/common/dates';
import { formatInstallerName } from '@mohir-usta/common/names';
import { Eye, History } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdministratorOptions } from '@/api/administrators';
import { useAuditEntries, type AuditEntryFilters } from '@/api/auditEntries';
import type { AuditEntry } from '@/api/generated/types.gen';
import { createOptions } from '@/components/form/Select';
import { IconButton } from '@/components/IconButton';
import { Page } from '@/components/Page';
import { RecordSummary } from '@/components/RecordSummary';
import { StateView } from '@/components/StateView';
import { DataTable } from '@/components/table/DataTable';
import { DayRangeFilter } from '@/components/table/DayRangeFilter';
import { SearchFilter } from '@/components/table/SearchFilter';
import { SelectFilter } from '@/components/table/SelectFilter';
import { useUrlFilters } from '@/hooks/useUrlFilters';
import { AuditTarget } from './AuditTarget';
import { ChangesDialog } from './ChangesDialog';
import { ChangeSummary } from './ChangeSummary';
import { listChanges } from './listChanges';

export default function AuditLogPage(): ReactNode {
  const { t } = useTranslation();
  const filters = useUrlFilters<AuditEntryFilters>([
    'search',
    'actorId',
    'action',
    'fromDay',
    'toDay',
  ]);
  const list = useAuditEntries(filters);
  const administratorOptions = useAdministratorOptions();
  const actionLabels = t('audit.actions', { returnObjects: true });
  const [openEntry, setOpenEntry] = useState<AuditEntry | null>(null);

  return (
    <Page title={t('shell.pages.audit')} subtitle={t('audit.subtitle')}>
      <DataTable
        label={t('shell.pages.audit')}
        list={list}
        urlFilters={filters}
        emptyState={
          <StateView icon={History} title={t('audit.empty.title')} text={t('audit.empty.text')} />
        }
        toolbar={
          <>
            <SearchFilter label={t('audit.search')} />
            <SelectFilter name="actorId" label={t('audit.actor')} options={administratorOptions} />
            <SelectFilter
              name="action"
              label={t('audit.action')}
              options={createOptions(actionLabels)}
            />
            <DayRangeFilter />
          </>
        }
        columns={[
          {
            header: t('audit.actorAndTime'),
            renderCell: ({ actorName, createdAt }) => (
              <RecordSummary title={actorName} caption={formatDateTime(createdAt)} />
            ),
          },
          {
            header: t('audit.action'),
            renderCell: (entry) => (
              <RecordSummary
                title={actionLabels[entry.action]}
                caption={<AuditTarget entry={entry} />}
              />
            ),
          },
          {
            header: t('general.installer'),
            renderCell: ({ installerId, installerName }) =>
              installerName !== null && (
                <RecordSummary
                  title={formatInstallerName(installerName)}
                  href={`/installers/${installerId}`}
                />
              ),
          },
          { header: t('audit.changes'), renderCell: (entry) => <ChangeSummary entry={entry} /> },
          {
            header: <span className="sr-only">{t('general.actions')}</span>,
            isRightAligned: true,
            renderCell: (entry) =>
              listChanges(entry).length > 0 && (
                <IconButton
                  icon={Eye}
                  label={t('audit.details')}
                  onClick={() => setOpenEntry(entry)}
                />
              ),
          },
        ]}
      />
      {openEntry && <ChangesDialog entry={openEntry} onClose={() => setOpenEntry(null)} />}
    </Page>
  );
}
