import type { KeyValueStorage } from '@/services/keyValueStorage';

export function createBillingStandIns(_storage: KeyValueStorage) {
  return {};
}
