import { clsx } from 'clsx';
import type { ComponentProps, ReactNode } from 'react';
import { CONTROL_CLASSES, Field, type FieldProps } from './Field';
import { useTextRegistration, type TextRules } from './useTextRegistration';

export type TextFieldProps = FieldProps & TextRules & ComponentProps<'input'>;

/** Required unless `isOptional`. */
export function TextField({
  name,
  label,
  hint,
  isOptional,
  validate,
  ...inputProps
}: TextFieldProps): ReactNode {
  const registration = useTextRegistration(name, { isOptional, validate });
  return (
    <Field name={name} label={label} hint={hint}>
      {(attributes) => (
        <input
          autoComplete="off"
          className={clsx(CONTROL_CLASSES, 'h-11 read-only:bg-divider')}
          {...attributes}
          {...inputProps}
          {...registration}
        />
      )}
    </Field>
  );
}
