import { BRAND_MARK } from '@mohir-usta/common/brandMark';
import { colors } from '@mohir-usta/common/colors';
import type { ReactNode } from 'react';
import { Path, Svg } from 'react-native-svg';

export function BrandMark({ size = 34 }: { size?: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox={BRAND_MARK.viewBox}>
      <Path d={BRAND_MARK.dropPath} fill={colors.accent} />
      <Path
        d={BRAND_MARK.checkPath}
        fill="none"
        stroke={colors.primary}
        strokeWidth={BRAND_MARK.checkWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
