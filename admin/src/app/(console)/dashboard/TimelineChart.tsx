import { colors } from '@mohir-usta/common/colors';
import { useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Area, Bar, CartesianGrid, ComposedChart, Tooltip, XAxis, YAxis } from 'recharts';
import type { InstallationStatistics } from '@/api/generated/types.gen';
import { formatAxisNumber, formatInterval, formatMetric, type Metric } from './chartFormats';

const CHART_HEIGHT = 220;
const AXIS_PROPS = {
  axisLine: false,
  tickLine: false,
  tick: { fill: colors.textSecondary, fontSize: 12 },
};

export interface TimelineProps {
  statistics: InstallationStatistics;
  metric: Metric;
}

export function TimelineChart({
  statistics: { timeline, interval },
  metric,
}: TimelineProps): ReactNode {
  const { t } = useTranslation();
  const gradientId = useId();
  const name = t(`dashboard.metrics.${metric}`);
  return (
    <ComposedChart
      responsive
      aria-label={name}
      data={timeline}
      width="100%"
      height={CHART_HEIGHT}
      margin={{ top: 8, right: 4, bottom: 0, left: 0 }}
    >
      <defs>
        <linearGradient id={gradientId} x2="0" y2="1">
          <stop stopColor={colors.accent} stopOpacity={0.28} />
          <stop offset="1" stopColor={colors.accent} stopOpacity={0} />
        </linearGradient>
      </defs>
      <CartesianGrid vertical={false} stroke={colors.divider} />
      <XAxis
        {...AXIS_PROPS}
        dataKey="startDay"
        minTickGap={16}
        tickFormatter={(startDay: string) => formatInterval(startDay, interval)}
      />
      <YAxis
        {...AXIS_PROPS}
        width="auto"
        niceTicks="snap125"
        allowDecimals={false}
        tickFormatter={formatAxisNumber}
      />
      <Tooltip
        separator=": "
        cursor={{ stroke: colors.inputBorder }}
        contentStyle={{ background: colors.primary, border: 0, borderRadius: 12, fontSize: 13 }}
        labelStyle={{ color: colors.onPrimaryMuted }}
        itemStyle={{ color: colors.onPrimary, fontWeight: 600 }}
        labelFormatter={(startDay) =>
          typeof startDay === 'string' && formatInterval(startDay, interval)
        }
        formatter={(value) => [formatMetric(metric, Number(value)), name]}
      />
      {metric === 'installationCount' ? (
        <Bar
          dataKey={metric}
          fill={colors.primaryLight}
          radius={[4, 4, 0, 0]}
          maxBarSize={32}
          isAnimationActive={false}
        />
      ) : (
        <Area
          dataKey={metric}
          type="monotone"
          stroke={colors.accent}
          strokeWidth={2.5}
          fill={`url(#${gradientId})`}
          fillOpacity={1}
          isAnimationActive={false}
        />
      )}
    </ComposedChart>
  );
}
