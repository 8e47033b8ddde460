import { Pressable, View } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { IconCircle } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useText } from '@/i18n/LocaleProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';

const LINKS = [
  { route: 'BreakEven', icon: 'scale-balance', labelKey: 'breakEven.title' },
  { route: 'Simulation', icon: 'tune-vertical', labelKey: 'simulation.shortTitle' },
] as const;

export function PlanningTiles() {
  const t = useText('planning');
  const { navigate } = useAppNavigation();
  return (
    <View className="flex-row flex-wrap gap-3">
      {LINKS.map(({ route, icon, labelKey }) => (
        <Pressable
          key={route}
          role="button"
          onPress={() => navigate(route)}
          className="min-w-32 flex-1 flex-row items-center gap-2 rounded-card bg-card p-2.5 active:opacity-60"
        >
          <IconCircle name={icon} size={32} />
          <Text variant="control" weight="semibold" className="flex-1">
            {t(labelKey)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

export function PlanningIconButtons() {
  const t = useText('planning');
  const { navigate } = useAppNavigation();
  return LINKS.map(({ route, icon, labelKey }) => (
    <IconButton key={route} icon={icon} accessibilityLabel={t(labelKey)} onPress={() => navigate(route)} />
  ));
}
