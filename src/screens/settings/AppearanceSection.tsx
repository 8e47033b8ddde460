import { Pressable, View } from 'react-native';

import { LanguageControl } from '@/components/business/LanguageControl';
import { useSaveSettings } from '@/components/business/useSave';
import { Card, SectionLabel } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { DIGIT_STYLES, localizeDigits } from '@/i18n/digits';
import { useText } from '@/i18n/LocaleProvider';
import { useSettings } from '@/stores/useSettings';
import { useTheme } from '@/theme/ThemeProvider';
import { ACCENTS, getColors } from '@/theme/tokens';

const THEMES = ['system', 'light', 'dark'] as const;

export function AppearanceSection() {
  const t = useText('shell');
  const { scheme } = useTheme();
  const settings = useSettings();
  const saveSettings = useSaveSettings();
  return (
    <>
      <SectionLabel title={t('settings.display')} />
      <Card>
        <Field label={t('settings.language')}>
          <LanguageControl />
        </Field>
        <Field label={t('settings.digits')}>
          <SegmentedControl
            accessibilityLabel={t('settings.digits')}
            options={DIGIT_STYLES.map((value) => ({ value, label: localizeDigits('123', value) }))}
            value={settings.digitStyle}
            onChange={(digitStyle) => void saveSettings({ digitStyle })}
          />
        </Field>
        <Field label={t('settings.theme')}>
          <SegmentedControl
            accessibilityLabel={t('settings.theme')}
            options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
            value={settings.theme}
            onChange={(theme) => void saveSettings({ theme })}
          />
        </Field>
        <Field label={t('settings.accent')}>
          <View role="radiogroup" accessibilityLabel={t('settings.accent')} className="flex-row gap-3">
            {ACCENTS.map((accent) => (
              <Pressable
                key={accent}
                role="radio"
                aria-checked={accent === settings.accent}
                accessibilityLabel={t(`settings.accents.${accent}`)}
                onPress={() => void saveSettings({ accent })}
                className="h-11 w-11 items-center justify-center rounded-full active:opacity-60"
                style={{ backgroundColor: getColors(scheme, accent).primary }}
              >
                {accent === settings.accent && <Icon name="check" color="on-primary" />}
              </Pressable>
            ))}
          </View>
        </Field>
      </Card>
    </>
  );
}
