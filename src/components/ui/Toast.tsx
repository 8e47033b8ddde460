import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastMessage, { type ToastConfig } from 'react-native-toast-message';

import { playOutcomeHaptic } from './haptics';
import { Icon } from './Icon';
import { Text } from './Text';

const DURATION_MS = 3000;
const EXTENDED_DURATION_MS = 7000;
// Clear of the header's controls, and of the tab bar or a footer button.
const TOP_OFFSET = 56;
const BOTTOM_OFFSET = 80;

interface ToastOptions {
  message: string;
  outcome?: 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

export function showToast({ message, outcome = 'success', action }: ToastOptions): void {
  playOutcomeHaptic(outcome);
  AccessibilityInfo.announceForAccessibility(message);
  ToastMessage.show({
    type: 'message',
    // An error can come while the number pad is open.
    position: outcome === 'error' ? 'top' : 'bottom',
    visibilityTime: action || outcome === 'error' ? EXTENDED_DURATION_MS : DURATION_MS,
    props: { message, outcome, action },
  });
}

export function hideToast(): void {
  ToastMessage.hide();
}

function ToastCard({ message, outcome, action }: ToastOptions) {
  return (
    <View className="min-h-12 w-[92%] flex-row items-center gap-3 rounded-card bg-text px-4">
      <Icon name={outcome === 'error' ? 'alert-circle' : 'check-circle'} size={20} color="background" />
      <Text color="background" className="flex-1 py-3">
        {message}
      </Text>
      {action && (
        <Pressable
          role="button"
          onPress={() => {
            hideToast();
            action.onPress();
          }}
          className="min-h-11 min-w-11 justify-center active:opacity-60"
        >
          <Text weight="bold" color="background" className="underline">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: () => null,
  message: ({ isVisible, props }) => isVisible && <ToastCard {...(props as ToastOptions)} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <ToastMessage
      config={TOAST_CONFIG}
      topOffset={insets.top + TOP_OFFSET}
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
}
