import type { IconName } from '@/components/ui/Icon';
import { DAILY_QUOTA } from '@/domain/assistant/quota';
import { type AccessRequest, FREE_ITEM_LIMIT } from '@/domain/tiers';
import { useText } from '@/i18n/LocaleProvider';

const TOPIC_ICONS = {
  general: 'crown-outline',
  addItems: 'playlist-plus',
  addChannels: 'storefront-outline',
  month: 'calendar-month-outline',
  breakEven: 'scale-balance',
  simulation: 'tune-variant',
  suggestions: 'lightbulb-on-outline',
  quadrants: 'chart-scatter-plot',
  radar: 'radar',
  buyingList: 'cart-outline',
  trend: 'chart-line',
  scan: 'camera-outline',
  assistant: 'chat-processing-outline',
} satisfies Record<string, IconName>;

interface AccessTopic {
  icon: IconName;
  title: string;
  message: string;
}

/** Describes what the paid tier gives for `request`, or in general without one. */
export function useAccessTopic(request: AccessRequest | undefined): AccessTopic {
  const t = useText('billing');
  const topic = request?.kind === 'feature' ? request.feature : (request?.kind ?? 'general');
  return {
    icon: TOPIC_ICONS[topic],
    title: t(`topics.${topic}.title`),
    message: t(`topics.${topic}.message`, { itemLimit: FREE_ITEM_LIMIT, aiLimit: DAILY_QUOTA }),
  };
}
