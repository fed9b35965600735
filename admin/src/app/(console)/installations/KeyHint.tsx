import type { ReactNode } from 'react';

export function KeyHint({ children }: { children: ReactNode }): ReactNode {
  return (
    <kbd className="inline-grid h-5 min-w-5.5 shrink-0 place-items-center rounded-md border border-current px-1 font-sans text-xs leading-none font-semibold">
      {children}
    </kbd>
  );
}
