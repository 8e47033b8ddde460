import '@/theme/global.css';

import { StatusBar } from 'expo-status-bar';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { DialogProvider } from '@/components/ui/Dialog';
import { RootView } from '@/components/ui/RootView';
import { ToastHost } from '@/components/ui/Toast';
import { getDirection } from '@/i18n/createI18n';
import { FormatProvider } from '@/i18n/FormatProvider';
import { LocaleProvider } from '@/i18n/LocaleProvider';
import { RootNavigator } from '@/navigation/RootNavigator';
import { SubscriptionEffects } from '@/screens/billing/SubscriptionEffects';
import { ErrorBoundary } from '@/screens/startup/ErrorBoundary';
import { StartupGate } from '@/screens/startup/StartupGate';
import type { Services } from '@/services/services';
import { createStores } from '@/stores/createStores';
import { StoresProvider, useStores } from '@/stores/StoresProvider';
import { useLanguage, useSettings } from '@/stores/useSettings';
import { ThemeProvider } from '@/theme/ThemeProvider';

/** Provides the theme, the language and the formats that the settings and the business call for. */
function PreferenceProviders({ children }: { children: ReactNode }) {
  const { recordStore, settingsStore, services } = useStores();
  const { theme, accent, digitStyle } = useSettings();
  const areSettingsRead = useStore(settingsStore, (state) => state.status === 'ready');
  const business = useStore(recordStore, (state) => state.records?.business);
  const language = useLanguage();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;

  useEffect(() => {
    if (areSettingsRead) services.recordDirection(getDirection(language));
  }, [services, areSettingsRead, language]);

  return (
    <ThemeProvider scheme={scheme} accent={accent}>
      <LocaleProvider language={language} digitStyle={digitStyle} businessType={business?.type ?? 'food'}>
        <FormatProvider currency={business?.currency ?? 'BHD'} country={business?.country ?? 'BH'}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          {children}
        </FormatProvider>
      </LocaleProvider>
    </ThemeProvider>
  );
}

export function createApp(services: Services): ComponentType {
  const stores = createStores(services);
  return function App() {
    return (
      <GestureHandlerRootView style={{ flex: 1 }}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <StoresProvider stores={stores}>
              <PreferenceProviders>
                <RootView>
                  <DialogProvider>
                    <StartupGate>
                      <ErrorBoundary>
                        <RootNavigator />
                        <SubscriptionEffects />
                      </ErrorBoundary>
                    </StartupGate>
                    <ToastHost />
                  </DialogProvider>
                </RootView>
              </PreferenceProviders>
            </StoresProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
