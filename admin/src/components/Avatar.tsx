import { formatInstallerName, getInitials } from '@mohir-usta/common/names';
import type { ReactNode } from 'react';

export function Avatar({ fullName }: { fullName: string }): ReactNode {
  return (
    <span
      aria-hidden
      className="grid size-10 shrink-0 place-items-center rounded-full bg-neutral-tint text-sm font-semibold text-neutral"
    >
      {getInitials(formatInstallerName(fullName))}
    </span>
  );
}
