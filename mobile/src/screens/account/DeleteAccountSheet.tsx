import { formatUzs } from '@mohir-usta/common/amounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteAccount } from '../../api/accountDeletion';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Notice } from '../../components/Notice';
import { useToast } from '../../hooks/useToast';

interface DeleteAccountSheetProps {
  availableUzs: number;
  onClose(): void;
}

export function DeleteAccountSheet({ availableUzs, onClose }: DeleteAccountSheetProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const { mutate, error, isPending } = useDeleteAccount(() =>
    showToast({ title: t('account.deletion.done') }),
  );
  return (
    <ConfirmSheet
      isDestructive
      title={t('account.deletion.question')}
      text={t('account.deletion.warning')}
      confirmLabel={t('account.deletion.confirm')}
      isBusy={isPending}
      onConfirm={mutate}
      onClose={onClose}
    >
      {availableUzs > 0 && (
        <Notice
          tone="pending"
          icon="account-balance-wallet"
          text={t('account.deletion.balanceWarning', { amount: formatUzs(availableUzs) })}
        />
      )}
      <ErrorNotice error={error} />
    </ConfirmSheet>
  );
}
