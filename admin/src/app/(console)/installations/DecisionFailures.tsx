import { getErrorText } from '@mohir-usta/common/apiErrors';
import { UsersRound, X } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Decision, Decisions, SentDecision } from '@/api/installationDecisions';
import { useInstallation } from '@/api/installations';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { TextLink } from '@/components/TextLink';
import { formatReviewer } from './formatReviewer';

function ConflictDescription({ decision: { id, serial } }: { decision: Decision }): ReactNode {
  const { t } = useTranslation();
  const installation = useInstallation(id).data;
  return (
    <div className="flex-1">
      <p className="font-semibold">{t('installations.conflict.title', { serial })}</p>
      {installation?.reviewedAt &&
        `${t(`installationState.${installation.state}`)} · ${formatReviewer(installation)}. `}
      {t('installations.conflict.text')}{' '}
      <TextLink href={`/installations/${id}`}>{t('installations.conflict.open')}</TextLink>
    </div>
  );
}

function FailureDescription({ decision, error }: SentDecision): ReactNode {
  const { t } = useTranslation();
  const action = decision.rejectReason === null ? 'approve' : 'reject';
  return (
    <div className="flex-1">
      <p className="font-semibold">
        {t(`installations.${action}.failed`, { serial: decision.serial })}
      </p>
      {getErrorText(error)}
    </div>
  );
}

/** Each decision that was not applied stays here until the reviewer retries or dismisses it. */
export function DecisionFailures({ decisions }: { decisions: Decisions }): ReactNode {
  const { t } = useTranslation();
  const failures = decisions.sentDecisions.filter(({ error }) => error !== null).reverse();
  if (failures.length === 0) return null;
  return (
    <div className="flex max-h-48 shrink-0 flex-col gap-2 overflow-y-auto">
      {failures.map((failure) => {
        const { decision, status } = failure;
        const isConflict = status === 'conflict';
        return (
          <Notice
            key={decision.id}
            tone={isConflict ? 'info' : 'danger'}
            icon={isConflict ? UsersRound : undefined}
          >
            <div className="flex items-center gap-3">
              {isConflict ? (
                <ConflictDescription decision={decision} />
              ) : (
                <>
                  <FailureDescription {...failure} />
                  <Button
                    size="small"
                    variant="danger"
                    onClick={() => decisions.sendDecision(decision)}
                  >
                    {t('general.retry')}
                  </Button>
                </>
              )}
              <IconButton
                icon={X}
                label={t('general.close')}
                onClick={() => decisions.dismissDecision(decision.id)}
              />
            </div>
          </Notice>
        );
      })}
    </div>
  );
}
