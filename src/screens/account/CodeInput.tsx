import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getInputBoxClasses } from '@/components/ui/Field';
import { mergeClasses } from '@/components/ui/mergeClasses';
import { Text } from '@/components/ui/Text';
import { TextInput } from '@/components/ui/TextInput';
import { useDirection } from '@/i18n/LocaleProvider';

import { CODE_LENGTH, parseCode } from './signInInput';

// The real input covers the boxes, so that paste and autofill work. iOS ignores touches below 0.01 opacity.
const INPUT_STYLE = [StyleSheet.absoluteFill, { opacity: 0.02, color: 'transparent' }];

interface CodeInputProps {
  label: string;
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

export function CodeInput({ label, code, hasError, onChange }: CodeInputProps) {
  const [isFocused, setIsFocused] = useState(false);
  // Digits run from the left in both languages.
  const rowClass = useDirection() === 'rtl' ? 'flex-row-reverse' : 'flex-row';
  const activeIndex = Math.min(code.length, CODE_LENGTH - 1);
  return (
    <View>
      <View aria-hidden className={`gap-1.5 ${rowClass}`}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={mergeClasses(
              getInputBoxClasses(isFocused && index === activeIndex, hasError),
              'min-h-14 flex-1 justify-center px-0',
            )}
          >
            <Text variant="title" align="center" maxFontSizeMultiplier={1.3}>
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        accessibilityLabel={label}
        value={code}
        onChangeText={(text) => onChange(parseCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={INPUT_STYLE}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
      />
    </View>
  );
}
