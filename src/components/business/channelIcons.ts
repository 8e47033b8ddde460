import type { IconName } from '@/components/ui/Icon';
import type { Channel } from '@/domain/records';

export const CHANNEL_ICONS: Record<Channel['kind'], IconName> = {
  inStore: 'storefront-outline',
  takeaway: 'shopping-outline',
  directOrder: 'phone-outline',
  ownDelivery: 'truck-outline',
  socialMedia: 'message-text-outline',
  deliveryApp: 'moped-outline',
  category: 'shape-outline',
};
