import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, type FieldProps } from './Field';
import { Select, type SelectOption } from './Select';

interface SelectFieldProps extends FieldProps {
  options: SelectOption[];
  /** Allows the option whose value is empty. */
  isOptional?: boolean;
}

export function SelectField({ options, isOptional, ...fieldProps }: SelectFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({
    name: fieldProps.name,
    rules: { required: !isOptional && t('general.validation.required') },
  });
  return (
    <Field {...fieldProps}>
      {(attributes) => <Select options={options} {...attributes} {...field} />}
    </Field>
  );
}
