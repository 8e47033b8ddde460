import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EditorHeader } from '@/components/forms/EditorHeader';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useText } from '@/i18n/LocaleProvider';

const STEP_COUNT = 2;

interface StepScreenProps {
  step: number;
  title: string;
  onBack: () => void;
  footer: ReactNode;
  children: ReactNode;
}

export function StepScreen({ step, title, onBack, footer, children }: StepScreenProps) {
  const t = useText('shell');
  return (
    <Screen
      header={<EditorHeader title={t('onboarding.step', { step, total: STEP_COUNT })} onBack={onBack} />}
      footer={footer}
    >
      <View className="h-1.5 rounded-full bg-track">
        <View className="h-1.5 rounded-full bg-primary" style={{ width: `${(step / STEP_COUNT) * 100}%` }} />
      </View>
      <Text role="heading" variant="title" className="pt-2">
        {title}
      </Text>
      {children}
    </Screen>
  );
}
