import { colors } from '@mohir-usta/common/colors';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/layout';
import { CHART_HEIGHT } from './chartScale';

const POINT_GAP = 9;

interface ChartTooltipProps {
  text: string;
  /** The point's x as a fraction of the chart's width. */
  xFraction: number;
  y: number;
}

/** The spacers divide the free width at `xFraction`, which keeps any text over the point and inside the chart. */
export function ChartTooltip({ text, xFraction, y }: ChartTooltipProps): ReactNode {
  return (
    <View style={[styles.row, { bottom: CHART_HEIGHT - y + POINT_GAP }]}>
      <View style={{ flex: xFraction }} />
      <View style={styles.label}>
        <Text variant="small" color="onPrimary" allowFontScaling={false}>
          {text}
        </Text>
      </View>
      <View style={{ flex: 1 - xFraction }} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0, flexDirection: 'row' },
  label: {
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: spacing.sm,
    backgroundColor: colors.primary,
  },
});
