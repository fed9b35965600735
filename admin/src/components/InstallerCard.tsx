import { formatInstallerName } from '@mohir-usta/common/names';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { InstallerDetail } from '@/api/generated/types.gen';
import { Avatar } from './Avatar';
import { Card } from './Card';
import { RecordSummary } from './RecordSummary';

export function InstallerCard({ installer }: { installer: InstallerDetail }): ReactNode {
  const { t } = useTranslation();
  const { id, fullName, regionName, statusLevel, confirmedCount, rejectedCount } = installer;
  return (
    <Card className="p-4">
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
    </Card>
  );
}
