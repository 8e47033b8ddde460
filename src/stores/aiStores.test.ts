import { createScanStandIns } from '@dev/standIns/scan';
import { buildBakeryLists, buildChanges } from '@testing/builders';
import { addAiRoutes, GRANT_CONSENT, listAiRequests } from '@testing/fakeAiRoutes';
import { createErrorResponse, createTransportFailure } from '@testing/fakeSyncServer';
import { createTestServer, TEST_EMAIL, TestDevice } from '@testing/testDevice';

import { createAiStores } from './aiStores';
import { createCostingCache } from './costingCache';

const PHOTO = { uri: 'file:///photo.jpg', width: 100, height: 100 };

let server;
let device;
let scanServices;
let ai;

/** Creates the stores anew on the same storage, as a restart does. */
async function startAiStores() {
  ai = createAiStores({
    ...device.stores,
    getCosting: createCostingCache(),
    services: { ...device.services, ...scanServices },
  });
  await Promise.all([ai.scan.documentStore.getState().load(), ai.assistant.historyStore.getState().load()]);
}

/** Runs `onRequest` in place of the next call to the provider's routes. */
function interceptNextCall(onRequest) {
  server.intercept = (request, respond) => {
    if (!request.route.startsWith('POST /ai/')) return respond();
    server.intercept = (_request, respondNormally) => respondNormally();
    return onRequest(respond);
  };
}

async function loseResponse(respond) {
  await respond();
  throw createTransportFailure('timeout');
}

/** Resolves to the progress once the scan has been read or has failed. */
async function runScan(begin = () => ai.scan.startScan('invoice', PHOTO)) {
  const ended = new Promise((resolve) =>
    ai.scan.progressStore.subscribe(
      (progress) => ['idle', 'failed'].includes(progress.phase) && resolve(progress),
    ),
  );
  await begin();
  return ended;
}

const getJob = () => ai.scan.documentStore.getState().value.job;
const getHistory = () => ai.assistant.historyStore.getState().value;
const askQuestion = (question = 'Profit?') => ai.assistant.sendQuestion(question, 'en');
const retryQuestion = () => ai.assistant.sendQuestion('Profit?', 'en', getHistory()[0]);

beforeEach(async () => {
  server = createTestServer();
  addAiRoutes(server);
  device = new TestDevice(server);
  scanServices = createScanStandIns();
  await device.signIn(TEST_EMAIL);
  await device.recordState.save(buildChanges(buildBakeryLists()));
  await startAiStores();
});

describe('without consent', () => {
  it('sends no photo', async () => {
    expect(await runScan()).toEqual({ phase: 'failed', failure: 'consent' });
    expect(listAiRequests(server)).toEqual([]);
  });

  it('sends no question', async () => {
    await askQuestion();

    expect([getHistory()[0].failure, listAiRequests(server)]).toEqual(['consent', []]);
  });
});

describe('after the operator changes the provider', () => {
  beforeEach(async () => {
    await device.recordState.save([GRANT_CONSENT]);
    server.routes['GET /ai/provider'] = () => ({ status: 200, body: { name: 'Another AI' } });
  });

  it('sends no question', async () => {
    await askQuestion();

    expect([getHistory()[0].failure, listAiRequests(server)]).toEqual(['consent', []]);
  });

  it('withdraws the consent, so that the owner is asked again', async () => {
    await askQuestion();

    expect(device.recordState.records.aiConsent.granted).toBe(false);
  });
});

