import { getErrorText } from '@mohir-usta/common/apiErrors';
import { UsersRound, X } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Decisions, SentDecision } from '@/api/installationDecisions';
import { useInstallation } from '@/api/installations';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { TextLink } from '@/components/TextLink';
import { formatReviewer } from './formatReviewer';

interface DecisionNoticeProps extends SentDecision {
  onRetry(): void;
  onDismiss(): void;
}

function ConflictNotice({ decision: { id, serial }, onDismiss }: DecisionNoticeProps): ReactNode {
  const { t } = useTranslation();
  const installation = useInstallation(id).data;
  return (
    <Notice
      tone="info"
      icon={UsersRound}
      title={t('installations.conflict.title', { serial })}
      actions={<IconButton icon={X} label={t('general.close')} onClick={onDismiss} />}
    >
      {installation?.reviewedAt &&
        `${t(`installationState.${installation.state}`)} · ${formatReviewer(installation)}. `}
      {t('installations.conflict.text')}{' '}
      <TextLink href={`/installations/${id}`}>{t('installations.conflict.open')}</TextLink>
    </Notice>
  );
}

function FailureNotice({ decision, error, onRetry, onDismiss }: DecisionNoticeProps): ReactNode {
  const { t } = useTranslation();
  const action = decision.rejectReason === null ? 'approve' : 'reject';
  return (
    <Notice
      tone="danger"
      title={t(`installations.${action}.failed`, { serial: decision.serial })}
      actions={
        <>
          <Button size="small" variant="danger" onClick={onRetry}>
            {t('general.retry')}
          </Button>
          <IconButton icon={X} label={t('general.close')} onClick={onDismiss} />
        </>
      }
    >
      {getErrorText(error)}
    </Notice>
  );
}

/** Each decision that was not applied stays here until the reviewer retries or dismisses it. */
export function DecisionFailures({ decisions }: { decisions: Decisions }): ReactNode {
  const failures = decisions.sentDecisions.filter(({ error }) => error !== null).reverse();
  if (failures.length === 0) return null;
  return (
    <div className="flex max-h-48 shrink-0 flex-col gap-2 overflow-y-auto">
      {failures.map((failure) => {
        const { decision, status } = failure;
        const DecisionNotice = status === 'conflict' ? ConflictNotice : FailureNotice;
        return (
          <DecisionNotice
            key={decision.id}
            {...failure}
            onRetry={() => decisions.sendDecision(decision)}
            onDismiss={() => decisions.dismissDecision(decision.id)}
          />
        );
      })}
    </div>
  );
}
