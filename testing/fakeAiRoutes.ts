import type { RecordChange } from '@/domain/records';

import { createErrorResponse, type FakeSyncServer } from './fakeSyncServer';

export const GRANT_CONSENT: RecordChange = {
  action: 'put',
  type: 'aiConsent',
  id: 'consent',
  payload: { granted: true, grantedAt: '2027-01-01T09:00:00.000Z', providerName: 'Sample AI' },
};

const FLOUR_INVOICE = {
  rows: [{ name: 'FLOUR', quantity: '4', price: '2.200', packSize: '1', packUnit: 'kg', lineTotal: '8.800' }],
  invoice: { supplierName: 'Mill', number: '7', date: null, total: '8.800' },
};

/** Reads every photo as an invoice for the builders' flour, and charges each id once. */
export function addAiRoutes(server: FakeSyncServer): void {
  const chargedIds = new Set<unknown>();

  function chargeOnce(id: unknown, kind: 'questions' | 'scans') {
    if (!chargedIds.has(id)) server.usage = { ...server.usage, [kind]: server.usage[kind] + 1 };
    chargedIds.add(id);
    return server.usage;
  }

  server.routes['GET /ai/provider'] = () => ({ status: 200, body: { name: 'Sample AI' } });
  server.routes['POST /ai/ask'] = ({ body }) => ({
    status: 200,
    body: { answer: 'You will make 950.000 BHD.', usage: chargeOnce(body.id, 'questions') },
  });
  server.routes['POST /ai/scan'] = ({ body }) =>
    body.image || chargedIds.has(body.id)
      ? { status: 200, body: { ...FLOUR_INVOICE, usage: chargeOnce(body.id, 'scans') } }
      : createErrorResponse(404, 'job_not_found');
}

/** The bodies of the calls that the server would pass on to the provider. */
export function listAiRequests(server: FakeSyncServer) {
  return server.requests.filter(({ route }) => route.startsWith('POST /ai/')).map(({ body }) => body);
}
