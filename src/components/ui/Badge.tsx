import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { mergeClasses } from './mergeClasses';
import { Text } from './Text';
import { TINT_CLASSES, type Tone } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  className?: string;
}

export function Badge({ label, tone = 'secondary', icon, className }: BadgeProps) {
  return (
    <View
      className={mergeClasses(
        'max-w-full flex-row items-center gap-1 self-start rounded-lg px-2 py-0.5',
        TINT_CLASSES[tone],
        className,
      )}
    >
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="footnote" weight="semibold" color={tone} numberOfLines={3} className="shrink">
        {label}
      </Text>
    </View>
  );
}
