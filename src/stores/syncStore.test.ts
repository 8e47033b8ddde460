import { getRetryDelayMs } from '@/sync/runScheduler';
import { createErrorResponse } from '@testing/fakeSyncServer';
import { createDeviceWith, createSyncedPair, createTestServer, setPackPrice } from '@testing/testDevice';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function createStartedPair() {
  const pair = await createSyncedPair();
  await Promise.all([pair.first.stores.start(), pair.second.stores.start()]);
  await jest.runAllTimersAsync();
  pair.server.requests.length = 0;
  return pair;
}

it('shows a save on the other device with no further action', async () => {
  const { first, second } = await createStartedPair();

  await first.save([setPackPrice('milk', '3')]);
  await jest.advanceTimersByTimeAsync(1000);

  expect(second.getPackPrice('milk')).toBe('3');
});

it('pushes saves in quick succession together', async () => {
  const { server, first } = await createStartedPair();

  await first.save([setPackPrice('milk', '3')]);
  await jest.advanceTimersByTimeAsync(100);
  await first.save([setPackPrice('milk', '4')]);
  await jest.runAllTimersAsync();

  expect(server.requests.filter(({ route }) => route === 'PUT /sync')).toHaveLength(1);
});

it('sends nothing while offline', async () => {
  const { server, first } = await createStartedPair();
  first.connectivity.setOnline(false);

  await first.save([setPackPrice('milk', '3')]);
  await jest.runAllTimersAsync();

  expect([server.requests, first.sync.status, first.sync.pendingCount]).toEqual([[], 'offline', 1]);
});

it('syncs on reconnect', async () => {
  const { first, second } = await createStartedPair();
  first.connectivity.setOnline(false);
  await first.save([setPackPrice('milk', '3')]);

  first.connectivity.setOnline(true);
  await jest.runAllTimersAsync();

  expect([first.sync.status, second.getPackPrice('milk')]).toEqual(['synced', '3']);
});

it('pulls the entitlement on entering the foreground', async () => {
  const { server, first } = await createStartedPair();
  server.entitlement = { ...server.entitlement, tier: 'pro' };

  first.connectivity.enterForeground();
  await jest.runAllTimersAsync();

  expect(first.sync.entitlement.tier).toBe('pro');
});

it('retries a failed run by itself', async () => {
  const { server, first } = await createStartedPair();
  server.interceptOnce('PUT /sync', async () => createErrorResponse(503, 'service_unavailable'));
  await first.save([setPackPrice('milk', '3')]);

  await jest.advanceTimersByTimeAsync(500);
  const statusAfterFailure = first.sync.status;
  await jest.advanceTimersByTimeAsync(2000);

  expect([statusAfterFailure, first.sync.status]).toEqual(['failed', 'synced']);
});

it('doubles the retry delay up to five minutes, with jitter down to half', () => {
  expect([1, 2, 3, 20].map((failureCount) => getRetryDelayMs(failureCount, 1))).toEqual([
    2000, 4000, 8000, 300_000,
  ]);
  expect(getRetryDelayMs(3, 0)).toBe(4000);
});

it('shares one run between callers that wait together', async () => {
  const { server, first } = await createStartedPair();

  await Promise.all([first.sync.syncNow(), first.sync.syncNow(), first.sync.syncNow()]);

  expect(server.requests.map(({ route }) => route)).toEqual(['GET /sync']);
});

it('makes no request while signed out', async () => {
  const server = createTestServer();
  const device = await createDeviceWith([], server);

  await device.stores.start();
  await jest.runAllTimersAsync();

  expect(server.requests).toEqual([]);
});
