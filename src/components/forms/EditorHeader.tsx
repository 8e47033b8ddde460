import { Pressable, View } from 'react-native';

import { useSaveSettings } from '@/components/business/useSave';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Text } from '@/components/ui/Text';
import { useLocale, useText } from '@/i18n/LocaleProvider';

export function LanguageButton() {
  const t = useText('common');
  const { language } = useLocale();
  const saveSettings = useSaveSettings();
  return (
    <Pressable
      role="button"
      accessibilityLabel={t('otherLanguage.label')}
      onPress={() => void saveSettings({ language: language === 'ar' ? 'en' : 'ar' })}
      className="h-11 w-11 items-center justify-center active:opacity-60"
    >
      <View className="h-8 w-9 items-center justify-center rounded-lg bg-track">
        <Text variant="control" weight="semibold">
          {t('otherLanguage.symbol')}
        </Text>
      </View>
    </Pressable>
  );
}

interface EditorHeaderProps {
  title: string;
  /** Omit it on a screen that saves as it goes. */
  onSave?: () => void;
  isSaving?: boolean;
  onBack?: () => void;
}

/** The bar of every editor: the language can change mid-edit. */
export function EditorHeader({ title, onSave, isSaving = false, onBack }: EditorHeaderProps) {
  const t = useText('common');
  return (
    <Header
      title={title}
      onBack={onBack}
      actions={
        <>
          <LanguageButton />
          {onSave && <Button variant="plain" label={t('save')} onPress={onSave} isDisabled={isSaving} />}
        </>
      }
    />
  );
}
