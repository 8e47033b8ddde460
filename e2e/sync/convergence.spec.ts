import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';
import fc from 'fast-check';

import { deleteMaterial, HOUR_MS, putBusiness, putMaterial, putSaleLine } from '@testing/testDevice';

import { API_URL } from '../support/baseConfig';
import { type NetworkFault, SimulatedDevice } from './simulatedDevice';

const SEEDS = [1, 2, 3];
const STEP_COUNT = 200;
const STEP_DURATION_MS = 60_000;
const CLOCK_SKEWS_MS = [0, 5 * HOUR_MS, -7 * HOUR_MS];
const MONTH_ID = '2027-01';
const SALE_LINE_NAMES = ['latte', 'karak', 'mocha', 'juice'];
const RECORD_NAMES = ['milk', 'tea', 'sugar', 'mint', 'rice', 'flour', 'oil', 'salt', ...SALE_LINE_NAMES];
const DELETED = 'deleted';

const ACTION_WEIGHTS = {
  edit: 6,
  delete: 2,
  sync: 4,
  syncAll: 1,
  editDuringSync: 2,
  killDuringSync: 2,
  toggleOffline: 1,
  deliverDelayedRequests: 1,
  changeClock: 1,
};

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    ...Object.entries(ACTION_WEIGHTS).flatMap(([name, weight]) => Array(weight).fill(name)),
  ),
  deviceIndex: fc.nat(2),
  recordName: fc.constantFrom(...RECORD_NAMES),
  method: fc.constantFrom<'get' | 'put'>('get', 'put', 'put'),
  fault: fc.constantFrom<NetworkFault>(
    'none',
    'lostRequest',
    'lostResponse',
    'repeatedRequest',
    'delayedRepeat',
  ),
  writeCount: fc.nat(5),
  clockSkewHours: fc.integer({ min: -9, max: 9 }),
});

interface Write {
  recordName: string;
  /** The step's number, which makes every edit distinguishable, or DELETED. */
  value: string;
  /** What the device showed before the write. */
  replacedValue: string;
}

function readValue({ app }: SimulatedDevice, name: string): string {
  const saleLine = app.records.months.get(MONTH_ID)?.saleLines.get(`${MONTH_ID}:${name}:store`);
  return saleLine?.units ?? app.getPackPrice(name) ?? DELETED;
}

function readValues(device: SimulatedDevice): Record<string, string> {
  return Object.fromEntries(RECORD_NAMES.map((name) => [name, readValue(device, name)]));
}

function createChange(name: string, value: string) {
  if (!SALE_LINE_NAMES.includes(name)) {
    return value === DELETED ? deleteMaterial(name) : putMaterial(name, { packPrice: value });
  }
  const change = putSaleLine(MONTH_ID, name, value);
  return value === DELETED ? ({ action: 'delete', type: 'saleLine', id: change.id } as const) : change;
}

/**
 * Runs the seeded steps on three devices, then lets them sync undisturbed.
 *
 * With 'fixed' clock errors the devices can measure them, and simulated time puts a minute between steps, so
 * the order of the writes is exact on any machine. With 'changing' ones, time is real and the server rejects
 * the stamps that are ahead of it.
 */
async function runSimulation(seed: number, clockErrors: 'fixed' | 'changing') {
  let simulatedTime = Date.now() - 2 * STEP_COUNT * STEP_DURATION_MS;
  const getSimulatedTime = clockErrors === 'fixed' ? () => simulatedTime : undefined;
  const devices = CLOCK_SKEWS_MS.map((skewMs) => new SimulatedDevice(API_URL, skewMs, getSimulatedTime));
  const email = `${randomUUID()}@example.test`;
  await devices[0].app.save([putBusiness()]);
  for (const { app } of devices) {
    await app.signIn(email);
    await app.sync.syncNow();
  }

  const writes: Write[] = [];
  async function writeValue(device: SimulatedDevice, recordName: string, value: string): Promise<void> {
    let replacedValue = DELETED;
    const inverseChanges = await device.app.save(() => {
      replacedValue = readValue(device, recordName);
      return [createChange(recordName, value)];
    });
    if (inverseChanges.length > 0) writes.push({ recordName, value, replacedValue });
  }

  const steps = fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT, unbiased: true });
  for (const [stepIndex, step] of steps.entries()) {
    simulatedTime += STEP_DURATION_MS;
    const device = devices[step.deviceIndex];
    device.nextFault = step;
    const edit = () => writeValue(device, step.recordName, String(stepIndex));
    const actions = {
      edit,
      delete: () => writeValue(device, step.recordName, DELETED),
      sync: () => device.trySync(),
      syncAll: () => Promise.all(devices.map((each) => each.trySync())),
      editDuringSync() {
        device.onNextResponse = edit;
        return device.trySync();
      },
      killDuringSync: () => device.killDuringSync(step.writeCount),
      toggleOffline: () => (device.isOffline = !device.isOffline),
      deliverDelayedRequests: () => device.deliverDelayedRequests(),
      changeClock() {
        if (clockErrors === 'changing') device.clockSkewMs = step.clockSkewHours * HOUR_MS;
      },
    };
    await actions[step.action]();
    device.onNextResponse = null;
  }

  for (const device of [...devices, ...devices]) {
    device.isOffline = false;
    device.nextFault = null;
    await device.app.sync.syncNow();
    await device.app.restart();
  }
  return { devices, writes };
}

function expectConvergence(devices: SimulatedDevice[]): void {
  for (const { app } of devices) {
    expect(app.records).toEqual(devices[0].app.records);
    expect(app.sync).toMatchObject({ pendingCount: 0, rejectedCount: 0 });
  }
}

for (const seed of SEEDS) {
  test(`three devices with wrong clocks all end with each record's latest write, seed ${seed}`, async () => {
    const { devices, writes } = await runSimulation(seed, 'fixed');

    expectConvergence(devices);
    const latestValues = Object.fromEntries(writes.map(({ recordName, value }) => [recordName, value]));
    expect(readValues(devices[0])).toMatchObject(latestValues);
  });

  test(`no replaced value returns when the clocks keep changing, seed ${seed}`, async () => {
    const { devices, writes } = await runSimulation(seed, 'changing');

    expectConvergence(devices);
    const finalValues = readValues(devices[0]);
    const undoneWrites = writes.filter(
      ({ recordName, replacedValue }) =>
        replacedValue !== DELETED && finalValues[recordName] === replacedValue,
    );
    expect(undoneWrites).toEqual([]);
    expect(devices.some((device) => device.clockSkewRejectionCount > 0)).toBe(true);
  });
}
