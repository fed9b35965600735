import type { ReactNode } from 'react';

interface SectionProps {
  title: string;
  text?: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function Section({ title, text, actions, children }: SectionProps): ReactNode {
  return (
    <section aria-label={title} className="flex flex-col gap-3 not-first:mt-3">
      <div className="flex items-center gap-3">
        <div className="flex-1">
          <h2 className="text-lg font-extrabold text-primary">{title}</h2>
          <p className="text-sm text-text-secondary">{text}</p>
        </div>
        {actions}
      </div>
      {children}
    </section>
  );
}
