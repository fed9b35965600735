import { Flag } from 'lucide-react';
import type { ReactNode } from 'react';
import { Thumbnail } from '@/components/Thumbnail';

interface FlagCardProps {
  title: string;
  evidence: string;
  action?: { label: string; onClick(): void };
  photoUrl?: string;
}

export function FlagCard({ title, evidence, action, photoUrl }: FlagCardProps): ReactNode {
  return (
    <div className="flex items-center gap-3 rounded-2xl bg-pending-tint px-3.5 py-3 text-pending">
      <Flag size={18} className="shrink-0 fill-current" />
      <div className="min-w-0 flex-1 wrap-anywhere">
        <h3 className="font-semibold">{title}</h3>
        <p className="text-sm">
          {evidence}
          {action && (
            <>
              {' · '}
              <button
                type="button"
                className="underline hover:text-primary"
                onClick={action.onClick}
              >
                {action.label}
              </button>
            </>
          )}
        </p>
      </div>
      <Thumbnail fileUrl={photoUrl} className="size-11" />
    </div>
  );
}
