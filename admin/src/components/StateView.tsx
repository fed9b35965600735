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
        <span className="col-start-1 row-start-1 size-15 translate-x-1.5 rotate-16 rounded-2xl bg-accent" />
        <span className="relative col-start-1 row-start-1 grid size-15 -translate-x-0.5 place-items-center rounded-2xl bg-primary text-on-primary">
          <Icon size={30} />
        </span>
      </span>
      <h2 className="text-lg font-extrabold text-primary">{title}</h2>
      <p className="mb-2 text-balance text-text-secondary">{text}</p>
      {children}
    </div>
  );
}
