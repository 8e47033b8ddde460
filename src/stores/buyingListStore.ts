import type { CoreStores } from './createStores';

export function createBuyingListStore(_core: CoreStores) {
  return {};
}
