import { colors } from '@mohir-usta/common/colors';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, Path, Rect, Svg } from 'react-native-svg';

/** A water heater with its pipes, twice as high as wide. */
export function Heater({ height }: { height: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={height / 2} height={height} viewBox="0 0 100 200">
        <Rect x={27} y={150} width={8} height={50} fill={colors.hotPipe} />
        <Rect x={65} y={150} width={8} height={50} fill={colors.coldPipe} />
        <Rect width={100} height={158} rx={34} fill={colors.card} />
        <Path d="M78 2.2A34 34 0 0 1 100 34v90a34 34 0 0 1-22 31.8z" fill={colors.divider} />
        <Circle cx={50} cy={52} r={17} fill={colors.primary} />
        <Path d="M50 52l8-8" stroke={colors.accent} strokeWidth={4.5} strokeLinecap="round" />
        <Rect x={31} y={121} width={38} height={12} rx={6} fill={colors.accent} />
      </Svg>
    </View>
  );
}
