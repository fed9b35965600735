import { formatInstallerName } from '@mohir-usta/common/names';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { InstallerDetail } from '@/api/generated/types.gen';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { RecordSummary } from '@/components/RecordSummary';
import { AccountStateBadge } from '../installers/AccountStateBadge';

export function InstallerCard({ installer }: { installer: InstallerDetail }): ReactNode {
  const { t } = useTranslation();
  const { id, fullName, regionName, statusLevel, confirmedCount, rejectedCount } = installer;
  return (
    <Card className="flex flex-col items-start gap-2 p-4">
      <RecordSummary
        title={formatInstallerName(fullName)}
        href={`/installers/${id}`}
        leading={<Avatar fullName={fullName} />}
        caption={
          <>
            {regionName} · {t(`statusLevel.${statusLevel}`)}
            <br />
            {t('installers.history', { confirmedCount, rejectedCount })}
          </>
        }
      />
      {installer.accountState !== 'active' && <AccountStateBadge state={installer.accountState} />}
    </Card>
  );
}
