import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useResetPassword } from '@/api/administrators';
import type { Administrator } from '@/api/generated/types.gen';
import { FormDialog } from '@/components/dialogs/FormDialog';
import { NEW_PASSWORD_DEFAULTS, NewPasswordFields } from './NewPasswordFields';

interface ResetPasswordDialogProps {
  administrator: Administrator;
  onClose(): void;
}

export function ResetPasswordDialog({
  administrator,
  onClose,
}: ResetPasswordDialogProps): ReactNode {
  const { t } = useTranslation();
  const passwordReset = useResetPassword(administrator.id);
  const form = useForm({ defaultValues: NEW_PASSWORD_DEFAULTS });
  return (
    <FormDialog
      form={form}
      title={t('administrators.resetPassword.action')}
      text={t('administrators.resetPassword.text', { name: administrator.fullName })}
      successText={t('administrators.resetPassword.done')}
      onSubmit={({ password }) => passwordReset.mutateAsync({ password })}
      onClose={onClose}
    >
      <NewPasswordFields />
    </FormDialog>
  );
}
