import { clsx } from 'clsx';
import { useId, type ReactNode } from 'react';
import { get, useFormState, type FieldError } from 'react-hook-form';

export const CONTROL_CLASSES =
  'rounded-control border border-input-border bg-card px-3.5 -outline-offset-1 placeholder:text-text-secondary aria-invalid:border-danger';

/** `name` is the path of a value in the surrounding `Form`. */
export interface FieldProps {
  name: string;
  label: string;
  hint?: string;
}

interface ControlAttributes {
  id: string;
  'aria-invalid': boolean;
  'aria-describedby': string;
}

/** The label above a control and the hint or error under it. */
export function Field({
  name,
  label,
  hint,
  children,
}: FieldProps & { children(attributes: ControlAttributes): ReactNode }): ReactNode {
  const id = useId();
  const error: FieldError | undefined = get(useFormState({ name }).errors, name);
  return (
    <div className="flex min-w-0 flex-col gap-1.5">
      <label htmlFor={id} className="text-sm font-semibold">
        {label}
      </label>
      {children({ id, 'aria-invalid': error !== undefined, 'aria-describedby': `${id}-message` })}
      <p
        id={`${id}-message`}
        aria-live="polite"
        className={clsx(
          'text-sm empty:hidden',
          error ? 'font-semibold text-danger' : 'text-text-secondary',
        )}
      >
        {error?.message ?? hint}
      </p>
    </div>
  );
}
