import { Ban, KeyRound, UserCheck } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDisableAdministrator, useEnableAdministrator } from '@/api/administrators';
import type { Administrator } from '@/api/generated/types.gen';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { IconButton } from '@/components/IconButton';
import { ResetPasswordDialog } from './ResetPasswordDialog';

export function AdministratorActions({
  administrator,
}: {
  administrator: Administrator;
}): ReactNode {
  const { t } = useTranslation();
  const stateActions = {
    disable: useDisableAdministrator(administrator.id),
    enable: useEnableAdministrator(administrator.id),
  };
  const availableAction = administrator.active ? 'disable' : 'enable';
  const [openDialog, setOpenDialog] = useState<'resetPassword' | 'disable' | 'enable' | null>(null);
  return (
    <>
      <IconButton
        icon={KeyRound}
        label={t('administrators.resetPassword.action')}
        onClick={() => setOpenDialog('resetPassword')}
      />
      <IconButton
        icon={administrator.active ? Ban : UserCheck}
        label={t(`administrators.${availableAction}.action`)}
        onClick={() => setOpenDialog(availableAction)}
      />
      {openDialog === 'resetPassword' && (
        <ResetPasswordDialog administrator={administrator} onClose={() => setOpenDialog(null)} />
      )}
      {(openDialog === 'disable' || openDialog === 'enable') && (
        <ConfirmDialog
          isDestructive={openDialog === 'disable'}
          title={t(`administrators.${openDialog}.title`)}
          text={t(`administrators.${openDialog}.text`, { name: administrator.fullName })}
          submitLabel={t(`administrators.${openDialog}.action`)}
          successText={t(`administrators.${openDialog}.done`)}
          onSubmit={stateActions[openDialog].mutateAsync}
          onClose={() => setOpenDialog(null)}
        />
      )}
    </>
  );
}
