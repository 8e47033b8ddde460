import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useDirection } from '@/i18n/LocaleProvider';
import { TYPE_SCALE, type TextVariant } from '@/theme/tokens';

const VARIANT_CLASSES: Record<TextVariant, string> = {
  display: 'text-display',
  title: 'text-title',
  heading: 'text-heading',
  body: 'text-body',
  caption: 'text-caption',
  footnote: 'text-footnote',
  control: 'text-control',
  compact: 'text-compact',
  chart: 'text-chart',
};

const WEIGHT_CLASSES = { regular: 'font-regular', semibold: 'font-semibold', bold: 'font-bold' };

const COLOR_CLASSES = {
  text: 'text-text',
  secondary: 'text-secondary',
  primary: 'text-primary',
  profit: 'text-profit',
  loss: 'text-loss',
  warning: 'text-warning',
  background: 'text-background',
  'on-primary': 'text-on-primary',
  'on-hero': 'text-on-hero',
};

// On a native Text, left and right follow the layout direction.
const ALIGN_CLASSES = { start: 'text-left', center: 'text-center', end: 'text-right' };

export type TextColor = keyof typeof COLOR_CLASSES;
type TextWeight = keyof typeof WEIGHT_CLASSES;

const DEFAULT_WEIGHTS: Partial<Record<TextVariant, TextWeight>> = {
  display: 'bold',
  title: 'bold',
  heading: 'semibold',
};

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: TextWeight;
  color?: TextColor;
  align?: keyof typeof ALIGN_CLASSES;
}

export function Text({
  variant = 'body',
  weight = DEFAULT_WEIGHTS[variant] ?? 'regular',
  color = 'text',
  align = 'start',
  className = '',
  style,
  ...props
}: TextProps) {
  const writingDirection = useDirection();
  return (
    <NativeText
      maxFontSizeMultiplier={TYPE_SCALE[variant].maxScale}
      className={`${VARIANT_CLASSES[variant]} ${WEIGHT_CLASSES[weight]} ${COLOR_CLASSES[color]} ${ALIGN_CLASSES[align]} ${className}`}
      style={[{ writingDirection }, style]}
      {...props}
    />
  );
}
