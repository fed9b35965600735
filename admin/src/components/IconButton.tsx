import type { LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';

interface IconButtonProps extends ComponentProps<'button'> {
  icon: LucideIcon;
  label: string;
}

export function IconButton({ icon: Icon, label, ...props }: IconButtonProps): ReactNode {
  return (
    <button
      type="button"
      aria-label={label}
      title={label}
      className="inline-grid size-9 shrink-0 place-items-center rounded-xl text-neutral enabled:hover:bg-divider disabled:opacity-30"
      {...props}
    >
      <Icon size={19} />
    </button>
  );
}
