import type { ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/hooks/useToast';
import { Button } from '../Button';
import { Form } from '../form/Form';
import { Dialog, type DialogProps } from './Dialog';

export interface ActionDialogProps<Values> extends DialogProps {
  submitLabel?: string;
  isDestructive?: boolean;
  successText: string;
  /** The dialog closes when this resolves, and shows the error and keeps its input if it rejects. */
  onSubmit(values: Values): Promise<unknown>;
}

export function FormDialog<Values extends FieldValues>(
  props: ActionDialogProps<NoInfer<Values>> & { form: UseFormReturn<Values> },
): ReactNode {
  const {
    form,
    submitLabel,
    isDestructive,
    successText,
    onSubmit,
    onClose,
    children,
    ...dialogProps
  } = props;
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const { isSubmitting } = useFormState({ control: form.control });

  async function submitValues(values: Values): Promise<void> {
    await onSubmit(values);
    showSuccess(successText);
    onClose();
  }

  return (
    <Dialog {...dialogProps} onClose={() => !isSubmitting && onClose()}>
      <Form
        form={form}
        onSubmit={submitValues}
        actions={
          <>
            <Button variant="outline" disabled={isSubmitting} onClick={onClose}>
              {t('general.cancel')}
            </Button>
            <Button
              type="submit"
              variant={isDestructive ? 'danger' : 'primary'}
              isBusy={isSubmitting}
            >
              {submitLabel ?? t('general.save')}
            </Button>
          </>
        }
      >
        {children}
      </Form>
    </Dialog>
  );
}
