import { colors } from '@mohir-usta/common/colors';
import { formatDate } from '@mohir-usta/common/dates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Rect } from 'react-native-svg';
import type { MonthlyReport } from '../../api/generated/types.gen';
import { calculateTicks } from './chartAxes';
import { ChartCard, type ChartPoint } from './ChartCard';
import { PLOT_BOTTOM, type ChartScale } from './chartScale';

const BAR_WIDTH_FRACTION = 0.72;

export function DailyInstallationsChart({ report }: { report: MonthlyReport }): ReactNode {
  const { t } = useTranslation();
  // Only days with a bar are points, so a thumb selects the nearest bar without hitting it.
  const points = report.days
    .map(({ day, installationCount: count }, dayIndex) => ({
      dayIndex,
      value: count,
      text: t('program.report.dailyChart.value', { date: formatDate(day, day), count }),
    }))
    .filter((point) => point.value > 0);
  const counts = points.map((point) => point.value);
  const maxCount = Math.max(...counts);

  function renderBars(scale: ChartScale, selectedPoint: ChartPoint): ReactNode {
    const barWidth = scale.dayWidth * BAR_WIDTH_FRACTION;
    return points.map((point) => (
      <Rect
        key={point.dayIndex}
        x={scale.getX(point.dayIndex) - barWidth / 2}
        y={scale.getY(point.value)}
        width={barWidth}
        height={PLOT_BOTTOM - scale.getY(point.value)}
        rx={barWidth / 2}
        fill={point === selectedPoint ? colors.accent : colors.primary}
      />
    ));
  }

  return (
    <ChartCard
      title={t('program.report.dailyChart.title')}
      summary={t('program.report.dailyChart.summary', {
        dayCount: points.length,
        count: report.installationCount,
        maxCount,
      })}
      dayCount={report.days.length}
      ticks={calculateTicks(maxCount)}
      points={points}
      initialPointIndex={counts.lastIndexOf(maxCount)}
      renderSeries={renderBars}
    />
  );
}
