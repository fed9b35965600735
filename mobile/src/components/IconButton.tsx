import { colors } from '@mohir-usta/common/colors';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { layout, MIN_TOUCH_SIZE, radii } from '../constants/layout';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  plain: 'primary',
  accentText: 'accentText',
  outline: 'primary',
  onPrimary: 'onPrimary',
  accent: 'primary',
} as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: keyof typeof ICON_COLORS;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => void onPress()}
      style={[layout.centered, styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={24} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, borderRadius: radii.pill },
  plain: {},
  accentText: {},
  outline: {
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  onPrimary: { backgroundColor: colors.onPrimaryFill },
  accent: { backgroundColor: colors.accent },
  disabled: { opacity: 0.3 },
});
