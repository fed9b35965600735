import { colors, type ColorName } from '@mohir-usta/common/colors';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { CONTROL_HEIGHT, layout, radii, spacing } from '../constants/layout';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  accent: { textColor: 'primary', style: { backgroundColor: colors.accent } },
  primary: { textColor: 'onPrimary', style: { backgroundColor: colors.primary } },
  outline: {
    textColor: 'primary',
    style: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.inputBorder },
  },
  onPrimary: { textColor: 'onPrimary', style: { backgroundColor: colors.onPrimaryFill } },
  danger: { textColor: 'onPrimary', style: { backgroundColor: colors.danger } },
  text: { textColor: 'accentText', style: {} },
  dangerText: { textColor: 'danger', style: {} },
} satisfies Record<string, { textColor: ColorName; style: ViewStyle }>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shows a spinner and ignores further taps. */
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'accent',
  icon,
  isBusy,
  isDisabled,
  style,
}: ButtonProps): ReactNode {
  const { textColor, style: variantStyle } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => void onPress()}
      style={[styles.button, variantStyle, isDisabled && styles.disabled, style]}
    >
      {isBusy && <ActivityIndicator color={colors[textColor]} />}
      {!isBusy && icon && <Icon name={icon} color={textColor} />}
      <Text
        variant={variant === 'accent' ? 'bodyHeavy' : 'button'}
        color={textColor}
        align="center"
        style={layout.shrink}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  disabled: { opacity: 0.45 },
});
