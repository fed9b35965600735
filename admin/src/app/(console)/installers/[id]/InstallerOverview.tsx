import { formatNumber } from '@mohir-usta/common/amounts';
import { formatDateTime } from '@mohir-usta/common/dates';
import { formatPhone } from '@mohir-usta/common/phone';
import { Award, CircleCheck, CircleX, Clock } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { InstallerDetail } from '@/api/generated/types.gen';
import { DetailList } from '@/components/DetailList';
import { Notice } from '@/components/Notice';
import { StatCard } from '@/components/StatCard';
import { TextLink } from '@/components/TextLink';
import { AccountStateBadge } from '../AccountStateBadge';
import { PreviousAccountsNotice } from '../PreviousAccountsNotice';

export function InstallerOverview({ installer }: { installer: InstallerDetail }): ReactNode {
  const { t } = useTranslation();
  const { id, accountState, stateReason, statusLevel } = installer;
  const threadLink = (
    <TextLink href={`/support?threadId=${id}`}>{t('support.openThread')}</TextLink>
  );
  return (
    <>
      {stateReason && (
        <Notice tone="danger" title={t(`accountState.${accountState}`)}>
          {stateReason}
        </Notice>
      )}
      <PreviousAccountsNotice installerId={id} />
      <div className="grid grid-cols-2 gap-4">
        <DetailList
          rows={[
            { label: t('general.state'), value: <AccountStateBadge state={accountState} /> },
            { label: t('general.phone'), value: formatPhone(installer.phone) || null },
            { label: t('general.region'), value: installer.regionName },
            { label: t('installers.registeredAt'), value: formatDateTime(installer.createdAt) },
            {
              label: t('shell.pages.support'),
              value: accountState === 'deleted' ? null : threadLink,
            },
          ]}
        />
        <div className="grid grid-cols-2 gap-4">
          <StatCard
            icon={Award}
            tone={statusLevel}
            label={t('installers.level')}
            value={t(`statusLevel.${statusLevel}`)}
          />
          <StatCard
            icon={CircleCheck}
            tone="success"
            label={t('installers.confirmedCount')}
            value={formatNumber(installer.confirmedCount)}
          />
          <StatCard
            icon={Clock}
            tone="pending"
            label={t('installers.pendingCount')}
            value={formatNumber(installer.pendingCount)}
          />
          <StatCard
            icon={CircleX}
            tone="danger"
            label={t('installers.rejectedCount')}
            value={formatNumber(installer.rejectedCount)}
          />
        </div>
      </div>
    </>
  );
}
