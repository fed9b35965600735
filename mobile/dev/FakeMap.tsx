import { colors } from '@mohir-usta/common/colors';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Rect, Svg } from 'react-native-svg';
import { layout } from '../src/constants/layout';
import type { LocationMapProps } from '../src/services/map/LocationMap';

/** Drawn streets with the marker, in place of Mapbox. */
export function FakeMap({ marker }: LocationMapProps): ReactNode {
  return (
    <View style={[layout.fill, layout.centered]}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 360 190" preserveAspectRatio="xMidYMid slice">
          <Rect width={360} height={190} fill={colors.border} />
          <Rect x={232} y={18} width={72} height={50} rx={8} fill={colors.success} opacity={0.18} />
          <Path d="M-5 130L365 88M122 -5l40 200" stroke={colors.card} strokeWidth={12} />
          <Path
            d="M-5 52L365 2M28 -5l38 200M330 -5l-38 200M-5 182l370 -30"
            stroke={colors.card}
            strokeWidth={5}
          />
        </Svg>
      </View>
      <View>{marker}</View>
    </View>
  );
}
