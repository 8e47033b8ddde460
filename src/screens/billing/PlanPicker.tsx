import { Pressable, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { calculateYearlySavingPct, type PlanId } from '@/domain/subscription';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import type { Plan } from '@/services/billing';

interface PlanPickerProps {
  plans: Plan[];
  selectedId: PlanId;
  onSelect: (id: PlanId) => void;
}

/** The stores require the billed amount to be the most prominent figure of an offer. */
export function PlanPicker({ plans, selectedId, onSelect }: PlanPickerProps) {
  const t = useText('billing');
  const format = useFormat();
  const savingPct = calculateYearlySavingPct(plans);

  return (
    <View role="radiogroup" accessibilityLabel={t('plans.label')} className="gap-2">
      {plans.map(({ id, priceText }) => {
        const isSelected = id === selectedId;
        return (
          <Pressable
            key={id}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onSelect(id);
            }}
            className={`flex-row flex-wrap items-center gap-x-3 rounded-card border-2 bg-card px-4 py-1.5 active:opacity-70 ${isSelected ? 'border-primary' : 'border-card'}`}
          >
            <Icon
              name={isSelected ? 'check-circle' : 'circle-outline'}
              color={isSelected ? 'primary' : 'secondary'}
              size={24}
            />
            <View>
              <Text weight="semibold">{t(`plans.${id}`)}</Text>
              {id === 'yearly' && savingPct !== null && (
                <Badge tone="profit" label={t('plans.saving', { percent: format.percent(savingPct) })} />
              )}
            </View>
            <View className="grow items-end">
              <Text variant="title">{format.isolate(priceText)}</Text>
              <Text variant="footnote" color="secondary" className="-mt-1">
                {t(`plans.period.${id}`)}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
