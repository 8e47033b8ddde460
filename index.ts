import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import { createApp } from '@/App';
import { createPhoneServices } from '@/services/phone/createPhoneServices';

const apiBaseUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiBaseUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built.');

void SplashScreen.preventAutoHideAsync();
registerRootComponent(createApp(createPhoneServices(apiBaseUrl)));
