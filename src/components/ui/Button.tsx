import { ActivityIndicator, Pressable } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import type { ColorName } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { mergeClasses } from './mergeClasses';
import { Text, type TextColor } from './Text';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'on-primary' },
  tinted: { className: 'bg-primary-tint', color: 'primary' },
  neutral: { className: 'bg-track', color: 'text' },
  danger: { className: 'bg-loss-tint', color: 'loss' },
  plain: { className: 'min-h-11 px-2', color: 'primary' },
  dashed: { className: 'rounded-card border border-dashed border-primary', color: 'primary' },
} satisfies Record<string, { className: string; color: TextColor }>;

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  className,
}: ButtonProps) {
  const { colors } = useTheme();
  const { color, className: variantClassName } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={mergeClasses(
        'min-h-12 min-w-11 flex-row items-center justify-center gap-2 rounded-control px-4 py-2 active:opacity-70',
        variantClassName,
        isDisabled && 'opacity-40',
        className,
      )}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <Text
        variant={variant === 'plain' ? 'control' : 'body'}
        weight="semibold"
        color={color}
        align="center"
        className="shrink"
      >
        {label}
      </Text>
    </Pressable>
  );
}

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  color,
  isDisabled,
  className,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={mergeClasses(
        'h-11 w-11 items-center justify-center rounded-full active:opacity-50',
        isDisabled && 'opacity-40',
        className,
      )}
    >
      <Icon name={icon} size={24} color={color} />
    </Pressable>
  );
}
