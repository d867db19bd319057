import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useHasLargeText } from './font-scale';
import { Icon, type IconSource } from './icon';
import { Text } from './text';
import { RADIUS, SPACING, useColors } from './theme';
import { Touchable, type TouchableProps } from './touchable';

const VARIANTS = {
  primary: { background: 'brand', foreground: 'onBrand' },
  secondary: { background: 'brandSoft', foreground: 'brand' },
  destructive: { background: 'critical', foreground: 'onCritical' },
  plain: { background: null, foreground: 'brand' },
} as const;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconSource;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  /** Limits the label's growth, for a button that does not scroll. */
  maxFontSizeMultiplier?: number;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isLoading,
  maxFontSizeMultiplier,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, background && { backgroundColor: colors[background] }, style]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLoading && !hasLargeText && <Icon source={icon} size={20} color={foreground} />}
      <Text
        variant="bodyStrong"
        color={foreground}
        align="center"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 50,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
  },
});
