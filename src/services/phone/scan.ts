import type { ScanServices } from '../scan';

export function createPhoneScanServices(): ScanServices {
  return {};
}
