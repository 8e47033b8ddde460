import { View } from 'react-native';

import { useText } from '@/i18n/LocaleProvider';

import { IconButton } from './Button';
import { Icon } from './Icon';
import { TextInput } from './TextInput';

interface SearchFieldProps {
  value: string;
  onChangeText: (query: string) => void;
  placeholder?: string;
  autoFocus?: boolean;
}

export function SearchField({ value, onChangeText, placeholder, autoFocus }: SearchFieldProps) {
  const t = useText('common');
  return (
    <View className="flex-row items-center gap-2 rounded-control bg-track ps-3">
      <Icon name="magnify" color="secondary" />
      <TextInput
        role="searchbox"
        accessibilityLabel={placeholder ?? t('search')}
        placeholder={placeholder ?? t('search')}
        value={value}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        autoCorrect={false}
        returnKeyType="search"
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="secondary"
          accessibilityLabel={t('clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
