import { MAX_NAME_LENGTH } from '@mohir-usta/common/limits';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCreateAdministrator } from '@/api/administrators';
import { FormDialog } from '@/components/dialogs/FormDialog';
import { PhoneField } from '@/components/form/PhoneField';
import { TextField } from '@/components/form/TextField';
import { NEW_PASSWORD_DEFAULTS, NewPasswordFields } from './NewPasswordFields';

export function AdministratorDialog({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const creation = useCreateAdministrator();
  const form = useForm({ defaultValues: { fullName: '', phone: '', ...NEW_PASSWORD_DEFAULTS } });
  return (
    <FormDialog
      form={form}
      title={t('administrators.create.action')}
      text={t('administrators.create.text')}
      successText={t('administrators.create.done')}
      onSubmit={({ fullName, phone, password }) =>
        creation.mutateAsync({ fullName, phone, password })
      }
      onClose={onClose}
    >
      <TextField name="fullName" label={t('administrators.fullName')} maxLength={MAX_NAME_LENGTH} />
      <PhoneField name="phone" label={t('general.phone')} />
      <NewPasswordFields />
    </FormDialog>
  );
}
