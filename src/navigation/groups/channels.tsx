export type ChannelRoutes = {
  ChannelEditor: { channelId?: string } | undefined;
  PriceMatrix: undefined;
  ExpectedSales: undefined;
  FixedCostEditor: { fixedCostId?: string } | undefined;
};

export const channelScreens = <></>;
