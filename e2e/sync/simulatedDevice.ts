import axios, { type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import { createTransportFailure } from '@testing/fakeSyncServer';
import { TestDevice } from '@testing/testDevice';

export type NetworkFault = 'none' | 'lostRequest' | 'lostResponse' | 'repeatedRequest' | 'delayedRepeat';

/** The app's storage and sync engine, talking HTTP to the real server through a network that fails on demand. */
export class SimulatedDevice {
  readonly app: TestDevice;
  isOffline = false;
  /** Applied to the next request with this method. */
  nextFault: { method: 'get' | 'put'; fault: NetworkFault } | null = null;
  /** Runs while the response to the next request with that method is on its way. */
  onNextResponse: (() => Promise<void>) | null = null;
  clockSkewRejectionCount = 0;

  private readonly sendRequest = axios.getAdapter('http');
  private delayedRequests: InternalAxiosRequestConfig[] = [];

  constructor(
    apiBaseUrl: string,
    public clockSkewMs: number,
    /** Replaces real time, on the device and in the `serverTime` of responses. */
    private readonly getSimulatedTime?: () => number,
  ) {
    const clock = { now: () => (getSimulatedTime?.() ?? Date.now()) + this.clockSkewMs };
    this.app = new TestDevice(undefined, { apiBaseUrl, clock, httpAdapter: this.httpAdapter });
  }

  /** Syncs, and ignores the failures that were injected. */
  async trySync(): Promise<void> {
    await this.app.sync.syncNow().catch((error) => {
      if (!['network', 'timeout', 'writeFailed'].includes(error.code)) throw error;
    });
  }

  async killDuringSync(writeCount: number): Promise<void> {
    this.app.storage.faults.remainingMutationCount = writeCount;
    await this.trySync();
    this.app.storage.faults.remainingMutationCount = Infinity;
    await this.app.restart();
  }

  /** Delivers old requests a second time, after newer ones. */
  async deliverDelayedRequests(): Promise<void> {
    for (const config of this.delayedRequests.splice(0)) await this.sendRequest(config);
  }

  private readonly httpAdapter: AxiosAdapter = async (config) => {
    if (this.isOffline) throw createTransportFailure('network');
    const fault = this.nextFault?.method === config.method ? this.nextFault?.fault : undefined;
    if (fault) this.nextFault = null;

    if (fault === 'lostRequest') throw createTransportFailure('network');
    if (fault === 'repeatedRequest') await this.sendRequest(config);
    if (fault === 'delayedRepeat') this.delayedRequests.push({ ...config, signal: undefined });
    const response = await this.sendRequest(config);
    if (fault) await this.onNextResponse?.();
    if (fault === 'lostResponse') throw createTransportFailure('timeout');

    if (config.url !== '/sync') return response;
    const body = JSON.parse(response.data);
    if (body.results?.some(({ code }) => code === 'clock_skew')) this.clockSkewRejectionCount += 1;
    if (body.serverTime && this.getSimulatedTime)
      body.serverTime = new Date(this.getSimulatedTime()).toISOString();
    return { ...response, data: JSON.stringify(body) };
  };
}
