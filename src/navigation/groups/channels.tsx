import { ChannelEditorScreen } from '@/screens/channels/ChannelEditorScreen';
import { ExpectedSalesScreen } from '@/screens/expectedSales/ExpectedSalesScreen';
import { FixedCostEditorScreen } from '@/screens/fixedCosts/FixedCostEditorScreen';
import type { TemplateKey } from '@/screens/fixedCosts/templates';
import { PriceMatrixScreen } from '@/screens/priceMatrix/PriceMatrixScreen';

import { Stack } from '../routes';

export type ChannelRoutes = {
  ChannelEditor: { channelId?: string } | undefined;
  PriceMatrix: undefined;
  ExpectedSales: undefined;
  FixedCostEditor: { fixedCostId?: string; templateKey?: TemplateKey } | undefined;
};

export const channelScreens = (
  <>
    <Stack.Screen name="ChannelEditor" component={ChannelEditorScreen} />
    <Stack.Screen name="PriceMatrix" component={PriceMatrixScreen} />
    <Stack.Screen name="ExpectedSales" component={ExpectedSalesScreen} />
    <Stack.Screen name="FixedCostEditor" component={FixedCostEditorScreen} />
  </>
);
