import { MonthEntryScreen } from '@/screens/months/entry/MonthEntryScreen';
import type { EntryStep } from '@/screens/months/entry/steps';

import { Stack } from '../routes';

export type MonthRoutes = {
  MonthEntry: { monthId: string; step?: EntryStep };
};

export const monthScreens = <Stack.Screen name="MonthEntry" component={MonthEntryScreen} />;
