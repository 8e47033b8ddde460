import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useDirection } from '@/i18n/LocaleProvider';
import { AccountPrompts } from '@/screens/account/AccountPrompts';
import { OnboardingScreen } from '@/screens/onboarding/OnboardingScreen';
import { BusinessEditorScreen } from '@/screens/settings/BusinessEditorScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { useStores } from '@/stores/StoresProvider';
import { useTheme } from '@/theme/ThemeProvider';

import { accountScreens } from './groups/account';
import { aiScreens } from './groups/ai';
import { billingScreens } from './groups/billing';
import { channelScreens } from './groups/channels';
import { decisionScreens } from './groups/decisions';
import { itemScreens } from './groups/items';
import { monthScreens } from './groups/months';
import { Stack } from './routes';
import { TabNavigator } from './TabNavigator';

export function RootNavigator() {
  const direction = useDirection();
  const { scheme, colors } = useTheme();
  const hasBusiness = useStore(useStores().recordStore, (state) => state.records !== null);
  const theme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, ...colors } };
  }, [scheme, colors]);

  return (
    <NavigationContainer direction={direction} theme={theme}>
      {/* The back swipe starts at the edge only, because rows and the price matrix take sideways drags. */}
      <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
        {hasBusiness ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="BusinessEditor" component={BusinessEditorScreen} />
            {itemScreens}
            {channelScreens}
            {monthScreens}
            {decisionScreens}
            {billingScreens}
            {aiScreens}
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        {/* The key closes these screens when a business arrives or is erased. */}
        <Stack.Group navigationKey={String(hasBusiness)}>{accountScreens}</Stack.Group>
      </Stack.Navigator>
      <AccountPrompts />
    </NavigationContainer>
  );
}
