import { colors } from '@mohir-usta/common/colors';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, G, Path, Svg } from 'react-native-svg';
import type { StatusLevel } from '../../api/generated/types.gen';

export function Medal({ level }: { level: StatusLevel }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={240} height={150} viewBox="0 0 240 150">
        <G strokeWidth={5} strokeLinecap="round">
          <Path d="M24 40l10 7M204 108l10 6M182 16l-5 10" stroke={colors.accent} />
          <Path d="M58 12l4 11M218 54l-11 3M34 112l10-6" stroke={colors.gold} />
          <Path d="M10 78h1M50 70h1M190 76h1M222 22h1" stroke={colors.coldPipe} />
        </G>
        <Path
          d="M96 92l-16 48 22-5 12 15 12-50zM144 92l16 48-22-5-12 15-12-50z"
          fill={colors.accent}
        />
        <Circle cx={120} cy={60} r={50} fill={colors[level]} />
        <Circle
          cx={120}
          cy={60}
          r={40}
          fill="none"
          stroke={colors.primary}
          strokeOpacity={0.2}
          strokeWidth={3}
        />
        <Path
          d="M120 33l8 17 18 2.5-13 13 3 18.5-16-9-16 9 3-18.5-13-13 18-2.5z"
          fill={colors.primary}
        />
      </Svg>
    </View>
  );
}
