import { formatUzs } from '@mohir-usta/common/amounts';
import { formatDateTime } from '@mohir-usta/common/dates';
import { CircleCheck, CircleX, Undo2 } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { InstallationReview } from '@/api/generated/types.gen';
import {
  useApproveInstallation,
  useRejectInstallation,
  useReverseInstallation,
} from '@/api/installations';
import { Button } from '@/components/Button';
import { ReasonDialog } from '@/components/dialogs/ReasonDialog';
import { Notice } from '@/components/Notice';
import { useToast } from '@/hooks/useToast';

export function DecisionActions({ installation }: { installation: InstallationReview }): ReactNode {
  const { t } = useTranslation();
  const { showSuccess, showError } = useToast();
  const { id, serial, state, bonusTotal, rejectReason, reviewerName, reviewedAt } = installation;
  const approval = useApproveInstallation(id);
  const rejection = useRejectInstallation(id);
  const reversal = useReverseInstallation(id);
  const [openDialog, setOpenDialog] = useState<'reject' | 'reverse' | null>(null);

  return (
    <>
      {reviewedAt && (
        <Notice
          tone={rejectReason ? 'danger' : 'success'}
          icon={rejectReason ? CircleX : CircleCheck}
          title={rejectReason ?? t(`installationState.${state}`)}
        >
          {[reviewerName, formatDateTime(reviewedAt)].filter(Boolean).join(' · ')}
        </Notice>
      )}
      {state === 'pending' && (
        <>
          <Button
            size="large"
            isBusy={approval.isPending}
            onClick={() =>
              approval
                .mutateAsync()
                .then(() => showSuccess(t('installations.approve.done', { serial })), showError)
            }
          >
            {t('installations.approve.action')}
          </Button>
          <Button size="large" variant="dangerOutline" onClick={() => setOpenDialog('reject')}>
            {t('installations.reject.action')}
          </Button>
        </>
      )}
      {state === 'approved' && (
        <Button
          size="large"
          variant="dangerOutline"
          icon={Undo2}
          onClick={() => setOpenDialog('reverse')}
        >
          {t('installations.reverse.action')}
        </Button>
      )}
      {openDialog && (
        <ReasonDialog
          title={t(`installations.${openDialog}.title`)}
          text={
            openDialog === 'reject'
              ? t('installations.reject.text')
              : t('installations.reverse.text', { amount: formatUzs(bonusTotal) })
          }
          submitLabel={t(`installations.${openDialog}.action`)}
          successText={t(`installations.${openDialog}.done`, { serial })}
          onSubmit={(openDialog === 'reject' ? rejection : reversal).mutateAsync}
          onClose={() => setOpenDialog(null)}
        />
      )}
    </>
  );
}
