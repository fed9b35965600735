import { formatNumber, formatSignedNumber } from '@mohir-usta/common/amounts';
import { formatInstallerName } from '@mohir-usta/common/names';
import { clsx } from 'clsx';
import { ChartColumn, ReceiptText } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRegionOptions } from '@/api/regions';
import { useStatements, type StatementFilters } from '@/api/statements';
import { Avatar } from '@/components/Avatar';
import { IconButton } from '@/components/IconButton';
import { RecordSummary } from '@/components/RecordSummary';
import { StateView } from '@/components/StateView';
import { DataTable } from '@/components/table/DataTable';
import { SearchFilter } from '@/components/table/SearchFilter';
import { SelectFilter } from '@/components/table/SelectFilter';
import { StatementDialog } from './StatementDialog';

export function StatementTable({ filters }: { filters: StatementFilters }): ReactNode {
  const { t } = useTranslation();
  const list = useStatements(filters);
  const regionOptions = useRegionOptions();
  const [openId, setOpenId] = useState<string | null>(null);
  const statements = list.query.isPlaceholderData ? undefined : list.query.data?.items;
  const openStatement = statements?.find(({ id }) => id === openId);

  return (
    <>
      <DataTable
        label={t('statements.list.title')}
        list={list}
        urlFilters={{ search: filters.search, regionId: filters.regionId }}
        emptyState={
          <StateView
            icon={ChartColumn}
            title={t('statements.empty.title')}
            text={t('statements.empty.text')}
          />
        }
        toolbar={
          <>
            <SearchFilter label={t('general.searchByNameOrPhone')} />
            <SelectFilter name="regionId" label={t('general.region')} options={regionOptions} />
          </>
        }
        columns={[
          {
            header: t('general.installer'),
            renderCell: ({ id, fullName, regionName }) => (
              <RecordSummary
                title={formatInstallerName(fullName)}
                href={`/installers/${id}`}
                caption={regionName}
                leading={<Avatar fullName={fullName} className="max-xl:hidden" />}
              />
            ),
          },
          {
            header: t('statements.amounts.openingUzs'),
            isRightAligned: true,
            renderCell: ({ openingUzs }) => formatNumber(openingUzs),
          },
          {
            header: t('statements.amounts.creditUzs'),
            isRightAligned: true,
            renderCell: ({ creditUzs }) => (
              <span className={clsx(creditUzs > 0 && 'text-success')}>
                {formatSignedNumber(creditUzs)}
              </span>
            ),
          },
          {
            header: t('statements.amounts.debitUzs'),
            isRightAligned: true,
            renderCell: ({ debitUzs }) => formatNumber(-debitUzs),
          },
          {
            header: t('statements.amounts.closingUzs'),
            isRightAligned: true,
            renderCell: ({ closingUzs }) => (
              <span
                className={clsx('font-extrabold', closingUzs < 0 ? 'text-danger' : 'text-primary')}
              >
                {formatNumber(closingUzs)}
              </span>
            ),
          },
          {
            header: <span className="sr-only">{t('general.actions')}</span>,
            isRightAligned: true,
            renderCell: ({ id }) => (
              <IconButton
                icon={ReceiptText}
                label={t('statements.movements.title')}
                onClick={() => setOpenId(id)}
              />
            ),
          },
        ]}
      />
      {openStatement && (
        <StatementDialog
          statement={openStatement}
          month={filters.month}
          onClose={() => setOpenId(null)}
        />
      )}
    </>
  );
}
