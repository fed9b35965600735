import type { ComponentProps, ReactNode } from 'react';

/** Without children, give it an `aria-label`. */
export function Checkbox({ children, ...props }: ComponentProps<'input'>): ReactNode {
  return (
    <label className="flex cursor-pointer items-center gap-2.5 py-1">
      <input type="checkbox" className="size-4.5 shrink-0 accent-primary" {...props} />
      {children}
    </label>
  );
}
