import { clsx } from 'clsx';
import type { ComponentProps, ReactNode } from 'react';

export function Card({ className, ...props }: ComponentProps<'div'>): ReactNode {
  return <div className={clsx('rounded-2xl border bg-card shadow-xs', className)} {...props} />;
}