describe('with consent', () => {
  beforeEach(() => device.recordState.save([GRANT_CONSENT]));

  it('pushes the consent before the first call', async () => {
    await askQuestion();

    const [push, call] = server.requests.filter(({ route }) => /^(PUT \/sync|POST \/ai)/.test(route));
    expect(push.body.records.map((record) => record.type)).toContain('aiConsent');
    expect(call.route).toBe('POST /ai/ask');
  });

  describe('a scan', () => {
    it('is not sent when another device has used the quota', async () => {
      server.usage = { ...server.usage, scans: 10 };

      expect(await runScan()).toEqual({ phase: 'failed', failure: 'quota' });
      expect(listAiRequests(server)).toEqual([]);
    });

    it('repeats its id without the image after a 202', async () => {
      interceptNextCall(async (respond) => (await respond()) && { status: 202, body: { status: 'pending' } });

      await runScan();

      expect(listAiRequests(server)[1]).toEqual({ id: getJob().id, docType: 'invoice' });
    });

    it('is charged once when its response is lost and the app restarts', async () => {
      interceptNextCall(loseResponse);
      await runScan();
      await startAiStores();

      await runScan(ai.scan.retryScan);

      expect([getJob().draft.rows.length, server.usage.scans]).toEqual([1, 1]);
    });

    it('is charged once when its session ends while it is being read', async () => {
      interceptNextCall(async (respond) => (await respond()) && createErrorResponse(401, 'unauthorized'));
      await runScan();
      await device.signIn(TEST_EMAIL);

      await runScan(ai.scan.retryScan);

      expect([getJob().draft.rows.length, server.usage.scans]).toEqual([1, 1]);
    });

    it('uploads again when the first upload never arrived', async () => {
      interceptNextCall(() => Promise.reject(createTransportFailure('network')));
      await runScan();

      await runScan(ai.scan.retryScan);

      expect(getJob().draft.rows).toHaveLength(1);
    });

    it('takes a new id after an unreadable photo', async () => {
      interceptNextCall(async () => createErrorResponse(422, 'unreadable_document'));
      await runScan();
      const firstId = getJob().id;

      await runScan(ai.scan.retryScan);

      expect(getJob().id).not.toBe(firstId);
    });

    it('fails clearly when its photo is gone', async () => {
      scanServices.photoEditor.encodePhoto = () => Promise.reject(new Error('No such file'));

      expect(await runScan()).toEqual({ phase: 'failed', failure: 'photo' });
    });

    it('leaves no job when it is cancelled mid-upload', async () => {
      interceptNextCall(async (respond) => {
        await ai.scan.endScan();
        return respond();
      });

      await runScan();

      expect(getJob()).toBeNull();
    });

    it('keeps the edits of its review across a restart', async () => {
      await runScan();
      await ai.scan.updateDraft((draft) => ({ ...draft, monthId: '2026-12' }));

      await startAiStores();

      expect(getJob().draft.monthId).toBe('2026-12');
    });
  });

  describe('a question', () => {
    it('is not sent once the quota is used', async () => {
      server.usage = { ...server.usage, questions: 10 };

      await askQuestion();

      expect([getHistory()[0].failure, listAiRequests(server)]).toEqual(['quota', []]);
    });

    it('recovers its lost answer even if it used the last of the quota', async () => {
      server.usage = { ...server.usage, questions: 9 };
      interceptNextCall(loseResponse);
      await askQuestion();

      await retryQuestion();

      expect(getHistory()).toMatchObject([{ answer: 'You will make 950.000 BHD.' }]);
      expect(server.usage.questions).toBe(10);
    });

    it('takes a new id after the provider failed', async () => {
      interceptNextCall(async () => createErrorResponse(502, 'provider_failed'));
      await askQuestion();

      await retryQuestion();

      expect(new Set(listAiRequests(server).map((body) => body.id)).size).toBe(2);
    });

    it('is sent with the three exchanges before it', async () => {
      for (const question of ['A', 'B', 'C', 'D', 'E']) await askQuestion(question);

      expect(listAiRequests(server)[4].history.map((exchange) => exchange.question)).toEqual(['B', 'C', 'D']);
    });

    it('stays in the history across a restart', async () => {
      await askQuestion();

      await startAiStores();

      expect(getHistory()).toMatchObject([{ question: 'Profit?', answer: 'You will make 950.000 BHD.' }]);
    });
  });
});
