import { Pressable, View } from 'react-native';

import { IconCircle } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';

const FLAG_ICONS = { loss: 'trending-down', incomplete: 'alert-outline' } as const;

export function FlagCount({ flag, count }: { flag: 'loss' | 'incomplete'; count: number }) {
  const t = useText('shell');
  const format = useFormat();
  const navigation = useAppNavigation();
  const label = t(count > 0 ? `home.${flag}Count` : `home.none.${flag}`);
  // An Arabic-Indic zero alone is only a dot.
  const countText = count > 0 ? format.number(count) : t('home.none.count');
  return (
    <Pressable
      role="button"
      accessibilityLabel={`${label}: ${countText}`}
      onPress={() => navigation.navigate('FlaggedItems', { flag })}
      className="grow flex-row items-center gap-2.5 rounded-card bg-card p-3 active:opacity-60"
    >
      <IconCircle
        name={count > 0 ? FLAG_ICONS[flag] : 'check'}
        tone={count > 0 ? 'loss' : 'profit'}
        size={36}
      />
      <View className="shrink">
        <Text variant="heading">{countText}</Text>
        <Text variant="footnote" color="secondary">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
