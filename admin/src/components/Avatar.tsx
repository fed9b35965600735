import { formatInstallerName, getInitials } from '@mohir-usta/common/names';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';

interface AvatarProps {
  fullName: string;
  className?: string;
}

export function Avatar({ fullName, className }: AvatarProps): ReactNode {
  return (
    <span
      aria-hidden
      className={clsx(
        'grid size-10 shrink-0 place-items-center rounded-full bg-neutral-tint text-sm font-semibold text-neutral',
        className,
      )}
    >
      {getInitials(formatInstallerName(fullName))}
    </span>
  );
}
