import {
  createSyncedPair,
  HOUR_MS,
  setPackPrice,
  syncInOrder,
  TEST_EMAIL,
  type TestDevice,
} from '@testing/testDevice';

describe('clocks', () => {
  it('does not let a future timestamp win for ever', async () => {
    const { first, second, advanceTime } = await createSyncedPair();
    first.clock.advanceBy(48 * HOUR_MS);
    await first.save([setPackPrice('milk', '3')]);
    await first.sync.syncNow();
    advanceTime(1000);

    await second.save([setPackPrice('milk', '4')]);
    await syncInOrder(second, first);

    expect(first.getPackPrice('milk')).toBe('4');
  });

  it('resends an edit from a fast clock with the time of the server', async () => {
    const { server, first, advanceTime } = await createSyncedPair();
    advanceTime(1000);
    first.clock.advanceBy(48 * HOUR_MS);
    await first.save([setPackPrice('milk', '3')]);

    await first.sync.syncNow();

    expect(server.getRecords(TEST_EMAIL).at(-1)).toMatchObject({
      updatedAt: '2027-01-10T09:00:01.000Z',
      payload: { packPrice: '3' },
    });
  });

  it("reports an edit instead of resending it for ever after the server's clock was set back", async () => {
    const { server, first } = await createSyncedPair();
    server.serverClock.advanceBy(-HOUR_MS);
    await first.save([setPackPrice('milk', '3')]);

    await first.sync.syncNow();

    expect((await first.sync.readIssues()).rejectedRecords).toMatchObject([{ rejectionCode: 'clock_skew' }]);
  });

  it('does not lose the edit of a clock that was set back', async () => {
    const { first, second } = await createSyncedPair();
    second.clock.advanceBy(-48 * HOUR_MS);

    await second.save([setPackPrice('milk', '3')]);
    await syncInOrder(second, first);

    expect(first.getPackPrice('milk')).toBe('3');
  });

  it('lets the later of two edits win although its clock is slow', async () => {
    const { first, second, advanceTime } = await createSyncedPair();
    second.clock.advanceBy(-5 * HOUR_MS);
    await second.sync.syncNow();
    await second.restart();
    advanceTime(1000);
    await first.save([setPackPrice('milk', '3')]);
    advanceTime(1000);
    await second.save([setPackPrice('milk', '4')]);

    await syncInOrder(first, second, first);

    expect(first.getPackPrice('milk')).toBe('4');
  });
});

describe('conflicts', () => {
  async function createConflict() {
    const pair = await createSyncedPair();
    pair.advanceTime(1000);
    await pair.first.save([setPackPrice('milk', '3')]);
    pair.advanceTime(1000);
    await pair.second.save([setPackPrice('milk', '4')]);
    return pair;
  }

  async function listLostPrices(device: TestDevice) {
    const { conflictedRecords } = await device.sync.readIssues();
    return conflictedRecords.map(({ lostVersion }) => lostVersion.payload.packPrice);
  }

  it('keeps the local edit that lost, also after a restart', async () => {
    const { first, second } = await createConflict();

    await syncInOrder(second, first);
    await first.restart();

    expect([first.getPackPrice('milk'), await listLostPrices(first)]).toEqual(['4', ['3']]);
  });

  it("keeps the other device's edit that a local edit beat", async () => {
    const { first, second } = await createConflict();

    await syncInOrder(first, second);

    expect([second.getPackPrice('milk'), await listLostPrices(second)]).toEqual(['4', ['3']]);
  });

  it('keeps an edit that the server answers with superseded', async () => {
    const { server, first, second } = await createConflict();
    server.interceptOnce('PUT /sync', async (_request, respond) => {
      await second.sync.syncNow();
      return respond();
    });

    await first.sync.syncNow();

    expect([first.getPackPrice('milk'), await listLostPrices(first)]).toEqual(['4', ['3']]);
  });

  it('restores a lost edit on every device', async () => {
    const { first, second } = await createConflict();
    await syncInOrder(second, first);
    const { conflictedRecords } = await first.sync.readIssues();

    await first.sync.restoreLostVersion(conflictedRecords[0]);
    await syncInOrder(first, second);

    expect([second.getPackPrice('milk'), first.sync.conflictCount]).toEqual(['3', 0]);
  });

  it('reports no conflict when both devices made the same edit', async () => {
    const { first, second } = await createSyncedPair();
    await first.save([setPackPrice('milk', '3')]);
    await second.save([setPackPrice('milk', '3')]);

    await syncInOrder(first, second, first);

    expect([first.sync.conflictCount, second.sync.conflictCount]).toEqual([0, 0]);
  });

  it('breaks a tie of timestamps the same way on both devices', async () => {
    const { first, second } = await createSyncedPair();
    await first.save([setPackPrice('milk', '3')]);
    await second.save([setPackPrice('milk', '4')]);

    await syncInOrder(first, second, first);

    expect(first.records).toEqual(second.records);
  });
});
