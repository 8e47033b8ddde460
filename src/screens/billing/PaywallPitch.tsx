import { View } from 'react-native';

import { useAccessTopic } from '@/components/business/useAccessTopic';
import { Icon, IconCircle } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { DAILY_QUOTA } from '@/domain/assistant/quota';
import { type AccessRequest } from '@/domain/tiers';
import { useText } from '@/i18n/LocaleProvider';

const BENEFITS = [
  { name: 'unlimited', icon: 'infinity' },
  { name: 'months', icon: 'chart-line' },
  { name: 'planning', icon: 'scale-balance' },
  { name: 'decisions', icon: 'lightbulb-on-outline' },
  { name: 'ai', icon: 'camera-outline' },
] as const;

/** Leads with the request that the free tier refused, then lists everything that the paid tier adds. */
export function PaywallPitch({ request }: { request: AccessRequest | undefined }) {
  const t = useText('billing');
  const { icon, title, message } = useAccessTopic(request);
  return (
    <View className="overflow-hidden rounded-[20px] bg-card">
      <View className="flex-row items-center gap-3 bg-hero p-5">
        <View className="flex-1 gap-1">
          <Text role="heading" variant="heading" weight="bold" color="on-hero">
            {title}
          </Text>
          <Text variant="caption" color="on-hero">
            {message}
          </Text>
        </View>
        <View className="h-14 w-14 items-center justify-center">
          <View className="absolute h-14 w-14 rounded-full bg-on-hero opacity-15" />
          <Icon name={icon} size={30} color="on-hero" />
        </View>
      </View>
      <View className="gap-2.5 p-4">
        {BENEFITS.map((benefit) => (
          <View key={benefit.name} className="flex-row items-center gap-3">
            <IconCircle name={benefit.icon} size={32} />
            <Text className="flex-1">{t(`benefits.${benefit.name}`, { aiLimit: DAILY_QUOTA })}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}
