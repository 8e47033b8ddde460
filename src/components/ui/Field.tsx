import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from './accessibility';
import { mergeClasses } from './mergeClasses';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  className?: string;
}

/** A label above a control, with its hint or error below. */
export function Field({ label, hint, error, className, children }: FieldProps & { children: ReactNode }) {
  return (
    <View className={mergeClasses('gap-1', className)}>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      {children}
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <Text variant="footnote" color="secondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="caption" color="loss">
      {message}
    </Text>
  );
}

/** The box around an input. It is meant to sit on a card or a sheet. */
export function getInputBoxClasses(isFocused: boolean, hasError: boolean): string {
  const focusBorder = isFocused ? 'border-primary' : 'border-transparent';
  return `min-h-12 flex-row items-center gap-2 rounded-control border-2 bg-background px-3 ${hasError ? 'border-loss' : focusBorder}`;
}
