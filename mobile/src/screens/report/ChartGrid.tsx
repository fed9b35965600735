import { colors } from '@mohir-usta/common/colors';
import type { ReactNode } from 'react';
import { G, Line, Text } from 'react-native-svg';
import { fontFamilies } from '../../constants/typography';
import { formatTick } from './chartAxes';
import { CHART_HEIGHT, PLOT_LEFT, type ChartScale } from './chartScale';

const LABEL_PROPS = { fontFamily: fontFamilies.regular, fontSize: 12, fill: colors.textSecondary };
const BASELINE_OFFSET = 4;

interface ChartGridProps {
  scale: ChartScale;
  width: number;
  dayCount: number;
  ticks: number[];
  tickDivisor: number;
}

export function ChartGrid({
  scale,
  width,
  dayCount,
  ticks,
  tickDivisor,
}: ChartGridProps): ReactNode {
  return (
    <>
      {ticks.map((tick) => (
        <G key={tick} transform={`translate(0 ${scale.getY(tick)})`}>
          <Line x1={PLOT_LEFT} x2={width} stroke={tick === 0 ? colors.border : colors.divider} />
          <Text y={BASELINE_OFFSET} {...LABEL_PROPS}>
            {formatTick(tick, tickDivisor)}
          </Text>
        </G>
      ))}
      {[1, 10, 20, dayCount].map((dayNumber) => (
        <Text
          key={dayNumber}
          x={scale.getX(dayNumber - 1)}
          y={CHART_HEIGHT - BASELINE_OFFSET}
          textAnchor="middle"
          {...LABEL_PROPS}
        >
          {dayNumber}
        </Text>
      ))}
    </>
  );
}
