import { Pressable, View } from 'react-native';

import { IconCircle, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useText } from '@/i18n/LocaleProvider';
import { useAppNavigation, useOpenTab } from '@/navigation/useAppNavigation';

export function SectionLinks() {
  const t = useText('shell');
  const tCommon = useText('common');
  const { navigate } = useAppNavigation();
  const openTab = useOpenTab();
  const links: { label: string; icon: IconName; onPress: () => void }[] = [
    {
      label: tCommon('terms.items'),
      icon: 'tag-outline',
      onPress: () => openTab('Costing', { section: 'items' }),
    },
    {
      label: tCommon('terms.materials'),
      icon: 'package-variant-closed',
      onPress: () => openTab('Costing', { section: 'materials' }),
    },
    {
      label: tCommon('terms.channels'),
      icon: 'storefront-outline',
      onPress: () => openTab('Costing', { section: 'channels' }),
    },
    {
      label: tCommon('terms.fixedCosts'),
      icon: 'calendar-sync-outline',
      onPress: () => openTab('Costing', { section: 'fixedCosts' }),
    },
    { label: t('home.links.priceMatrix'), icon: 'table-large', onPress: () => navigate('PriceMatrix') },
    { label: t('home.links.expectedSales'), icon: 'counter', onPress: () => navigate('ExpectedSales') },
    { label: t('home.links.breakEven'), icon: 'scale-balance', onPress: () => navigate('BreakEven') },
    { label: t('home.links.simulation'), icon: 'tune-vertical', onPress: () => navigate('Simulation') },
    {
      label: t('home.links.radar'),
      icon: 'radar',
      onPress: () => openTab('Decisions', { section: 'radar' }),
    },
    {
      label: t('home.links.buyingList'),
      icon: 'cart-outline',
      onPress: () => openTab('Decisions', { section: 'buyingList' }),
    },
    { label: t('home.links.scan'), icon: 'camera-outline', onPress: () => navigate('Scan') },
    {
      label: t('home.links.assistant'),
      icon: 'chat-processing-outline',
      onPress: () => navigate('Assistant'),
    },
  ];

  return (
    <View className="flex-row flex-wrap rounded-card bg-card px-1 py-2">
      {links.map(({ label, icon, onPress }) => (
        <Pressable
          key={icon}
          role="button"
          onPress={onPress}
          className="w-1/4 items-center gap-1 px-0.5 py-2 active:opacity-60"
        >
          <IconCircle name={icon} />
          <Text variant="compact" align="center">
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
