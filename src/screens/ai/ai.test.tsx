import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildBakeryLists, buildChanges, buildSalesEstimate } from '@testing/builders';
import { addAiRoutes, GRANT_CONSENT, listAiRequests } from '@testing/fakeAiRoutes';
import { createTestServices, renderApp } from '@testing/renderApp';
import { fill, press } from '@testing/screenActions';

const BAKERY = buildChanges(buildBakeryLists({ salesEstimates: [buildSalesEstimate()] }));

let services;

beforeEach(() => {
  services = createTestServices();
  addAiRoutes(services.server);
});

function renderSubscriber({ hasConsent = true } = {}) {
  return renderApp({ services, isPro: true, changes: hasConsent ? [...BAKERY, GRANT_CONSENT] : BAKERY });
}

async function scanInvoice() {
  await press('Scan');
  await press(/Supplier invoice/);
  await press('Take the photo');
  await press('Read this photo');
  await screen.findByText('2.000 → 2.200 for 1 kg');
}

function listPushedRecords() {
  return services.server.requests.flatMap(({ route, body }) => (route === 'PUT /sync' ? body.records : []));
}

it('shows the quota message and sends nothing on the 11th scan', async () => {
  services.server.usage = { date: '2027-01-10', questions: 0, scans: 10 };
  await renderSubscriber();

  await press('Scan');

  expect(await screen.findByText(/You have used today’s 10 photo readings/)).toBeOnTheScreen();
  expect(listAiRequests(services.server)).toEqual([]);
});

it('changes no record when a scanned invoice is cancelled', async () => {
  await renderSubscriber();
  const readRecords = () =>
    [...services.keyValueStorage.entries].filter(([, value]) => value.includes('"payload"'));
  const storedRecords = readRecords();
  await scanInvoice();

  await press('Cancel');
  await press('Discard scan');

  await screen.findByText('950.000');
  expect(storedRecords.length).toBeGreaterThan(0);
  expect(readRecords()).toEqual(storedRecords);
});

it('saves the price that the owner corrected in review', async () => {
  await renderSubscriber();
  await scanInvoice();
  await press(/^flour/);
  await fill('Pack price', '2.400');
  await fill('Row total', '9.600');
  await press('Confirm');
  await press('No extra VAT');

  await press('Save');
  await press('Save anyway');

  await waitFor(() =>
    expect(listPushedRecords().findLast((record) => record.type === 'material').payload.packPrice).toBe(
      '2.4',
    ),
  );
});

it('links to the system settings when the camera is denied', async () => {
  services.camera.requestPermission = async () => false;
  services.camera.openSettings = jest.fn();
  await renderSubscriber();
  await press('Scan');
  await press(/Supplier invoice/);

  await press('Open phone settings');

  expect(services.camera.openSettings).toHaveBeenCalledTimes(1);
});

it('offers no way to ask when consent is declined', async () => {
  await renderSubscriber({ hasConsent: false });
  await press('Assistant');
  await screen.findByText(/use Sample AI, an outside AI service/);

  await press('Not now');

  expect(screen.queryByLabelText('Your question')).toBeNull();
  expect(listAiRequests(services.server)).toEqual([]);
});

it('answers a typed question after consent and counts it', async () => {
  await renderSubscriber({ hasConsent: false });
  await press('Assistant');
  await press('Allow');

  await fill('Your question', 'Profit?');
  await press('Send');

  expect(await screen.findByText('You will make 950.000 BHD.')).toBeOnTheScreen();
  expect(screen.getByText('9 questions left today')).toBeOnTheScreen();
});

it('pushes a withdrawal of consent from Settings', async () => {
  await renderSubscriber();
  await press('Settings');

  await act(async () => fireEvent(screen.getByLabelText('Share with the AI service'), 'valueChange', false));

  await waitFor(() =>
    expect(listPushedRecords().at(-1)).toMatchObject({ type: 'aiConsent', payload: { granted: false } }),
  );
});
