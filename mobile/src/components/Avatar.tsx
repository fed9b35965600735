import { colors, type ColorName } from '@mohir-usta/common/colors';
import { getInitials } from '@mohir-usta/common/names';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout, radii } from '../constants/layout';
import { Text } from './Text';

const DEFAULT_SIZE = 40;

interface AvatarProps {
  fullName: string;
  size?: number;
  fill?: ColorName;
}

export function Avatar({
  fullName,
  size = DEFAULT_SIZE,
  fill = 'neutralTint',
}: AvatarProps): ReactNode {
  return (
    <View
      aria-hidden
      style={[
        layout.centered,
        { width: size, height: size, borderRadius: radii.pill, backgroundColor: colors[fill] },
      ]}
    >
      <Text
        variant={size > DEFAULT_SIZE ? 'heading' : 'captionStrong'}
        color="primary"
        allowFontScaling={false}
      >
        {getInitials(fullName)}
      </Text>
    </View>
  );
}
