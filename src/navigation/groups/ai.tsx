export type AiRoutes = {
  Scan: undefined;
  Assistant: undefined;
};

export const aiScreens = <></>;
