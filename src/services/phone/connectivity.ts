import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Connectivity } from '../connectivity';

export const phoneConnectivity: Connectivity = {
  // `isConnected` is null while unknown. That counts as online, so that a request finds out.
  subscribeToOnlineState: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),

  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
