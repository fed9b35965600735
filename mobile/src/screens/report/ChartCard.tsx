import { useState, type ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type AccessibilityActionEvent,
  type GestureResponderEvent,
} from 'react-native';
import { Svg } from 'react-native-svg';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { GUTTER, spacing } from '../../constants/layout';
import { ChartGrid } from './ChartGrid';
import { CHART_HEIGHT, createChartScale, type ChartScale } from './chartScale';
import { ChartTooltip } from './ChartTooltip';

/** The screen's gutter, and the card's padding and border. */
const HORIZONTAL_INSET = GUTTER + spacing.lg + 1;

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface ChartPoint {
  dayIndex: number;
  value: number;
  text: string;
}

interface ChartCardProps {
  title: string;
  unit?: string;
  /** Describes the whole chart to a screen reader. */
  summary: string;
  dayCount: number;
  ticks: number[];
  tickDivisor?: number;
  points: ChartPoint[];
  initialPointIndex: number;
  renderSeries(scale: ChartScale, selectedPoint: ChartPoint): ReactNode;
}

/** Axes and a tooltip for a month's series. A touch, or a screen reader's swipe, selects a point. */
export function ChartCard(props: ChartCardProps): ReactNode {
  const {
    title,
    unit,
    summary,
    dayCount,
    ticks,
    tickDivisor = 1,
    points,
    initialPointIndex,
    renderSeries,
  } = props;
  const width = useWindowDimensions().width - 2 * HORIZONTAL_INSET;
  const scale = createChartScale(width, dayCount, Math.max(...ticks));
  const [selectedDayIndex, setSelectedDayIndex] = useState<number>();
  const selectedPoint =
    points.find(({ dayIndex }) => dayIndex === selectedDayIndex) ?? points[initialPointIndex];
  if (!selectedPoint) return null;
  const selectedPointIndex = points.indexOf(selectedPoint);

  function selectPoint(pointIndex: number): void {
    const point = points[pointIndex];
    if (point) setSelectedDayIndex(point.dayIndex);
  }

  function selectNearestPoint({ nativeEvent }: GestureResponderEvent): void {
    const distances = points.map(({ dayIndex }) =>
      Math.abs(scale.getX(dayIndex) - nativeEvent.locationX),
    );
    selectPoint(distances.indexOf(Math.min(...distances)));
  }

  function selectAdjacentPoint({ nativeEvent }: AccessibilityActionEvent): void {
    selectPoint(selectedPointIndex + (nativeEvent.actionName === 'increment' ? 1 : -1));
  }

  return (
    <Card>
      <View style={styles.header}>
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {unit}
        </Text>
      </View>
      <View>
        <View aria-hidden>
          <Svg width={width} height={CHART_HEIGHT}>
            <ChartGrid
              scale={scale}
              width={width}
              dayCount={dayCount}
              ticks={ticks}
              tickDivisor={tickDivisor}
            />
            {renderSeries(scale, selectedPoint)}
          </Svg>
          <ChartTooltip
            text={selectedPoint.text}
            xFraction={scale.getX(selectedPoint.dayIndex) / width}
            y={scale.getY(selectedPoint.value)}
          />
        </View>
        {/* locationX is relative to the touched view, so the touch layer has no children. */}
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={summary}
          aria-valuemin={1}
          aria-valuemax={dayCount}
          aria-valuenow={selectedPoint.dayIndex + 1}
          aria-valuetext={selectedPoint.text}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={selectAdjacentPoint}
          onStartShouldSetResponder={() => true}
          onResponderGrant={selectNearestPoint}
          onResponderMove={selectNearestPoint}
          style={StyleSheet.absoluteFill}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
});
