import { formatSignedNumber } from '@mohir-usta/common/amounts';
import { TrendingDown, TrendingUp } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { formatMetric } from './chartFormats';
import { EmptyPeriod } from './EmptyPeriod';
import { Panel } from './Panel';
import { TimelineChart, type TimelineProps } from './TimelineChart';

function ChangeBadge({ changePct }: { changePct: number }): ReactNode {
  const isDecrease = changePct < 0;
  return (
    <Badge tone={isDecrease ? 'danger' : 'success'} icon={isDecrease ? TrendingDown : TrendingUp}>
      {formatSignedNumber(changePct)}%
    </Badge>
  );
}

export function TimelinePanel({ statistics, metric }: TimelineProps): ReactNode {
  const { t } = useTranslation();
  const total = statistics.totals[metric];
  const previousTotal = statistics.previousTotals[metric];
  return (
    <Panel title={t(`dashboard.metrics.${metric}`)}>
      <div>
        <p className="flex flex-wrap items-center gap-x-3">
          <span className="text-2xl font-extrabold tracking-tight text-primary">
            {formatMetric(metric, total)}
          </span>
          {previousTotal > 0 && (
            <ChangeBadge changePct={Math.round((total / previousTotal - 1) * 100)} />
          )}
        </p>
        <p className="text-sm text-text-secondary">
          {t('dashboard.previousPeriod', { value: formatMetric(metric, previousTotal) })}
        </p>
      </div>
      {statistics.totals.installationCount > 0 ? (
        <TimelineChart statistics={statistics} metric={metric} />
      ) : (
        <EmptyPeriod />
      )}
    </Panel>
  );
}
