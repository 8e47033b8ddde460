import type { Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps } from 'react-native';

import { useDirection } from '@/i18n/LocaleProvider';
import { useTheme } from '@/theme/ThemeProvider';
import { FONT_FAMILIES, TYPE_SCALE } from '@/theme/tokens';

export interface TextInputProps extends Omit<NativeTextInputProps, 'className'> {
  ref?: Ref<NativeTextInput>;
  accessibilityLabel: string;
  weight?: keyof typeof FONT_FAMILIES;
  align?: 'start' | 'end';
}

/** The bare input that fills a field's box. */
export function TextInput({ weight = 'regular', align = 'start', style, ...props }: TextInputProps) {
  const { colors, scheme } = useTheme();
  // Unlike on Text, textAlign on a TextInput is physical.
  const textAlign = (useDirection() === 'rtl') === (align === 'start') ? 'right' : 'left';
  return (
    <NativeTextInput
      keyboardAppearance={scheme}
      placeholderTextColor={colors.secondary}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={TYPE_SCALE.control.maxScale}
      style={[
        {
          flex: 1,
          minWidth: 0,
          minHeight: 44,
          padding: 0,
          color: colors.text,
          fontFamily: FONT_FAMILIES[weight],
          fontSize: TYPE_SCALE.heading.fontSize,
          textAlign,
        },
        style,
      ]}
      {...props}
    />
  );
}
