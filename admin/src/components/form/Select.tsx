import { clsx } from 'clsx';
import { ChevronDown } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';
import { CONTROL_CLASSES } from './Field';

export interface SelectOption {
  value: string;
  label: string;
}

/** Turns an i18next group of labels by value into options. */
export function createOptions(labelByValue: Record<string, string>): SelectOption[] {
  return Object.entries(labelByValue).map(([value, label]) => ({ value, label }));
}

export function Select({
  options,
  className,
  ...props
}: ComponentProps<'select'> & { options: SelectOption[] }): ReactNode {
  return (
    <span className={clsx('relative', className)}>
      <select
        className={clsx(CONTROL_CLASSES, 'h-11 w-full appearance-none truncate pr-9')}
        {...props}
      >
        {options.map(({ value, label }) => (
          <option key={value} value={value}>
            {label}
          </option>
        ))}
      </select>
      <ChevronDown
        size={18}
        className="pointer-events-none absolute top-3.5 right-3 text-neutral"
      />
    </span>
  );
}
