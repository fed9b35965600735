import { formatUzs } from '@mohir-usta/common/amounts';
import { listBonusLines } from '@mohir-usta/common/bonusLines';
import { formatDateTime } from '@mohir-usta/common/dates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useInstallation } from '@/api/installations';
import { Card } from '@/components/Card';
import { DetailList } from '@/components/DetailList';
import { InstallerCard } from '@/components/InstallerCard';
import { QueryContent } from '@/components/QueryContent';
import { DecisionActions } from './DecisionActions';
import { InstallationStateBadge } from './InstallationStateBadge';
import { PhotoInspector } from './PhotoInspector';

export function ReviewPanel({ installationId }: { installationId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useInstallation(installationId);
  return (
    <QueryContent query={query}>
      {(installation) => (
        <div className="flex min-h-0 min-w-0 flex-1 gap-4">
          <PhotoInspector photoUrls={installation.photoUrls} />
          <div className="flex w-64 shrink-0 flex-col gap-3 overflow-y-auto xl:w-82">
            <Card className="p-4">
              <p className="text-sm text-text-secondary">{installation.modelName}</p>
              <h2 className="mb-1.5 text-lg font-extrabold tracking-wide wrap-anywhere text-primary">
                {installation.serial}
              </h2>
              <InstallationStateBadge state={installation.state} />
            </Card>
            <InstallerCard installer={installation.installer} />
            <DetailList
              rows={[
                ...listBonusLines(installation),
                {
                  label: t('installations.total'),
                  value: formatUzs(installation.bonusTotal),
                  isTotal: true,
                },
              ]}
            />
            <DecisionActions installation={installation} />
            <DetailList
              rows={[
                {
                  label: t('installations.submittedAt'),
                  value: formatDateTime(installation.submittedAt),
                },
                {
                  label: t('installations.location'),
                  value:
                    installation.lat &&
                    `${installation.lat.toFixed(4)}, ${installation.lng?.toFixed(4)}`,
                },
              ]}
            />
          </div>
        </div>
      )}
    </QueryContent>
  );
}
