import { PriceHistoryScreen } from '@/screens/decisions/radar/PriceHistoryScreen';
import { BreakEvenScreen } from '@/screens/planning/BreakEvenScreen';
import { SimulationScreen } from '@/screens/planning/SimulationScreen';

import { Stack } from '../routes';

export type DecisionRoutes = {
  BreakEven: { itemId?: string } | undefined;
  Simulation: undefined;
  PriceHistory: { materialId: string };
};

export const decisionScreens = (
  <>
    <Stack.Screen name="BreakEven" component={BreakEvenScreen} />
    <Stack.Screen name="Simulation" component={SimulationScreen} />
    <Stack.Screen name="PriceHistory" component={PriceHistoryScreen} />
  </>
);
