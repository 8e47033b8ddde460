import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { MoneyText } from '@/components/business/MoneyText';
import { Badge } from '@/components/ui/Badge';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { BuyingLine } from '@/domain/planning';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';

import { describePacks } from './buyingListText';

interface BuyingLineRowProps {
  line: BuyingLine;
  isChecked: boolean;
  onToggle: (materialId: string) => void;
}

export const BuyingLineRow = memo(function BuyingLineRow({ line, isChecked, onToggle }: BuyingLineRowProps) {
  const t = useText('decisions');
  const format = useFormat();
  const { material, requiredQuantity, cost } = line;
  const color = isChecked ? 'secondary' : 'text';
  return (
    <Pressable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => {
        playSelectionHaptic();
        onToggle(material.id);
      }}
      className="min-h-14 flex-row items-center gap-3 px-4 py-3 active:opacity-60"
    >
      <Icon
        name={isChecked ? 'check-circle' : 'circle-outline'}
        size={26}
        color={isChecked ? 'primary' : 'secondary'}
      />
      <View className="flex-1">
        <Text
          weight="semibold"
          color={color}
          numberOfLines={3}
          className={isChecked ? 'line-through' : 'no-underline'}
        >
          {material.name}
        </Text>
        <View className="flex-row flex-wrap gap-x-2">
          <Text variant="caption" color={color} className="shrink">
            {describePacks(line, t, format)}
          </Text>
          <Text variant="caption" color="secondary" className="shrink">
            {t('buying.required', {
              quantity: format.quantity(requiredQuantity.value, requiredQuantity.unit),
            })}
          </Text>
        </View>
      </View>
      <View className="max-w-[45%] items-end">
        {cost ? (
          <MoneyText amount={cost} variant="control" color={color} />
        ) : (
          <Badge label={t('buying.noPrice')} tone="loss" className="self-end" />
        )}
      </View>
    </Pressable>
  );
});
