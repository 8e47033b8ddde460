import { useState } from 'react';
import { View } from 'react-native';

import { Field, getInputBoxClasses, type FieldProps } from './Field';
import { TextInput, type TextInputProps } from './TextInput';

type TextFieldProps = FieldProps & Omit<TextInputProps, 'accessibilityLabel'>;

export function TextField({ label, hint, error, className, onFocus, onBlur, ...inputProps }: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error} className={className}>
      <View className={getInputBoxClasses(isFocused, error !== undefined)}>
        <TextInput
          accessibilityLabel={label}
          returnKeyType="done"
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
      </View>
    </Field>
  );
}
