import type { AxiosAdapter } from 'axios';

import type { ConnectLiveUpdates } from '@/api/liveUpdates';
import type { Direction } from '@/i18n/bidi';

import type { BillingServices } from './billing';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { KeyValueStorage } from './keyValueStorage';
import type { ScanServices } from './scan';
import type { TokenStorage } from './tokenStorage';

/** Everything that touches the outside world. An entry point hands these to `createApp`. */
export interface Services extends BillingServices, ScanServices {
  apiBaseUrl: string;
  /** Defaults to the platform's HTTP client. */
  httpAdapter?: AxiosAdapter;
  /** Defaults to a Socket.IO connection. */
  connectLiveUpdates?: ConnectLiveUpdates;
  keyValueStorage: KeyValueStorage;
  tokenStorage: TokenStorage;
  connectivity: Connectivity;
  clock: Clock;
  createId(): string;
  deviceLocale: { languageCode: string | null; regionCode: string | null };
  /** Tells the platform the direction to use for its own views. */
  recordDirection(direction: Direction): void;
  /** Opens the system share sheet. */
  shareText(text: string): Promise<void>;
}
