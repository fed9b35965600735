import { formatDateTime, formatRelativeDay } from '@mohir-usta/common/dates';
import { formatPhone } from '@mohir-usta/common/phone';
import { ShieldCheck, UserPlus } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdministrators, type AdministratorFilters } from '@/api/administrators';
import { useCurrentAdministrator } from '@/api/auth';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { RecordSummary } from '@/components/RecordSummary';
import { Section } from '@/components/Section';
import { StateView } from '@/components/StateView';
import { DataTable } from '@/components/table/DataTable';
import { SearchFilter } from '@/components/table/SearchFilter';
import { useUrlFilters } from '@/hooks/useUrlFilters';
import { AccountStateBadge } from '../installers/AccountStateBadge';
import { AdministratorActions } from './AdministratorActions';
import { AdministratorDialog } from './AdministratorDialog';

export function AdministratorsSection(): ReactNode {
  const { t } = useTranslation();
  const filters = useUrlFilters<AdministratorFilters>(['search']);
  const list = useAdministrators(filters);
  const currentId = useCurrentAdministrator().data?.id;
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Section
      title={t('administrators.title')}
      text={t('administrators.text')}
      actions={
        <Button variant="accent" icon={UserPlus} onClick={() => setIsAdding(true)}>
          {t('administrators.create.action')}
        </Button>
      }
    >
      <DataTable
        label={t('administrators.title')}
        list={list}
        urlFilters={filters}
        toolbar={<SearchFilter label={t('general.searchByNameOrPhone')} />}
        emptyState={<StateView icon={ShieldCheck} title={t('administrators.empty')} />}
        columns={[
          {
            header: t('administrators.administrator'),
            renderCell: ({ fullName, phone }) => (
              <RecordSummary
                title={fullName}
                caption={formatPhone(phone)}
                leading={<Avatar fullName={fullName} />}
              />
            ),
          },
          {
            header: t('administrators.createdAt'),
            renderCell: ({ createdAt }) => formatRelativeDay(createdAt),
          },
          {
            header: t('administrators.lastActionAt'),
            renderCell: ({ lastActionAt }) =>
              lastActionAt ? formatDateTime(lastActionAt) : t('administrators.noActions'),
          },
          {
            header: t('general.state'),
            renderCell: ({ active }) => <AccountStateBadge state={active ? 'active' : 'blocked'} />,
          },
          {
            header: t('general.actions'),
            isRightAligned: true,
            renderCell: (administrator) =>
              administrator.id === currentId ? (
                <Badge tone="info">{t('administrators.currentUser')}</Badge>
              ) : (
                <AdministratorActions administrator={administrator} />
              ),
          },
        ]}
      />
      {isAdding && <AdministratorDialog onClose={() => setIsAdding(false)} />}
    </Section>
  );
}
