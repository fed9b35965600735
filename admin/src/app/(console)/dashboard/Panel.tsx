import type { ReactNode } from 'react';
import { Card } from '@/components/Card';

export function Panel({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Card role="group" aria-label={title} className="@container flex min-w-0 flex-col gap-3 p-5">
      <h3 className="text-xs font-semibold tracking-wider text-text-secondary uppercase">
        {title}
      </h3>
      {children}
    </Card>
  );
}
