import { useEffect, useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useDirection } from '@/i18n/LocaleProvider';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TINT_CLASSES, type Tone } from './tones';

const ACTION_WIDTH = 80;
const ACTIVATION_DISTANCE = 16;

interface SwipeAction {
  label: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

/**
 * Reveals shortcuts at the row's end. Each must also be reachable without the gesture. In a List, give it
 * the row's id as `key`. Gesture Handler's Swipeable reads the launch direction, so it cannot flip live.
 */
export function SwipeRow({ actions, children }: { actions: SwipeAction[]; children: ReactNode }) {
  const towardStart = useDirection() === 'rtl' ? 1 : -1;
  const [isOpen, setIsOpen] = useState(false);
  const revealedWidth = useSharedValue(0);
  const touchStartX = useSharedValue(0);
  const actionsWidth = actions.length * ACTION_WIDTH;

  useEffect(
    () => revealedWidth.set(withTiming(isOpen ? actionsWidth : 0)),
    [revealedWidth, isOpen, actionsWidth],
  );

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onBegin(({ absoluteX }) => touchStartX.set(absoluteX))
    .onStart(({ absoluteX }) => setIsOpen((absoluteX - touchStartX.get()) * towardStart > 0));

  const rowStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: revealedWidth.get() * towardStart }],
  }));

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false}>
        {isOpen && (
          <View className="absolute bottom-0 end-0 top-0 flex-row">
            {actions.map(({ label, icon, tone, onPress }) => (
              <Pressable
                key={label}
                role="button"
                onPress={() => {
                  setIsOpen(false);
                  onPress();
                }}
                className={`items-center justify-center active:opacity-60 ${TINT_CLASSES[tone]}`}
                style={{ width: ACTION_WIDTH }}
              >
                <Icon name={icon} color={tone} />
                <Text variant="compact" weight="semibold" color={tone} numberOfLines={1}>
                  {label}
                </Text>
              </Pressable>
            ))}
          </View>
        )}
        <Animated.View style={rowStyle}>
          <View className="bg-card">{children}</View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
