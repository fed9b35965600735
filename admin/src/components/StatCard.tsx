import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { Card } from './Card';
import { TONE_CLASSES, type ToneName } from './toneClasses';

interface StatCardProps {
  icon: LucideIcon;
  tone: ToneName;
  label: string;
  value: string;
  caption?: string;
}

export function StatCard({ icon: Icon, tone, label, value, caption }: StatCardProps): ReactNode {
  return (
    <Card className="flex h-full items-center gap-3 p-4 xl:gap-4">
      <span
        className={clsx(
          'grid size-10 shrink-0 place-items-center rounded-control xl:size-12',
          TONE_CLASSES[tone],
        )}
      >
        <Icon size={22} />
      </span>
      <div className="min-w-0">
        <p className="text-sm text-text-secondary">{label}</p>
        <p className="text-xl font-extrabold tracking-tight text-primary">{value}</p>
        <p className="text-sm text-text-secondary">{caption}</p>
      </div>
    </Card>
  );
}
