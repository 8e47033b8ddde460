import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconCircle, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/components/ui/tones';

interface PointListProps {
  points: { icon: IconName; text: string }[];
  tone?: Tone;
}

export function PointList({ points, tone }: PointListProps) {
  return (
    <Card className="gap-4">
      {points.map(({ icon, text }) => (
        <View key={icon} className="flex-row items-center gap-3">
          <IconCircle name={icon} tone={tone} size={36} />
          <Text className="flex-1">{text}</Text>
        </View>
      ))}
    </Card>
  );
}
