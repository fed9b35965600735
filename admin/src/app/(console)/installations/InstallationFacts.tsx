import { formatUzs } from '@mohir-usta/common/amounts';
import { listBonusLines } from '@mohir-usta/common/bonusLines';
import { formatDateTime } from '@mohir-usta/common/dates';
import { Check, Clock, Flag, MapPin } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { InstallationReview } from '@/api/generated/types.gen';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { DetailList } from '@/components/DetailList';
import { FraudFlagNotice } from './flags/FraudFlagNotice';
import { InstallerCard } from './InstallerCard';

export function InstallationFacts({
  installation,
}: {
  installation: InstallationReview;
}): ReactNode {
  const { t } = useTranslation();
  const { serial, modelName, isInFactoryList, flags, submittedAt, lat, lng } = installation;
  return (
    <section
      aria-label={t('installations.facts')}
      tabIndex={0}
      className="flex min-h-0 flex-col gap-3 overflow-y-auto rounded-2xl"
    >
      <Card className="flex flex-col gap-2 p-4">
        <div>
          <p className="text-sm wrap-anywhere text-text-secondary">{modelName}</p>
          <h2 className="text-lg font-extrabold tracking-wide wrap-anywhere text-primary">
            {serial}
          </h2>
        </div>
        <div className="flex flex-wrap gap-1.5 empty:hidden">
          {isInFactoryList && (
            <Badge tone="success" icon={Check}>
              {t('installations.inFactoryList')}
            </Badge>
          )}
          {flags.length > 1 && (
            <Badge tone="pending" icon={Flag}>
              {t('installations.flags.count', { count: flags.length })}
            </Badge>
          )}
        </div>
        <p className="flex flex-wrap gap-x-3 text-sm text-text-secondary">
          <span title={t('installations.submittedAt')} className="flex items-center gap-1">
            <Clock size={14} />
            {formatDateTime(submittedAt)}
          </span>
          {lat !== null && lng !== null && (
            <span title={t('installations.location')} className="flex items-center gap-1">
              <MapPin size={14} />
              {lat.toFixed(4)}, {lng.toFixed(4)}
            </span>
          )}
        </p>
      </Card>
      {flags.map((flag) => (
        <FraudFlagNotice key={flag.type} flag={flag} installation={installation} />
      ))}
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
    </section>
  );
}
