import { memo, useEffect, type ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { localizeDigits } from '@/i18n/digits';
import { useLocale, useText } from '@/i18n/LocaleProvider';

import { useAnnouncement } from '../accessibility';
import { IconButton } from '../Button';
import { playSelectionHaptic } from '../haptics';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { hideToast } from '../Toast';
import { useAndroidBack } from '../useAndroidBack';
import type { PadKey } from './numberPadController';
import { useNumberPad } from './NumberPadProvider';

const KEY_ROWS = [
  { digits: ['7', '8', '9'], operator: '÷', operatorName: 'divide' },
  { digits: ['4', '5', '6'], operator: '×', operatorName: 'multiply' },
  { digits: ['1', '2', '3'], operator: '+', operatorName: 'add' },
] as const;

const SHORT_WINDOW_HEIGHT = 700;
const LEFT_TO_RIGHT_OVERRIDE = '\u202d';
const POP_DIRECTIONAL_FORMATTING = '\u202c';

export function NumberPad({ bottomInset }: { bottomInset: number }) {
  const { closePad } = useNumberPad();
  useAndroidBack(true, closePad);
  // A toast would cover the keys, with its Undo under the owner's thumb.
  useEffect(hideToast, []);
  return (
    <View
      testID="number-pad"
      className="gap-2 rounded-t-sheet border-t border-border bg-card px-4 pt-2"
      style={{ paddingBottom: bottomInset + 8 }}
    >
      <PadHeader />
      <PadKeys />
    </View>
  );
}

function PadHeader() {
  const t = useText('common');
  const { store, closePad } = useNumberPad();
  const { display, hasNextInput } = useStore(store);
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const equation = display?.result ? `${display.text} = ${display.result}` : (display?.text ?? '');
  useAnnouncement(equation);
  return (
    <View className="min-h-11 flex-row items-center gap-2">
      <View className="flex-1">
        <Text variant="compact" color="secondary" numberOfLines={1}>
          {display?.label}
        </Text>
        <Text
          variant={isShortWindow ? 'control' : 'title'}
          weight="semibold"
          numberOfLines={1}
          ellipsizeMode="head"
        >
          {`${LEFT_TO_RIGHT_OVERRIDE}${equation} ${POP_DIRECTIONAL_FORMATTING}`}
        </Text>
      </View>
      {display?.accessory}
      {hasNextInput && (
        <IconButton
          icon="keyboard-close-outline"
          color="primary"
          accessibilityLabel={t('done')}
          onPress={closePad}
        />
      )}
    </View>
  );
}

// The keys subscribe to nothing that a keystroke changes.
const PadKeys = memo(function PadKeys() {
  const t = useText('common');
  const { digitStyle } = useLocale();
  const { store, focusNextInput } = useNumberPad();
  const hasNextInput = useStore(store, (state) => state.hasNextInput);
  const submitLabel = t(hasNextInput ? 'next' : 'done');

  function sendKey(key: PadKey) {
    store.getState().display?.onKeyPress(key);
  }

  function renderCharacterKey(key: PadKey, label: string, isOperator = false) {
    return (
      <Key
        key={key}
        label={label}
        background={isOperator ? 'bg-primary-tint' : 'bg-background'}
        onPress={() => sendKey(key)}
      >
        <Text variant="title" weight="regular" color={isOperator ? 'primary' : 'text'}>
          {localizeDigits(key, digitStyle)}
        </Text>
      </Key>
    );
  }

  // Number pads keep their left-to-right order in Arabic.
  return (
    <View className="gap-1.5" style={{ direction: 'ltr' }}>
      {KEY_ROWS.map(({ digits, operator, operatorName }) => (
        <View key={operator} className="flex-row gap-1.5">
          {digits.map((digit) => renderCharacterKey(digit, digit))}
          {renderCharacterKey(operator, t(`pad.${operatorName}`), true)}
        </View>
      ))}
      <View className="flex-row gap-1.5">
        {renderCharacterKey('.', t('pad.decimalPoint'))}
        {renderCharacterKey('0', '0')}
        <Key
          label={t('pad.backspace')}
          background="bg-background"
          onPress={() => sendKey('backspace')}
          onLongPress={() => sendKey('clear')}
        >
          <Icon name="backspace-outline" />
        </Key>
        <Key label={submitLabel} background="bg-primary" onPress={focusNextInput}>
          <Text variant="control" weight="semibold" color="on-primary" numberOfLines={1}>
            {submitLabel}
          </Text>
        </Key>
      </View>
    </View>
  );
});

interface KeyProps {
  label: string;
  background: string;
  onPress: () => void;
  onLongPress?: () => void;
  children: ReactNode;
}

function Key({ label, background, onPress, onLongPress, children }: KeyProps) {
  return (
    <Pressable
      role="button"
      accessibilityLabel={label}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      onLongPress={onLongPress}
      className={`min-h-11 flex-1 items-center justify-center rounded-control active:opacity-50 ${background}`}
    >
      {children}
    </Pressable>
  );
}
