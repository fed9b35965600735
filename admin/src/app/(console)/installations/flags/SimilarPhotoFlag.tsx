import { formatDateTime } from '@mohir-usta/common/dates';
import { formatInstallerName } from '@mohir-usta/common/names';
import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { InstallationReview, SimilarPhoto } from '@/api/generated/types.gen';
import { Dialog } from '@/components/dialogs/Dialog';
import { RecordSummary } from '@/components/RecordSummary';
import { InstallationStateBadge } from '../InstallationStateBadge';
import { FlagCard } from './FlagCard';

interface ComparedPhotoProps extends Pick<
  SimilarPhoto,
  'photoUrl' | 'serial' | 'state' | 'installerName' | 'receivedAt'
> {
  label: string;
  href?: string;
}

function ComparedPhoto(props: ComparedPhotoProps): ReactNode {
  const { label, href, photoUrl, serial, state, installerName, receivedAt } = props;
  return (
    <figure className="flex min-w-0 flex-col gap-2">
      <p className="text-xs font-semibold tracking-wider text-text-secondary uppercase">{label}</p>
      <img
        src={photoUrl}
        alt={label}
        className="h-[54vh] w-full rounded-xl bg-image-background object-contain"
      />
      <figcaption className="flex items-start justify-between gap-3">
        <RecordSummary
          title={serial}
          href={href}
          caption={`${formatInstallerName(installerName)} · ${formatDateTime(receivedAt)}`}
        />
        <InstallationStateBadge state={state} />
      </figcaption>
    </figure>
  );
}

interface SimilarPhotoFlagProps {
  matches: SimilarPhoto[];
  installation: InstallationReview;
}

export function SimilarPhotoFlag({ matches, installation }: SimilarPhotoFlagProps): ReactNode {
  const { t } = useTranslation();
  const [isComparing, setIsComparing] = useState(false);
  return (
    <>
      <FlagCard
        title={t('installations.flags.similarPhoto.title')}
        evidence={[...new Set(matches.map((match) => match.serial))].join(', ')}
        action={{
          label: t('installations.flags.similarPhoto.compare'),
          onClick: () => setIsComparing(true),
        }}
        photoUrl={matches[0]?.similarPhotoUrl}
      />
      {isComparing && (
        <Dialog
          width="wide"
          title={t('installations.flags.similarPhoto.dialogTitle')}
          text={t('installations.flags.similarPhoto.dialogText')}
          onClose={() => setIsComparing(false)}
        >
          <div className="grid grid-cols-2 gap-x-4 gap-y-6">
            {matches.map((match) => (
              <Fragment key={match.photoUrl}>
                <ComparedPhoto
                  {...installation}
                  label={t('installations.flags.similarPhoto.current')}
                  photoUrl={match.photoUrl}
                  installerName={installation.installer.fullName}
                />
                <ComparedPhoto
                  {...match}
                  label={t(
                    match.isSameInstaller
                      ? 'installations.flags.similarPhoto.sameInstaller'
                      : 'installations.flags.similarPhoto.otherInstaller',
                  )}
                  photoUrl={match.similarPhotoUrl}
                  href={`/installations/${match.installationId}`}
                />
              </Fragment>
            ))}
          </div>
        </Dialog>
      )}
    </>
  );
}
