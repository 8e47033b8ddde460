import type { KeyValueStorage } from '@/services/keyValueStorage';

export function createScanStandIns(_storage: KeyValueStorage) {
  return {};
}
