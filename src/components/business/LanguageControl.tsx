import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { LANGUAGES } from '@/i18n/createI18n';
import { useLocale, useText } from '@/i18n/LocaleProvider';

import { useSaveSettings } from './useSave';

export function LanguageControl() {
  const t = useText('shell');
  const saveSettings = useSaveSettings();
  return (
    <SegmentedControl
      accessibilityLabel={t('settings.language')}
      options={LANGUAGES.map((value) => ({ value, label: t(`languages.${value}`) }))}
      value={useLocale().language}
      onChange={(language) => void saveSettings({ language })}
    />
  );
}
