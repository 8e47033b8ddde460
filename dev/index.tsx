import { registerRootComponent } from 'expo';
import { lazy, Suspense, type ComponentType } from 'react';
import { Platform } from 'react-native';

import { createApp } from '@/App';
import { createPhoneServices } from '@/services/phone/createPhoneServices';

import { createPreviewApp } from './preview/createPreviewApp';
import { findCase } from './seed/findCase';
import { prepareDevice } from './seed/prepareDevice';
import { createFakeStore } from './standIns/fakeStore';

async function createDevApp(): Promise<ComponentType> {
  const phoneServices = createPhoneServices(process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:8000');
  if (Platform.OS === 'web') return createPreviewApp(phoneServices);

  const services = {
    ...phoneServices,
    createBilling: createFakeStore(phoneServices.keyValueStorage).createBilling,
  };
  await prepareDevice(services, { changes: findCase(process.env.EXPO_PUBLIC_CASE ?? null) });
  return createApp(services);
}

const DevApp = lazy(async () => ({ default: await createDevApp() }));

registerRootComponent(function DevRoot() {
  return (
    <Suspense>
      <DevApp />
    </Suspense>
  );
});
