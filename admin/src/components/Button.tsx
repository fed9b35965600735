import { clsx } from 'clsx';
import { LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';

const VARIANT_CLASSES = {
  primary: 'bg-primary text-on-primary enabled:hover:bg-primary-light',
  accent: 'bg-accent text-primary enabled:hover:bg-accent-light',
  danger: 'bg-danger text-on-primary enabled:hover:opacity-90',
  outline: 'border border-input-border bg-card text-primary enabled:hover:bg-divider',
  dangerOutline: 'border border-input-border bg-card text-danger enabled:hover:bg-danger-tint',
};

const SIZE_CLASSES = {
  small: 'h-9 rounded-xl px-3 text-sm',
  medium: 'h-11 rounded-control px-4',
  large: 'h-12 rounded-control px-5',
};

interface ButtonProps extends ComponentProps<'button'> {
  variant?: keyof typeof VARIANT_CLASSES;
  size?: keyof typeof SIZE_CLASSES;
  icon?: LucideIcon;
  /** Shows a spinner and ignores further clicks. */
  isBusy?: boolean;
}

export function Button({
  variant = 'primary',
  size = 'medium',
  icon,
  isBusy,
  disabled,
  className,
  children,
  ...props
}: ButtonProps): ReactNode {
  const Icon = isBusy ? LoaderCircle : icon;
  return (
    <button
      type="button"
      disabled={disabled || isBusy}
      className={clsx(
        'inline-flex shrink-0 items-center justify-center gap-2 font-semibold whitespace-nowrap transition-colors disabled:opacity-50',
        VARIANT_CLASSES[variant],
        SIZE_CLASSES[size],
        className,
      )}
      {...props}
    >
      {Icon && <Icon size={18} className={clsx(isBusy && 'animate-spin')} />}
      {children}
    </button>
  );
}
