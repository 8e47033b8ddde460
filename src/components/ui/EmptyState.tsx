import type { ComponentProps, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useText } from '@/i18n/LocaleProvider';
import { useTheme } from '@/theme/ThemeProvider';

import { Button } from './Button';
import { Illustration } from './Illustration';
import { Text } from './Text';

interface EmptyStateProps extends ComponentProps<typeof Illustration> {
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

/** A picture, a sentence and one action, for a screen that is empty, locked, offline or failed. */
export function EmptyState({ icon, tone, title, message, action, children }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-6">
      <Illustration icon={icon} tone={tone} />
      <Text role="heading" variant="heading" align="center" className="pt-2">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="secondary" align="center" className="max-w-80">
          {message}
        </Text>
      )}
      {action && <Button label={action.label} onPress={action.onPress} className="mt-3 px-6" />}
      {children}
    </View>
  );
}

export function LoadingState({ message }: { message?: string }) {
  const t = useText('common');
  const { colors } = useTheme();
  return (
    <View className="grow items-center justify-center gap-3 p-8">
      <ActivityIndicator size="large" color={colors.primary} accessibilityLabel={message ?? t('loading')} />
      {message !== undefined && (
        <Text color="secondary" align="center">
          {message}
        </Text>
      )}
    </View>
  );
}
