import { formatUzs } from '@mohir-usta/common/amounts';
import { colors } from '@mohir-usta/common/colors';
import { formatDate } from '@mohir-usta/common/dates';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Path } from 'react-native-svg';
import type { MonthlyReport } from '../../api/generated/types.gen';
import { calculateTicks, selectAmountUnit } from './chartAxes';
import { ChartCard, type ChartPoint } from './ChartCard';
import { PLOT_BOTTOM, PLOT_LEFT, type ChartScale } from './chartScale';

interface EarningsChartProps {
  report: MonthlyReport;
  today: string;
}

/** Ends today, or at the last earnings if the phone's clock is behind the server's. */
function listRunningTotals({ report, today }: EarningsChartProps, t: TFunction): ChartPoint[] {
  const points: ChartPoint[] = [];
  let totalUzs = 0;
  for (const { day, earningsUzs } of report.days) {
    if (day > today && totalUzs === report.earningsUzs) break;
    totalUzs += earningsUzs;
    const text = t('program.report.earningsChart.value', {
      date: formatDate(day, day),
      amount: formatUzs(totalUzs),
    });
    points.push({ dayIndex: points.length, value: totalUzs, text });
  }
  return points;
}

export function EarningsChart({ report, today }: EarningsChartProps): ReactNode {
  const { t } = useTranslation();
  const points = listRunningTotals({ report, today }, t);
  const ticks = calculateTicks(report.earningsUzs);
  const unit = selectAmountUnit(ticks);

  function renderLine(scale: ChartScale, selectedPoint: ChartPoint): ReactNode {
    const segments = points.map(
      ({ dayIndex, value }) => `L${scale.getX(dayIndex)} ${scale.getY(value)}`,
    );
    const linePath = `M${PLOT_LEFT} ${PLOT_BOTTOM}${segments.join('')}`;
    return (
      <>
        <Path d={`${linePath}V${PLOT_BOTTOM}z`} fill={colors.accent} fillOpacity={0.13} />
        <Path
          d={linePath}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle
          cx={scale.getX(selectedPoint.dayIndex)}
          cy={scale.getY(selectedPoint.value)}
          r={5.5}
          fill={colors.accent}
          stroke={colors.card}
          strokeWidth={2}
        />
      </>
    );
  }

  return (
    <ChartCard
      title={t('program.report.earnings')}
      unit={t(`program.report.earningsChart.units.${unit.name}`)}
      summary={t('program.report.earningsChart.summary', { amount: formatUzs(report.earningsUzs) })}
      dayCount={report.days.length}
      ticks={ticks}
      tickDivisor={unit.divisor}
      points={points}
      initialPointIndex={points.length - 1}
      renderSeries={renderLine}
    />
  );
}
