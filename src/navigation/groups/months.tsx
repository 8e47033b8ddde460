export type MonthRoutes = {
  MonthEntry: { monthId: string };
};

export const monthScreens = <></>;
