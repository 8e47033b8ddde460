import { memo, useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Slider } from '@/components/ui/Slider';
import { Text } from '@/components/ui/Text';
import { MAX_SIMULATION_PCT } from '@/domain/planning';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';

const PRESET_PCTS = [5, 10, 20, 50, 100];

const MemoizedSlider = memo(Slider);

interface RiseControlProps {
  risePct: number;
  /** Keep its identity stable, so that the slider does not render while it is dragged. */
  onChange: (risePct: number) => void;
}

/** A slider, with buttons for the exact values that a thumb cannot hit. */
export function RiseControl({ risePct, onChange }: RiseControlProps) {
  const t = useText('planning');
  const format = useFormat();
  // The slider is uncontrolled: a new initialValue moves its thumb, and the same one again needs a remount.
  const [slider, setSlider] = useState({ key: 0, initialValue: risePct });

  function moveThumb(value: number) {
    setSlider({ key: value === slider.initialValue ? slider.key + 1 : slider.key, initialValue: value });
    onChange(value);
  }

  return (
    <View>
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="control" weight="semibold" className="shrink">
          {t('simulation.rise')}
        </Text>
        <Text variant="title" color="primary" testID="rise-pct">
          {format.percent(risePct)}
        </Text>
      </View>
      <View className="-mx-2 flex-row items-center">
        <IconButton
          icon="minus"
          accessibilityLabel={t('simulation.decrease')}
          isDisabled={risePct === 0}
          onPress={() => moveThumb(risePct - 1)}
        />
        <View className="flex-1">
          <MemoizedSlider
            key={slider.key}
            initialValue={slider.initialValue}
            maximumValue={MAX_SIMULATION_PCT}
            onChange={onChange}
            accessibilityLabel={t('simulation.rise')}
          />
        </View>
        <IconButton
          icon="plus"
          accessibilityLabel={t('simulation.increase')}
          isDisabled={risePct === MAX_SIMULATION_PCT}
          onPress={() => moveThumb(risePct + 1)}
        />
      </View>
      <SegmentedControl
        accessibilityLabel={t('simulation.presets')}
        options={PRESET_PCTS.map((pct) => ({ value: String(pct), label: format.percent(pct) }))}
        value={String(risePct)}
        onChange={(value) => moveThumb(Number(value))}
      />
    </View>
  );
}
