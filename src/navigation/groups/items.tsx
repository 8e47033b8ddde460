import { ItemDetailScreen } from '@/screens/items/detail/ItemDetailScreen';
import { ItemEditorScreen } from '@/screens/items/editor/ItemEditorScreen';
import { FlaggedItemsScreen } from '@/screens/items/list/FlaggedItemsScreen';
import { MaterialEditorScreen } from '@/screens/materials/MaterialEditorScreen';

import { Stack } from '../routes';

export type ItemRoutes = {
  ItemDetail: { itemId: string; channelId?: string };
  /** `sourceItemId` starts a new item as a copy of another. */
  ItemEditor: { itemId?: string; sourceItemId?: string; focus?: 'price' } | undefined;
  MaterialEditor: { materialId?: string; focus?: 'price' | 'conversions' } | undefined;
  FlaggedItems: { flag: 'loss' | 'incomplete' };
};

export const itemScreens = (
  <>
    <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
    <Stack.Screen name="ItemEditor" component={ItemEditorScreen} />
    <Stack.Screen name="MaterialEditor" component={MaterialEditorScreen} />
    <Stack.Screen name="FlaggedItems" component={FlaggedItemsScreen} />
  </>
);
