export type BillingRoutes = {
  Paywall: undefined;
};

export const billingScreens = <></>;
