export type DecisionRoutes = {
  BreakEven: { itemId?: string } | undefined;
  Simulation: undefined;
  PriceHistory: { materialId: string };
};

export const decisionScreens = <></>;
