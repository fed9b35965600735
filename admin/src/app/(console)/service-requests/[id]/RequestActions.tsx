import { formatUzs } from '@mohir-usta/common/amounts';
import { Ban, Check, Pencil, Undo2, X } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AdminServiceRequest } from '@/api/generated/types.gen';
import {
  useApproveServiceFee,
  useCancelServiceRequest,
  useDeclineServiceFee,
  useReleaseServiceRequest,
} from '@/api/serviceRequests';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { ReasonDialog } from '@/components/dialogs/ReasonDialog';
import { RequestDialog } from '../RequestDialog';

type DialogName = 'edit' | 'release' | 'cancel' | 'approveFee' | 'declineFee';

interface ActionDialogProps {
  name: DialogName;
  request: AdminServiceRequest;
  onClose(): void;
}

function ActionDialog({ name, request, onClose }: ActionDialogProps): ReactNode {
  const { t } = useTranslation();
  const approval = useApproveServiceFee(request.id);
  const reasonActions = {
    release: useReleaseServiceRequest(request.id),
    cancel: useCancelServiceRequest(request.id),
    declineFee: useDeclineServiceFee(request.id),
  };
  if (name === 'edit') return <RequestDialog request={request} onClose={onClose} />;

  const dialogProps = {
    title: t(`service.${name}.title`),
    text: t(`service.${name}.text`, { amount: formatUzs(request.feeUzs) }),
    submitLabel: t(`service.${name}.submit`),
    successText: t(`service.${name}.done`),
    onClose,
  };
  return name === 'approveFee' ? (
    <ConfirmDialog {...dialogProps} onSubmit={approval.mutateAsync} />
  ) : (
    <ReasonDialog {...dialogProps} onSubmit={reasonActions[name].mutateAsync} />
  );
}

export function RequestActions({ request }: { request: AdminServiceRequest }): ReactNode {
  const { t } = useTranslation();
  const [dialogName, setDialogName] = useState<DialogName | null>(null);
  const { state, feeState } = request;

  return (
    <>
      {(state === 'open' || state === 'taken') && (
        <>
          <Button variant="outline" icon={Pencil} onClick={() => setDialogName('edit')}>
            {t('general.edit')}
          </Button>
          {state === 'taken' && (
            <Button variant="outline" icon={Undo2} onClick={() => setDialogName('release')}>
              {t('service.release.action')}
            </Button>
          )}
          <Button variant="dangerOutline" icon={Ban} onClick={() => setDialogName('cancel')}>
            {t('service.cancel.action')}
          </Button>
        </>
      )}
      {feeState === 'pending' && (
        <>
          <Button variant="dangerOutline" icon={X} onClick={() => setDialogName('declineFee')}>
            {t('service.declineFee.action')}
          </Button>
          <Button icon={Check} onClick={() => setDialogName('approveFee')}>
            {t('service.approveFee.action')}
          </Button>
        </>
      )}
      {dialogName && (
        <ActionDialog name={dialogName} request={request} onClose={() => setDialogName(null)} />
      )}
    </>
  );
}
