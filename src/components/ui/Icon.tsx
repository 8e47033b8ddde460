import { View } from 'react-native';

import { useDirection } from '@/i18n/LocaleProvider';
import { IconSet } from '@/theme/fonts';
import { useTheme } from '@/theme/ThemeProvider';
import type { ColorName } from '@/theme/tokens';

import { TINT_CLASSES, type Tone } from './tones';

/** To use another of the Material Community Icons, write its name and run `npm run icons`. */
export type IconName = keyof typeof IconSet.glyphMap;

const DIRECTIONAL_ICON = /^(arrow-(left|right)|chevron-(left|right)|send|undo|logout|login|open-in-new)/;
const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

interface IconProps {
  /** Directional icons are named as they point in English, and mirror in Arabic. */
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 22, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  const isMirrored = useDirection() === 'rtl' && DIRECTIONAL_ICON.test(name);
  return (
    <IconSet
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored ? MIRRORED_STYLE : undefined}
    />
  );
}

interface IconCircleProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ name, tone = 'primary', size = 40 }: IconCircleProps) {
  return (
    <View
      className={`items-center justify-center rounded-full ${TINT_CLASSES[tone]}`}
      style={{ width: size, height: size }}
    >
      <Icon name={name} color={tone} size={Math.round(size * 0.55)} />
    </View>
  );
}
