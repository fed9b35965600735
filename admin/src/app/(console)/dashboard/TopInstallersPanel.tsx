import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import type { TopInstaller } from '@/api/generated/types.gen';
import { Avatar } from '@/components/Avatar';
import { RecordSummary } from '@/components/RecordSummary';
import { StatusBadge } from '@/components/StatusBadge';
import { formatUnitCount } from './chartFormats';
import { EmptyPeriod } from './EmptyPeriod';
import { Panel } from './Panel';

interface TopInstallersPanelProps {
  title: string;
  installers: TopInstaller[];
}

export function TopInstallersPanel({ title, installers }: TopInstallersPanelProps): ReactNode {
  return (
    <Panel title={title}>
      {installers.length === 0 ? (
        <EmptyPeriod />
      ) : (
        <ol className="divide-y divide-divider">
          {installers.map(({ id, rank, fullName, regionName, statusLevel, installationCount }) => (
            <li key={id} className="flex items-center gap-3 py-2.5">
              <span
                className={clsx(
                  'grid size-6 shrink-0 place-items-center rounded-full text-sm font-extrabold',
                  rank === 1 ? 'bg-accent text-primary' : 'text-text-secondary',
                )}
              >
                {rank}
              </span>
              <span className="min-w-0 flex-1">
                <RecordSummary
                  title={fullName}
                  href={`/installers/${id}`}
                  caption={regionName}
                  leading={<Avatar fullName={fullName} className="@max-md:hidden" />}
                />
              </span>
              <span className="hidden @md:block">
                <StatusBadge level={statusLevel} />
              </span>
              <span className="min-w-12 text-right font-extrabold whitespace-nowrap text-primary tabular-nums">
                {formatUnitCount(installationCount)}
              </span>
            </li>
          ))}
        </ol>
      )}
    </Panel>
  );
}
