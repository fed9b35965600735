import { clsx } from 'clsx';
import type { ComponentProps, ReactNode } from 'react';
import { CONTROL_CLASSES, Field, type FieldProps } from './Field';
import { useTextRegistration, type TextRules } from './useTextRegistration';

type TextAreaFieldProps = FieldProps &
  TextRules &
  Pick<ComponentProps<'textarea'>, 'rows' | 'maxLength' | 'placeholder'>;

/** Required unless `isOptional`. */
export function TextAreaField({
  rows = 3,
  maxLength,
  placeholder,
  ...props
}: TextAreaFieldProps): ReactNode {
  const registration = useTextRegistration(props.name, props);
  return (
    <Field {...props}>
      {(attributes) => (
        <textarea
          rows={rows}
          maxLength={maxLength}
          placeholder={placeholder}
          className={clsx(CONTROL_CLASSES, 'py-2.5')}
          {...attributes}
          {...registration}
        />
      )}
    </Field>
  );
}
