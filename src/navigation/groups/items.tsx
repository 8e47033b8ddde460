export type ItemRoutes = {
  ItemDetail: { itemId: string; channelId?: string };
  ItemEditor: { itemId?: string } | undefined;
  MaterialEditor: { materialId?: string } | undefined;
  FlaggedItems: { flag: 'loss' | 'incomplete' };
};

export const itemScreens = <></>;
