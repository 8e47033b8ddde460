import type { ComponentType } from 'react';
import { View } from 'react-native';
import { createStore, useStore } from 'zustand';

import { createApp } from '@/App';
import { LANGUAGES } from '@/i18n/createI18n';
import type { Direction } from '@/i18n/bidi';
import type { Services } from '@/services/services';

import { findCase } from '../seed/findCase';
import { prepareDevice } from '../seed/prepareDevice';
import { createBillingStandIns } from '../standIns/billing';
import { pickDrawnPhoto } from '../standIns/drawnGallery';
import { createKeyValueTokenStorage } from '../standIns/keyValueTokenStorage';
import { createMemoryKeyValueStorage } from '../standIns/memoryKeyValueStorage';
import { previewConnectivity } from './previewConnectivity';
import { installPreviewStyles } from './previewStyles';

/** On a phone, pressing a button leaves the focused input focused. */
function keepInputFocus(event: MouseEvent): void {
  const isTextInput = (event.target as Element).matches('textarea, input:not([type=checkbox])');
  if (!isTextInput) event.preventDefault();
}

/**
 * The app with what a browser needs around it. The page's query sets it up:
 * `case` (a sample business, loaded into an empty app), `language`, `tier=pro`, `now` (an ISO time) and `fontScale`.
 */
export async function createPreviewApp(phoneServices: Services): Promise<ComponentType> {
  const query = new URLSearchParams(location.search);
  const directionStore = createStore<Direction>(() => 'ltr');
  const clockOffset = query.has('now') ? Date.parse(query.get('now') ?? '') - Date.now() : 0;
  // The large sample exceeds a browser's storage quota.
  const keyValueStorage =
    query.get('case') === 'large' ? createMemoryKeyValueStorage() : phoneServices.keyValueStorage;
  const services: Services = {
    ...phoneServices,
    keyValueStorage,
    ...createBillingStandIns(keyValueStorage),
    pickPhoto: pickDrawnPhoto,
    tokenStorage: createKeyValueTokenStorage(keyValueStorage),
    connectivity: previewConnectivity,
    clock: { now: () => Date.now() + clockOffset },
    recordDirection(direction) {
      document.documentElement.dir = direction;
      directionStore.setState(direction, true);
    },
    shareText: (text) => navigator.clipboard.writeText(text),
  };

  installPreviewStyles(Number(query.get('fontScale') ?? 1));
  document.addEventListener('mousedown', keepInputFocus);
  await prepareDevice(services, {
    changes: findCase(query.get('case')),
    isPro: query.get('tier') === 'pro',
    language: LANGUAGES.find((language) => language === query.get('language')),
  });

  const App = createApp(services);
  return function PreviewApp() {
    // react-native-web resolves start and end from the nearest `dir` prop.
    const directionProps = { dir: useStore(directionStore) };
    return (
      <View style={{ flex: 1 }} {...directionProps}>
        <App />
      </View>
    );
  };
}
