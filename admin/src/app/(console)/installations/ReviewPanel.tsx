import { useState, type ReactNode } from 'react';
import type { Decision } from '@/api/installationDecisions';
import { useInstallation } from '@/api/installations';
import { QueryContent } from '@/components/QueryContent';
import { DecisionActions } from './DecisionActions';
import { DecisionSummary } from './DecisionSummary';
import { InstallationFacts } from './InstallationFacts';
import { PhotoInspector } from './PhotoInspector';

interface ReviewPanelProps {
  installationId: string;
  isSending?: boolean;
  onDecide(decision: Decision): void;
  /** In the queue: leaves an installation that a colleague has decided. */
  onContinue?(): void;
}

/** Give it a `key` per installation: it allows a decision only after it has shown a photo. */
export function ReviewPanel(props: ReviewPanelProps): ReactNode {
  const { installationId, isSending = false, onDecide, onContinue } = props;
  const query = useInstallation(installationId);
  const [isPhotoShown, setIsPhotoShown] = useState(false);
  return (
    <QueryContent query={query}>
      {(installation) => (
        <div className="flex min-h-0 min-w-0 flex-1 gap-3 xl:gap-4">
          <PhotoInspector
            photoUrls={installation.photoUrls}
            onPhotoShown={() => setIsPhotoShown(true)}
          />
          <div className="flex w-76 shrink-0 flex-col gap-3 xl:w-82">
            <InstallationFacts installation={installation} />
            {installation.state === 'pending' ? (
              <DecisionActions
                serial={installation.serial}
                isPhotoShown={isPhotoShown}
                isSending={isSending}
                onDecide={(rejectReason) =>
                  onDecide({ id: installation.id, serial: installation.serial, rejectReason })
                }
              />
            ) : (
              <DecisionSummary installation={installation} onContinue={onContinue} />
            )}
          </div>
        </div>
      )}
    </QueryContent>
  );
}
