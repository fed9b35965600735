import { formatNumber, formatUzs } from '@mohir-usta/common/amounts';
import { colors } from '@mohir-usta/common/colors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pie, PieChart } from 'recharts';
import type { InstallationStatistics, ProductSeries } from '@/api/generated/types.gen';
import { RecordSummary } from '@/components/RecordSummary';
import { formatUnitCount } from './chartFormats';
import { EmptyPeriod } from './EmptyPeriod';
import { Panel } from './Panel';

const CHART_SIZE = 196;
const SERIES_COLORS: Record<ProductSeries, string> = {
  classic: colors.onPrimaryMuted,
  standard: colors.primaryLight,
  premium: colors.accent,
};

export function SeriesPanel({ series }: Pick<InstallationStatistics, 'series'>): ReactNode {
  const { t } = useTranslation();
  const totalCount = series.reduce((sum, item) => sum + item.installationCount, 0);
  const slices = series.map((item) => ({ ...item, fill: SERIES_COLORS[item.series] }));
  return (
    <Panel title={t('dashboard.series')}>
      {totalCount === 0 ? (
        <EmptyPeriod />
      ) : (
        <div className="flex flex-1 flex-col items-center justify-between gap-x-10 gap-y-3 @lg:flex-row">
          <div aria-hidden className="relative shrink-0">
            <PieChart width={CHART_SIZE} height={CHART_SIZE} accessibilityLayer={false}>
              <Pie
                data={slices}
                dataKey="installationCount"
                innerRadius="70%"
                outerRadius="100%"
                startAngle={90}
                endAngle={-270}
                cornerRadius={6}
                stroke={colors.card}
                strokeWidth={3}
                rootTabIndex={-1}
                isAnimationActive={false}
              />
            </PieChart>
            <p className="absolute inset-0 grid place-content-center text-center text-sm text-text-secondary">
              <span className="text-2xl font-extrabold tracking-tight text-primary">
                {formatNumber(totalCount)}
              </span>
              {t('dashboard.installationUnit')}
            </p>
          </div>
          <ul className="w-full divide-y divide-divider">
            {slices.map((slice) => (
              <li key={slice.series} className="flex items-center justify-between gap-3 py-2">
                <RecordSummary
                  title={t(`productSeries.${slice.series}`)}
                  caption={`${formatUnitCount(slice.installationCount)} · ${formatUzs(slice.bonusUzs)}`}
                  leading={
                    <span
                      className="size-3 shrink-0 rounded-sm"
                      style={{ background: slice.fill }}
                    />
                  }
                />
                <span className="font-extrabold text-primary">
                  {Math.round((slice.installationCount / totalCount) * 100)}%
                </span>
              </li>
            ))}
          </ul>
        </div>
      )}
    </Panel>
  );
}
