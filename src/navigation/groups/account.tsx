export type AccountRoutes = {
  SignIn: undefined;
  SyncStatus: undefined;
};

export const accountScreens = <></>;
