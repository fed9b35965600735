import { formatPhone } from '@mohir-usta/common/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { User } from '@/api/generated/types.gen';
import { useActivateInstaller } from '@/api/installers';
import { usePreviousAccounts } from '@/api/previousAccounts';
import { DetailList } from '@/components/DetailList';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { PreviousAccountsNotice } from './PreviousAccountsNotice';

interface ActivationDialogProps {
  installer: User;
  onClose(): void;
}

/** Allows activation only once the phone's earlier accounts, if any, are on screen. */
export function ActivationDialog({ installer, onClose }: ActivationDialogProps): ReactNode {
  const { t } = useTranslation();
  const { id, fullName, phone, regionName } = installer;
  const activation = useActivateInstaller(id);
  const previousAccountsQuery = usePreviousAccounts(id);
  return (
    <ConfirmDialog
      title={t('installers.activate.title')}
      text={t('installers.activate.text')}
      submitLabel={t('installers.activate.action')}
      successText={t('installers.activate.done')}
      isSubmitDisabled={!previousAccountsQuery.isSuccess}
      onSubmit={activation.mutateAsync}
      onClose={onClose}
    >
      <DetailList
        rows={[
          { label: t('general.installer'), value: fullName },
          { label: t('general.phone'), value: formatPhone(phone) },
          { label: t('general.region'), value: regionName },
        ]}
      />
      <PreviousAccountsNotice installerId={id} />
    </ConfirmDialog>
  );
}
