import { useState, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/hooks/useToast';
import { Button } from '../Button';
import { Form } from '../form/Form';
import { Dialog, type DialogProps } from './Dialog';
import { DiscardDialog } from './DiscardDialog';

export interface ActionDialogProps<Values> extends DialogProps {
  submitLabel?: string;
  isDestructive?: boolean;
  isSubmitDisabled?: boolean;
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
    isSubmitDisabled,
    successText,
    onSubmit,
    onClose,
    children,
    ...dialogProps
  } = props;
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const { isSubmitting, dirtyFields } = useFormState({ control: form.control });
  const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false);

  function requestClose(): void {
    if (isSubmitting) return;
    if (Object.keys(dirtyFields).length > 0) setIsDiscardDialogOpen(true);
    else onClose();
  }

  async function submitValues(values: Values): Promise<void> {
    await onSubmit(values);
    showSuccess(successText);
    onClose();
  }

  return (
    <Dialog {...dialogProps} onClose={requestClose}>
      <Form
        form={form}
        onSubmit={submitValues}
        actions={
          <>
            <Button variant="outline" disabled={isSubmitting} onClick={requestClose}>
              {t('general.cancel')}
            </Button>
            <Button
              type="submit"
              variant={isDestructive ? 'danger' : 'primary'}
              disabled={isSubmitDisabled}
              isBusy={isSubmitting}
            >
              {submitLabel ?? t('general.save')}
            </Button>
          </>
        }
      >
        {children}
      </Form>
      {isDiscardDialogOpen && (
        <DiscardDialog onDiscard={onClose} onClose={() => setIsDiscardDialogOpen(false)} />
      )}
    </Dialog>
  );
}
