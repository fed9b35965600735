import type { Tone } from '@mohir-usta/common/colors';
import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { TONE_CLASSES } from './toneClasses';

interface StateViewProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  text?: string;
  children?: ReactNode;
}

/** An empty or error state. */
export function StateView({
  icon: Icon,
  tone = 'accent',
  title,
  text,
  children,
}: StateViewProps): ReactNode {
  return (
    <div className="m-auto flex max-w-md flex-col items-center gap-2 px-6 py-14 text-center">
      <span
        className={clsx('mb-3 grid size-28 place-items-center rounded-full', TONE_CLASSES[tone])}
      >
        <span className="col-start-1 row-start-1 size-16 rotate-12 rounded-2xl bg-primary" />
        <span className="relative col-start-1 row-start-1 grid size-16 place-items-center rounded-2xl bg-card">
          <Icon size={32} />
        </span>
      </span>
      <h2 className="text-lg font-extrabold text-primary">{title}</h2>
      <p className="mb-2 text-text-secondary">{text}</p>
      {children}
    </div>
  );
}
