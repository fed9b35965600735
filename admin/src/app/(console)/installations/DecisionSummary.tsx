import { formatUzs } from '@mohir-usta/common/amounts';
import { CircleCheck, CircleX, Undo2, UsersRound } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { InstallationReview } from '@/api/generated/types.gen';
import { useReverseInstallation } from '@/api/installations';
import { Button } from '@/components/Button';
import { ReasonDialog } from '@/components/dialogs/ReasonDialog';
import { Notice } from '@/components/Notice';
import { formatReviewer } from './formatReviewer';

interface DecisionSummaryProps {
  installation: InstallationReview;
  onContinue?(): void;
}

export function DecisionSummary({ installation, onContinue }: DecisionSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { id, serial, state, bonusTotal, rejectReason } = installation;
  const reversal = useReverseInstallation(id);
  const [isReversing, setIsReversing] = useState(false);

  if (onContinue) {
    return (
      <>
        <Notice tone="info" icon={UsersRound} title={t('installations.conflict.title', { serial })}>
          {t(`installationState.${state}`)} · {formatReviewer(installation)}
        </Notice>
        <Button size="large" onClick={onContinue}>
          {t('installations.conflict.continue')}
        </Button>
      </>
    );
  }
  return (
    <>
      <Notice
        tone={state === 'rejected' ? 'danger' : 'success'}
        icon={state === 'rejected' ? CircleX : CircleCheck}
        title={t(`installationState.${state}`)}
      >
        <p className="max-h-32 overflow-y-auto">{rejectReason}</p>
        <p className="text-sm">{formatReviewer(installation)}</p>
      </Notice>
      {state === 'approved' && (
        <Button
          size="large"
          variant="dangerOutline"
          icon={Undo2}
          onClick={() => setIsReversing(true)}
        >
          {t('installations.reverse.action')}
        </Button>
      )}
      {isReversing && (
        <ReasonDialog
          title={t('installations.reverse.title')}
          text={t('installations.reverse.text', { amount: formatUzs(bonusTotal) })}
          submitLabel={t('installations.reverse.action')}
          successText={t('installations.reverse.done', { serial })}
          onSubmit={reversal.mutateAsync}
          onClose={() => setIsReversing(false)}
        />
      )}
    </>
  );
}
