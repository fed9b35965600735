import type { Tone } from '@mohir-usta/common/colors';
import { clsx } from 'clsx';
import { CircleAlert, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { TONE_CLASSES } from './toneClasses';

interface NoticeProps {
  tone: Tone;
  icon?: LucideIcon;
  title?: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function Notice({
  tone,
  icon: Icon = CircleAlert,
  title,
  actions,
  children,
}: NoticeProps): ReactNode {
  return (
    <div
      role={tone === 'danger' ? 'alert' : 'status'}
      className={clsx('flex gap-3 rounded-control p-3.5', TONE_CLASSES[tone])}
    >
      <Icon size={20} className="mt-px shrink-0" />
      <div className="min-w-0 flex-1 wrap-anywhere">
        {title && <p className="font-semibold">{title}</p>}
        {children}
      </div>
      {actions && <div className="flex items-center gap-3">{actions}</div>}
    </div>
  );
}
