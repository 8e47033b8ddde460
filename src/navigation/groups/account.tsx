import { DeleteAccountScreen } from '@/screens/account/DeleteAccountScreen';
import { SignInScreen } from '@/screens/account/SignInScreen';
import { SyncStatusScreen } from '@/screens/account/SyncStatusScreen';

import { Stack } from '../routes';

export type AccountRoutes = {
  SignIn: undefined;
  SyncStatus: undefined;
  DeleteAccount: undefined;
};

export const accountScreens = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);
