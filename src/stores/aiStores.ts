import { createAiAccess } from './ai/aiAccess';
import { createAssistantStores } from './ai/assistantStore';
import { createScanStores } from './ai/scanStore';
import type { CoreStores } from './createStores';

export function createAiStores(core: CoreStores) {
  const access = createAiAccess(core);
  return {
    usageStore: access.usageStore,
    scan: createScanStores(core, access),
    assistant: createAssistantStores(core, access),
  };
}
