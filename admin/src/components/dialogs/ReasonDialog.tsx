import { MAX_NOTE_LENGTH } from '@mohir-usta/common/limits';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextAreaField } from '../form/TextAreaField';
import { FormDialog, type ActionDialogProps } from './FormDialog';

/** A destructive action that needs a reason. */
export function ReasonDialog({ onSubmit, ...props }: ActionDialogProps<string>): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { reason: '' } });
  return (
    <FormDialog isDestructive {...props} form={form} onSubmit={({ reason }) => onSubmit(reason)}>
      <TextAreaField name="reason" label={t('general.reason')} maxLength={MAX_NOTE_LENGTH} />
    </FormDialog>
  );
}
