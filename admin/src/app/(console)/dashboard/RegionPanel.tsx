import { formatUzs } from '@mohir-usta/common/amounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { InstallationStatistics } from '@/api/generated/types.gen';
import { formatUnitCount } from './chartFormats';
import { Panel } from './Panel';

export function RegionPanel({ regions }: Pick<InstallationStatistics, 'regions'>): ReactNode {
  const { t } = useTranslation();
  const maxCount = Math.max(1, ...regions.map((region) => region.installationCount));
  return (
    <Panel title={t('dashboard.regions')}>
      <ol className="grid flex-1 grid-cols-[auto_1fr_auto_auto] gap-x-4 gap-y-2 text-sm">
        {regions.map(({ regionId, regionName, installationCount, bonusUzs }) => (
          <li key={regionId} className="group col-span-full grid grid-cols-subgrid items-center">
            <span>{regionName}</span>
            <span className="h-2.5 rounded-full bg-divider">
              <span
                className="block h-full rounded-full bg-primary-light group-first:bg-accent"
                style={{ width: `${(installationCount / maxCount) * 100}%` }}
              />
            </span>
            <span className="text-right font-semibold tabular-nums">
              {formatUnitCount(installationCount)}
            </span>
            <span className="text-right text-text-secondary tabular-nums">
              {formatUzs(bonusUzs)}
            </span>
          </li>
        ))}
      </ol>
    </Panel>
  );
}
