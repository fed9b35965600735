import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { colors, type ColorName } from '@mohir-usta/common/colors';
import type { ReactNode } from 'react';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or row around it carries the label. */
export function Icon({ name, size = 22, color = 'primary' }: IconProps): ReactNode {
  return <MaterialIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
