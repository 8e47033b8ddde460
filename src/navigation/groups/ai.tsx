import { AssistantScreen } from '@/screens/assistant/AssistantScreen';
import { ScanScreen } from '@/screens/scan/ScanScreen';

import { Stack } from '../routes';

export type AiRoutes = {
  Scan: undefined;
  Assistant: undefined;
};

export const aiScreens = (
  <>
    {/* The back swipe would take over a drag of the crop handles. */}
    <Stack.Screen name="Scan" component={ScanScreen} options={{ gestureEnabled: false }} />
    <Stack.Screen name="Assistant" component={AssistantScreen} />
  </>
);
