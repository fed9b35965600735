import { formatInstallerName } from '@mohir-usta/common/names';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FraudFlag } from '@/api/generated/types.gen';
import { Dialog } from '@/components/dialogs/Dialog';
import { RecordSummary } from '@/components/RecordSummary';
import { InstallationStateBadge } from '../InstallationStateBadge';
import { FlagCard } from './FlagCard';

export function LocationClusterFlag({
  submissionCount,
  radiusMeters,
  nearbyInstallations,
}: Extract<FraudFlag, { type: 'location_cluster' }>): ReactNode {
  const { t } = useTranslation();
  const [isListOpen, setIsListOpen] = useState(false);
  return (
    <>
      <FlagCard
        title={t('installations.flags.cluster.title', { submissionCount })}
        evidence={t('installations.flags.cluster.evidence', { radiusMeters })}
        action={{
          label: t('installations.flags.cluster.show'),
          onClick: () => setIsListOpen(true),
        }}
      />
      {isListOpen && (
        <Dialog
          title={t('installations.flags.cluster.title', { submissionCount })}
          text={t('installations.flags.cluster.dialogText', { count: nearbyInstallations.length })}
          onClose={() => setIsListOpen(false)}
        >
          <ul className="max-h-[60vh] divide-y divide-divider overflow-y-auto">
            {nearbyInstallations.map(({ id, serial, state, installerName, distanceMeters }) => (
              <li key={id} className="flex items-center justify-between gap-3 py-2.5">
                <RecordSummary
                  title={serial}
                  href={`/installations/${id}`}
                  caption={t('installations.flags.cluster.caption', {
                    name: formatInstallerName(installerName),
                    distanceMeters,
                  })}
                />
                <InstallationStateBadge state={state} />
              </li>
            ))}
          </ul>
        </Dialog>
      )}
    </>
  );
}
