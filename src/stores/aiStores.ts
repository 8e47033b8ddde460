import type { CoreStores } from './createStores';

export function createAiStores(_core: CoreStores) {
  return {};
}
