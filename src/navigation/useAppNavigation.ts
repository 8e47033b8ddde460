import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback } from 'react';

import type { RootRoutes, TabRoutes } from './routes';

export function useAppNavigation(): NativeStackNavigationProp<RootRoutes> {
  return useNavigation<NativeStackNavigationProp<RootRoutes>>();
}

/** Returns a function that shows a tab, closing any screens above the tabs. */
export function useOpenTab(): <Name extends keyof TabRoutes>(screen: Name, params?: TabRoutes[Name]) => void {
  const navigation = useAppNavigation();
  return useCallback(
    (screen, params) => navigation.navigate('Tabs', { screen, params } as RootRoutes['Tabs'], { pop: true }),
    [navigation],
  );
}
