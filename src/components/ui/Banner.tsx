import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TINT_CLASSES, type Tone } from './tones';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  primary: 'information-outline',
  secondary: 'information-outline',
  profit: 'check-circle-outline',
  loss: 'alert-outline',
  warning: 'alert-circle-outline',
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** A note, warning or error in the flow of a screen, with an optional way forward. */
export function Banner({
  message,
  title,
  tone = 'primary',
  icon = DEFAULT_ICONS[tone],
  action,
}: BannerProps) {
  return (
    <View
      role={tone === 'loss' ? 'alert' : undefined}
      className={`flex-row gap-3 rounded-card px-4 py-3 ${TINT_CLASSES[tone]}`}
    >
      <Icon name={icon} size={20} color={tone} />
      <View className="flex-1">
        {title !== undefined && (
          <Text weight="semibold" color={tone}>
            {title}
          </Text>
        )}
        <Text variant="caption">{message}</Text>
        {action && (
          <Pressable
            role="button"
            onPress={() => action.onPress()}
            className="-mb-2 min-h-11 justify-center self-start active:opacity-60"
          >
            <Text weight="semibold" color={tone}>
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}
