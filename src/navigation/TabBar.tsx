import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { TAB_ROLE } from '@/components/ui/accessibility';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useText } from '@/i18n/LocaleProvider';

import { QuickAddSheet } from './QuickAddSheet';
import type { TabRoutes } from './routes';

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Home: 'home-variant',
  Costing: 'calculator-variant',
  Decisions: 'lightbulb-on',
  Months: 'chart-bar',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const t = useText('shell');
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function renderTab(name: keyof TabRoutes) {
    const route = state.routes.find((candidate) => candidate.name === name);
    const isSelected = route === state.routes[state.index];
    const color = isSelected ? 'primary' : 'secondary';
    return (
      <Pressable
        role={TAB_ROLE}
        aria-selected={isSelected}
        onPress={() => {
          playSelectionHaptic();
          navigation.navigate(name, route?.params);
        }}
        className="flex-1 items-center justify-center pb-1 pt-2 active:opacity-60"
      >
        <Icon name={TAB_ICONS[name]} size={24} color={color} />
        <Text variant="compact" weight={isSelected ? 'semibold' : 'regular'} color={color} numberOfLines={1}>
          {t(`tabs.${name}`)}
        </Text>
      </Pressable>
    );
  }

  return (
    <View className="flex-row border-t border-border bg-card" style={{ paddingBottom: insets.bottom }}>
      {renderTab('Home')}
      {renderTab('Costing')}
      <View className="w-16 items-center justify-center py-1.5">
        <Pressable
          role="button"
          accessibilityLabel={t('quickAdd.title')}
          onPress={() => {
            playSelectionHaptic();
            setIsMenuOpen(true);
          }}
          className="h-12 w-12 items-center justify-center rounded-full bg-primary active:opacity-70"
        >
          <Icon name="plus" size={28} color="on-primary" />
        </Pressable>
      </View>
      {renderTab('Decisions')}
      {renderTab('Months')}
      {isMenuOpen && <QuickAddSheet onClose={() => setIsMenuOpen(false)} />}
    </View>
  );
}
