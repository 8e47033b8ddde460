import { act, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, createTransportFailure } from '@testing/fakeSyncServer';
import { createTestServices, renderApp } from '@testing/renderApp';
import { fill, press } from '@testing/screenActions';
import { createDeviceWith, putBusiness, putMaterial, TEST_EMAIL } from '@testing/testDevice';

const PHONE_DATA = [putBusiness({ name: 'Tea Stall' }), putMaterial('tea', { name: 'Black tea' })];

async function openCodeStep(email = TEST_EMAIL) {
  await fill('Email', email);
  await press('Send the code');
}

async function openSignIn(services = createTestServices()) {
  await renderApp({ services, changes: PHONE_DATA });
  await press('Settings');
  await press(/Sign in/);
  return services;
}

/** Leaves the app on Settings, signed in and synced. */
async function renderSignedIn(services = createTestServices()) {
  await openSignIn(services);
  await openCodeStep();
  await fill('Code', '000000');
  await screen.findByText(/Up to date|Partly synced/);
  return services;
}

async function createAccountWithData(server, businessFields = {}) {
  const device = await createDeviceWith([putBusiness(businessFields), putMaterial('milk')], server);
  await device.signIn();
  await device.sync.syncNow();
  return device;
}

describe('sign-in', () => {
  it('accepts an untidy address and Arabic digits, and returns to Settings', async () => {
    await openSignIn();

    await openCodeStep(' Owner@Example.test ');
    await fill('Code', '٠٠٠ ٠٠٠');

    expect(await screen.findByText('owner@example.test')).toBeOnTheScreen();
  });

  it('sends nothing for an incomplete address', async () => {
    const { server } = await openSignIn();

    await openCodeStep('owner@example');

    expect(screen.getByText(/Enter a full email address/)).toBeOnTheScreen();
    expect(server.requests).toEqual([]);
  });

  it('says how long to wait after too many codes', async () => {
    const { server } = await openSignIn();
    server.routes['POST /auth/request-code'] = () => createErrorResponse(429, 'too_many_codes', 1790);

    await openCodeStep();

    expect(await screen.findByText(/Wait 30 minutes/)).toBeOnTheScreen();
  });

  it('asks for the code that was just sent when a new one is too soon', async () => {
    const { server } = await openSignIn();
    server.routes['POST /auth/request-code'] = () => createErrorResponse(429, 'resend_too_soon', 25);

    await openCodeStep();

    expect(await screen.findByText('New code in 25 seconds')).toBeOnTheScreen();
  });

  it('clears a wrong code and says so', async () => {
    await openSignIn();
    await openCodeStep();

    await fill('Code', '123456');

    expect(await screen.findByText(/That code is not right/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Code')).toHaveDisplayValue('');
  });

  it('keeps the code when the connection fails', async () => {
    const { server } = await openSignIn();
    await openCodeStep();
    server.interceptOnce('POST /auth/verify', () => Promise.reject(createTransportFailure('network')));

    await fill('Code', '000000');

    expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Code')).toHaveDisplayValue('000000');
  });

  it('offers a new code after a minute', async () => {
    const { clock } = await openSignIn();
    await openCodeStep();

    clock.advanceBy(60_000);

    expect(await screen.findByText('Send a new code', {}, { timeout: 5000 })).toBeOnTheScreen();
  });

  it("opens the account's business from onboarding", async () => {
    const services = createTestServices();
    await createAccountWithData(services.server);
    await renderApp({ services });

    await press('I already have an account');
    await openCodeStep();
    await fill('Code', '000000');

    expect(await screen.findByText('Corner Café')).toBeOnTheScreen();
  });
});

describe('when both the phone and the account hold data', () => {
  async function openChoice(businessFields = {}) {
    const services = createTestServices();
    await createAccountWithData(services.server, businessFields);
    await openSignIn(services);
    await openCodeStep();
    await fill('Code', '000000');
    await screen.findByText('You have data in both places');
    return services;
  }

  it('combines them', async () => {
    const { server } = await openChoice();

    await press('Combine both');
    await screen.findByText('Up to date');

    expect(server.getRecords(TEST_EMAIL).map(({ id }) => id)).toEqual(['business', 'milk', 'tea']);
  });

  it('explains why different currencies cannot be combined', async () => {
    await openChoice({ currency: 'SAR' });

    expect(
      screen.getByText(/uses the Bahraini dinar and the account uses the Saudi riyal/),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Combine both')).toBeNull();
  });
});

describe('sync status', () => {
  it('names a rejected record and the reason', async () => {
    const services = createTestServices();
    services.server.getRejectionCode = ({ id }) => (id === 'tea' ? 'record_limit' : undefined);
    await renderSignedIn(services);

    await press(/Partly synced/);

    expect(await screen.findByText('Black tea')).toBeOnTheScreen();
    expect(screen.getByText('The account has reached its limit of entries.')).toBeOnTheScreen();
  });

  it('restores an edit that lost a conflict', async () => {
    const services = createTestServices();
    const { server } = services;
    server.interceptOnce('PUT /sync', (request, respond) => {
      const tea = request.body.records.find(({ id }) => id === 'tea');
      const payload = { ...tea.payload, packPrice: '3' };
      server.putRecords(TEST_EMAIL, [{ ...tea, deviceId: 'z-later-device', payload }]);
      return respond();
    });
    await renderSignedIn(services);
    await press(/1 change to review/);
    expect(await screen.findByText('3.000')).toBeOnTheScreen();

    await press('Restore');

    await waitFor(() =>
      expect(server.getRecords(TEST_EMAIL).at(-1).payload).toMatchObject({
        name: 'Black tea',
        packPrice: '2',
      }),
    );
  });

  it('asks for a sign-in when the session has ended', async () => {
    const { server, connectivity } = await renderSignedIn();
    server.revokeSessions();

    await act(async () => connectivity.enterForeground());

    expect(await screen.findByText(/All your data is still here/)).toBeOnTheScreen();
  });
});

describe('leaving the account', () => {
  it('warns of unsent changes before a sign-out', async () => {
    const services = createTestServices();
    services.server.getRejectionCode = () => 'record_limit';
    await renderSignedIn(services);

    await press(/Sign out/);

    expect(screen.getByText('2 changes have not been sent')).toBeOnTheScreen();
  });

  it('returns to onboarding after a sign-out that erases', async () => {
    await renderSignedIn();

    await press(/Sign out/);
    await press('Sign out and erase it');

    expect(await screen.findByText('Get started')).toBeOnTheScreen();
  });

  it('does not start a deletion while offline', async () => {
    const { connectivity } = await renderSignedIn();
    await press('Delete account');

    await act(async () => connectivity.setOnline(false));

    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  it('finishes an interrupted deletion on retry', async () => {
    const { server } = await renderSignedIn();
    server.interceptOnce('DELETE /account', () => Promise.reject(createTransportFailure('timeout')));
    await press('Delete account');
    await press('Delete my account');
    await press('Delete for good');

    await press('Try again');

    expect(await screen.findByText('Get started')).toBeOnTheScreen();
  });

  it("keeps this phone's copy of an account that another device deleted", async () => {
    const { server } = await renderSignedIn();
    const otherDevice = await createDeviceWith([], server);
    await otherDevice.signIn();
    await otherDevice.session.requestDeletion();
    await act(() => otherDevice.session.resume());

    await press('Keep it, with no account');

    expect(await screen.findByText('Keep a cloud copy and use other devices')).toBeOnTheScreen();
    expect(screen.getByText('Tea Stall')).toBeOnTheScreen();
  });
});
