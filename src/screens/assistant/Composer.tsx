import { View } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { TextInput } from '@/components/ui/TextInput';
import { useText } from '@/i18n/LocaleProvider';
import { MAX_QUESTION_LENGTH } from '@/stores/ai/assistantStore';
import { useRemainingQuota } from '@/stores/ai/useAi';

const INPUT_STYLE = { maxHeight: 132, paddingTop: 10, paddingBottom: 10 };

interface ComposerProps {
  text: string;
  onChangeText: (text: string) => void;
  isBusy: boolean;
  onSubmit: () => void;
}

export function Composer({ text, onChangeText, isBusy, onSubmit }: ComposerProps) {
  const t = useText('assistant');
  const remainingCount = useRemainingQuota('questions');
  const length = Array.from(text.trim()).length;
  const isTooLong = length > MAX_QUESTION_LENGTH;
  return (
    <>
      <View className="flex-row items-end gap-2 rounded-sheet border border-border bg-card p-1 ps-4">
        <TextInput
          accessibilityLabel={t('composer.label')}
          placeholder={t('composer.placeholder')}
          value={text}
          onChangeText={onChangeText}
          multiline
          style={INPUT_STYLE}
        />
        <IconButton
          icon="arrow-up"
          color="on-primary"
          className="bg-primary"
          accessibilityLabel={t('composer.send')}
          isDisabled={isBusy || length === 0 || isTooLong}
          onPress={onSubmit}
        />
      </View>
      {isTooLong ? (
        <FieldError message={t('composer.tooLong', { maxLength: MAX_QUESTION_LENGTH })} />
      ) : (
        <Text variant="compact" color="secondary" align="center">
          {t('remaining', { count: remainingCount })}
        </Text>
      )}
    </>
  );
}
