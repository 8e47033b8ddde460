import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useDirection } from '@/i18n/LocaleProvider';
import { TYPE_SCALE, type TextVariant } from '@/theme/tokens';

const VARIANT_CLASSES: Record<TextVariant, { size: string; leading: string }> = {
  display: { size: 'text-display', leading: 'leading-display' },
  title: { size: 'text-title', leading: 'leading-title' },
  heading: { size: 'text-heading', leading: 'leading-heading' },
  body: { size: 'text-body', leading: 'leading-body' },
  caption: { size: 'text-caption', leading: 'leading-caption' },
  footnote: { size: 'text-footnote', leading: 'leading-footnote' },
  control: { size: 'text-control', leading: 'leading-control' },
  compact: { size: 'text-compact', leading: 'leading-compact' },
  chart: { size: 'text-chart', leading: 'leading-chart' },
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

// The dots of a final ya hang below the line, where text with a line limit is clipped.
const DESCENDER_ROOM = { paddingBottom: 4, marginBottom: -4 };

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
  const isClippedArabic = writingDirection === 'rtl' && props.numberOfLines !== undefined;
  const { size, leading } = VARIANT_CLASSES[variant];
  // With a fixed line height, iOS can shrink text that is set to fit all the way down to 4 pt.
  const sizeClasses = props.adjustsFontSizeToFit ? size : `${size} ${leading}`;
  return (
    <NativeText
      maxFontSizeMultiplier={TYPE_SCALE[variant].maxScale}
      className={`${sizeClasses} ${WEIGHT_CLASSES[weight]} ${COLOR_CLASSES[color]} ${ALIGN_CLASSES[align]} ${className}`}
      style={[{ writingDirection }, isClippedArabic && DESCENDER_ROOM, style]}
      {...props}
    />
  );
}
