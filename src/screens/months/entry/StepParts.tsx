import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';

import { TAB_ROLE } from '@/components/ui/accessibility';
import { Button } from '@/components/ui/Button';
import { useNumberPad } from '@/components/ui/numberPad/NumberPadProvider';
import { Text } from '@/components/ui/Text';
import { useText } from '@/i18n/LocaleProvider';

import { ENTRY_STEPS, type EntryStep } from './steps';

/** Shows the progress through the steps, and opens any of them. */
export function StepTabs({ step, onSelect }: { step: EntryStep; onSelect: (step: EntryStep) => void }) {
  const t = useText('months');
  const { closePad } = useNumberPad();
  return (
    <View role="tablist" className="flex-row gap-1.5 px-4">
      {ENTRY_STEPS.map((tabStep, index) => (
        <Pressable
          key={tabStep}
          role={TAB_ROLE}
          aria-selected={tabStep === step}
          onPress={() => {
            closePad();
            onSelect(tabStep);
          }}
          className="min-h-11 flex-1 justify-center gap-1 active:opacity-60"
        >
          <View
            className={`h-1 rounded-full ${index <= ENTRY_STEPS.indexOf(step) ? 'bg-primary' : 'bg-border'}`}
          />
          <Text
            variant="compact"
            weight={tabStep === step ? 'semibold' : 'regular'}
            color={tabStep === step ? 'primary' : 'secondary'}
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {t(`${tabStep}.tab`)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

export function StepIntro({ title, message }: { title: string; message: string }) {
  return (
    <View>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text variant="caption" color="secondary">
        {message}
      </Text>
    </View>
  );
}

/** Hidden while the pad is open: that leaves room for the rows, and each number is checked before the step ends. */
export function NextStepButton({ label, onPress }: { label: string; onPress: () => void }) {
  const isPadOpen = useStore(useNumberPad().store, (state) => state.activeInput !== null);
  return isPadOpen ? null : (
    <View className="px-4 pb-3 pt-2">
      <Button label={label} onPress={onPress} />
    </View>
  );
}
