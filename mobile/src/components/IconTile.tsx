import { colors, toneColors, type Tone } from '@mohir-usta/common/colors';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout, radii } from '../constants/layout';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone: Tone;
  size?: number;
}

export function IconTile({ icon, tone, size = 40 }: IconTileProps): ReactNode {
  const { text, fill } = toneColors[tone];
  return (
    <View
      style={[
        layout.centered,
        { width: size, height: size, borderRadius: radii.tile, backgroundColor: colors[fill] },
      ]}
    >
      <Icon name={icon} size={size * 0.55} color={text} />
    </View>
  );
}
