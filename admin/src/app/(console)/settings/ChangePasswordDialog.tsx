import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useChangePassword } from '@/api/administrators';
import { FormDialog } from '@/components/dialogs/FormDialog';
import { TextField } from '@/components/form/TextField';
import { NEW_PASSWORD_DEFAULTS, NewPasswordFields } from './NewPasswordFields';

export function ChangePasswordDialog({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const passwordChange = useChangePassword();
  const form = useForm({ defaultValues: { currentPassword: '', ...NEW_PASSWORD_DEFAULTS } });
  return (
    <FormDialog
      form={form}
      title={t('administrators.changePassword.action')}
      text={t('administrators.changePassword.text')}
      successText={t('administrators.changePassword.done')}
      onSubmit={({ currentPassword, password }) =>
        passwordChange.mutateAsync({ currentPassword, newPassword: password })
      }
      onClose={onClose}
    >
      <TextField
        name="currentPassword"
        type="password"
        autoComplete="current-password"
        label={t('administrators.password.current')}
      />
      <NewPasswordFields />
    </FormDialog>
  );
}
