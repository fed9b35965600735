import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormDialog, type ActionDialogProps } from './FormDialog';

export function ConfirmDialog({ onSubmit, ...props }: ActionDialogProps<void>): ReactNode {
  const form = useForm();
  return <FormDialog {...props} form={form} onSubmit={() => onSubmit()} />;
}
