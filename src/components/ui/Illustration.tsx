import { View } from 'react-native';
import Svg, { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeProvider';
import { SERIES_COLORS } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import type { Tone } from './tones';

const RECEIPT_PATH =
  'M62 14h68a8 8 0 0 1 8 8v104l-10.5-7-10.5 7-10.5-7-10.5 7-10.5-7-10.5 7-10.5-7-10.5 7V22a8 8 0 0 1 8-8z';

/** The one family of pictures: a receipt that carries the subject's icon, under a pointed arch, with coins. */
export function Illustration({
  icon,
  tone = 'primary',
}: {
  icon: IconName;
  tone?: Exclude<Tone, 'secondary'>;
}) {
  const { colors } = useTheme();
  const tint = colors[`${tone}-tint`];
  return (
    <View aria-hidden style={{ width: 192, height: 160 }}>
      <Svg width={192} height={160} viewBox="0 -12 192 160">
        <Path d="M26 138V66C26 28 62 6 96-10c34 16 70 38 70 76v72z" fill={tint} />
        <Rect x={8} y={136} width={176} height={4} rx={2} fill={colors.border} />
        <Path
          d={RECEIPT_PATH}
          fill={colors.card}
          stroke={colors[tone]}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle cx={96} cy={52} r={26} fill={tint} />
        <Rect x={68} y={88} width={32} height={5} rx={2.5} fill={colors.border} />
        <Rect x={110} y={88} width={14} height={5} rx={2.5} fill={colors.border} />
        <Rect x={68} y={100} width={22} height={5} rx={2.5} fill={colors.border} />
        <Rect x={104} y={100} width={20} height={5} rx={2.5} fill={colors[tone]} />
        {[129, 121, 113].map((centerY) => (
          <Ellipse
            key={centerY}
            cx={156}
            cy={centerY}
            rx={17}
            ry={7}
            fill={SERIES_COLORS.amber}
            stroke={colors.card}
            strokeWidth={2}
          />
        ))}
        <Path d="M22 30l3 8 8 3-8 3-3 8-3-8-8-3 8-3z" fill={SERIES_COLORS.amber} />
        <Circle cx={170} cy={26} r={4} fill={colors[tone]} />
      </Svg>
      <View className="absolute w-full items-center" style={{ top: 48 }}>
        <Icon name={icon} size={32} color={tone} />
      </View>
    </View>
  );
}
