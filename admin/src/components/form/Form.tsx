import { getErrorText } from '@mohir-usta/common/apiErrors';
import { isAxiosError } from 'axios';
import type { ReactNode, SubmitEvent } from 'react';
import {
  FormProvider,
  useFormState,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ErrorResponse } from '@/api/generated/types.gen';
import { useToast } from '@/hooks/useToast';
import { Notice } from '../Notice';

interface FormProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  onSubmit(values: Values): Promise<unknown>;
  actions: ReactNode;
  children: ReactNode;
}

/** Provides `form` to its fields, and shows a failed request's error and its invalid fields. */
export function Form<Values extends FieldValues>({
  form,
  onSubmit,
  actions,
  children,
}: FormProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { showError } = useToast();
  const { errors } = useFormState({ control: form.control });

  function showRequestError(error: unknown): void {
    form.setError('root', { message: getErrorText(error) });
    const invalidFields = isAxiosError<ErrorResponse>(error)
      ? error.response?.data.fields
      : undefined;
    for (const field of Object.keys(invalidFields ?? {})) {
      form.setError(field as Path<Values>, { message: t('general.validation.refused') });
    }
  }

  function submitForm(event: SubmitEvent<HTMLFormElement>): void {
    // React bubbles events through portals, which would also submit a form behind a dialog.
    event.stopPropagation();
    // Validation never clears the server's error for a name without a field, such as `lat`.
    form.clearErrors();
    const formElement = event.currentTarget;
    void form.handleSubmit((values) =>
      // The refetch after a refusal can remove the record, and this form with it.
      onSubmit(values).catch((error: unknown) =>
        formElement.isConnected ? showRequestError(error) : showError(error),
      ),
    )(event);
  }

  return (
    <FormProvider {...form}>
      <form noValidate onSubmit={submitForm} className="flex flex-col gap-4">
        {children}
        {errors.root && <Notice tone="danger">{errors.root.message}</Notice>}
        <div className="mt-1 flex justify-end gap-3">{actions}</div>
      </form>
    </FormProvider>
  );
}
