import { useEffect, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { Platform, Pressable, type TextInput as NativeTextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { Field, getInputBoxClasses, type FieldProps } from '@/components/ui/Field';
import { mergeClasses } from '@/components/ui/mergeClasses';
import type { PadKey } from '@/components/ui/numberPad/numberPadController';
import { useNumberPad } from '@/components/ui/numberPad/NumberPadProvider';
import { Text } from '@/components/ui/Text';
import { TextInput } from '@/components/ui/TextInput';
import { toStoredDecimal } from '@/domain/decimal';
import { parseDecimal } from '@/domain/parseDecimal';
import { localizeDigits } from '@/i18n/digits';
import { useLocale } from '@/i18n/LocaleProvider';

import { applyPadKey, TRAILING_OPERATOR } from './applyPadKey';

export interface AmountInputProps {
  ref?: Ref<{ focus: () => void }>;
  /** Names the input for screen readers and in the pad's header. */
  label: string;
  /** The text as typed. `parseDecimal` gives its value. */
  value: string;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
  /** A unit or currency after the number. */
  suffix?: string;
  placeholder?: string;
  hasError?: boolean;
  autoFocus?: boolean;
  /** A control for the pad's header, such as a unit switch. */
  padAccessory?: ReactNode;
  align?: 'start' | 'end';
  className?: string;
}

function evaluateExpression(text: string): string | null {
  if (!/[×÷+*/x]/.test(text)) return null;
  const parsed = parseDecimal(text);
  return parsed.ok && parsed.value ? toStoredDecimal(parsed.value) : null;
}

/** The app's one numeric input. It takes the number pad, pasted text and a hardware keyboard. */
export function AmountInput({
  ref,
  label,
  value,
  onChangeText,
  onBlur,
  suffix,
  placeholder,
  hasError = false,
  autoFocus,
  padAccessory,
  align,
  className,
}: AmountInputProps) {
  const { digitStyle } = useLocale();
  const { store, registerInput, activateInput, deactivateInput, focusNextInput } = useNumberPad();
  const inputRef = useRef<NativeTextInput>(null);
  const isUntouched = useRef(true);
  const [caretIndex, setCaretIndex] = useState<number | null>(null);
  const isActive = useStore(
    store,
    ({ activeInput }) => activeInput !== null && activeInput === inputRef.current,
  );
  // Only digits are rewritten, since the same text is parsed: a typed comma must keep its meaning.
  const displayedText = /^[\d.×÷+]*$/.test(value) ? localizeDigits(value, digitStyle) : value;

  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }), []);
  useEffect(() => {
    const input = inputRef.current;
    if (!input) return;
    const unregisterInput = registerInput(input);
    // With autoFocus, the focus event can come before the ref is set.
    if (input.isFocused()) activateInput(input);
    return unregisterInput;
  }, [registerInput, activateInput]);

  useEffect(() => {
    if (!isActive) return;
    let currentText = value;
    function handleKeyPress(key: PadKey) {
      currentText = applyPadKey(currentText, key, isUntouched.current);
      isUntouched.current = false;
      setCaretIndex(currentText.length);
      onChangeText(currentText);
    }
    const result = evaluateExpression(value);
    store.setState({
      display: {
        label,
        text: displayedText,
        result: result && localizeDigits(result, digitStyle),
        accessory: padAccessory,
        onKeyPress: handleKeyPress,
      },
    });
  }, [store, isActive, label, value, displayedText, digitStyle, padAccessory, onChangeText]);

  function handleFocus() {
    isUntouched.current = true;
    // Android leaves the keyboard of the previous text field open, over the pad.
    if (Platform.OS === 'android') void KeyboardController.dismiss({ keepFocus: true });
    if (inputRef.current) activateInput(inputRef.current);
  }

  function handleBlur() {
    if (inputRef.current) deactivateInput(inputRef.current);
    setCaretIndex(null);
    const completeText = value.replace(TRAILING_OPERATOR, '');
    const finalText = evaluateExpression(completeText) ?? completeText;
    if (finalText !== value) onChangeText(finalText);
    onBlur?.();
  }

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}
      className={mergeClasses(getInputBoxClasses(isActive, hasError), className)}
    >
      <TextInput
        ref={inputRef}
        accessibilityLabel={label}
        value={displayedText}
        placeholder={placeholder}
        selection={caretIndex === null ? undefined : { start: caretIndex, end: caretIndex }}
        onChangeText={(text) => {
          isUntouched.current = false;
          setCaretIndex(null);
          onChangeText(text);
        }}
        onFocus={handleFocus}
        onBlur={handleBlur}
        onSubmitEditing={focusNextInput}
        submitBehavior="submit"
        showSoftInputOnFocus={false}
        selectTextOnFocus
        autoCorrect={false}
        autoFocus={autoFocus}
        weight="semibold"
        align={align}
        style={{ writingDirection: 'ltr' }}
      />
      {suffix !== undefined && (
        <Text variant="control" color="secondary">
          {suffix === '%' ? localizeDigits(suffix, digitStyle) : suffix}
        </Text>
      )}
    </Pressable>
  );
}

export type AmountFieldProps = FieldProps & Omit<AmountInputProps, 'hasError'>;

/** An AmountInput with its label, hint and error. */
export function AmountField({ hint, error, className, ...inputProps }: AmountFieldProps) {
  return (
    <Field label={inputProps.label} hint={hint} error={error} className={className}>
      <AmountInput hasError={error !== undefined} {...inputProps} />
    </Field>
  );
}
