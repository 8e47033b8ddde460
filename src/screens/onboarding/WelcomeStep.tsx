import { View } from 'react-native';

import { LanguageControl } from '@/components/business/LanguageControl';
import { BrandMark } from '@/components/ui/BrandMark';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useText } from '@/i18n/LocaleProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';

const BENEFITS = [
  { name: 'costs', icon: 'scale' },
  { name: 'profit', icon: 'hand-coin-outline' },
  { name: 'month', icon: 'calendar-check-outline' },
] as const;

export function WelcomeStep({ onStart }: { onStart: () => void }) {
  const t = useText('shell');
  const tCommon = useText('common');
  const navigation = useAppNavigation();
  return (
    <Screen
      footer={
        <>
          <Button label={t('onboarding.start')} onPress={onStart} />
          <Button
            variant="plain"
            label={t('onboarding.signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </>
      }
    >
      <View className="grow items-center justify-center py-4">
        <BrandMark size={96} />
        <Text role="heading" variant="display" align="center" className="pt-3">
          {tCommon('appName')}
        </Text>
        <Text variant="heading" weight="regular" color="secondary" align="center">
          {t('onboarding.headline')}
        </Text>
      </View>
      <Card className="gap-4">
        {BENEFITS.map(({ name, icon }) => (
          <View key={name} className="flex-row items-center gap-3">
            <IconCircle name={icon} />
            <Text className="flex-1">{t(`onboarding.${name}`)}</Text>
          </View>
        ))}
      </Card>
      <LanguageControl />
    </Screen>
  );
}
