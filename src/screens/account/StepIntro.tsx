import { View } from 'react-native';

import { IconCircle, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/components/ui/tones';

interface StepIntroProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

/** The top of an account screen. It is short enough to leave room for a field above the keyboard. */
export function StepIntro({ icon, tone, title, message }: StepIntroProps) {
  return (
    <View className="gap-1 pb-1">
      <IconCircle name={icon} tone={tone} size={56} />
      <Text role="heading" variant="title" className="pt-2">
        {title}
      </Text>
      <Text color="secondary">{message}</Text>
    </View>
  );
}
