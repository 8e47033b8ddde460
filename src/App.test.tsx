import { act, screen } from '@testing-library/react-native';

import { createTestServices, renderApp } from '@testing/renderApp';
import { fill, press } from '@testing/screenActions';

async function answerBusinessStep(typeName = 'Restaurant or café') {
  await press('Get started');
  await fill('Business name', '  Dallah   Café ');
  await press(new RegExp(typeName));
  await press('Continue');
}

async function completeOnboarding() {
  await answerBusinessStep();
  await press(/Yes, we charge VAT/);
  await press('Start costing');
  await screen.findByText('0 of 4 steps done');
}

describe('onboarding', () => {
  it("opens in the device's language", async () => {
    await renderApp({
      services: { ...createTestServices(), deviceLocale: { languageCode: 'ar', regionCode: 'SA' } },
    });

    expect(screen.getByText('ابدأ الآن')).toBeOnTheScreen();
  });

  it("stores the country's currency and VAT rate", async () => {
    await renderApp();
    await completeOnboarding();

    await press('Settings');

    expect(await screen.findByText('Bahrain · BHD · VAT 10%')).toBeOnTheScreen();
  });

  it('does not guess whether the business is registered for VAT', async () => {
    await renderApp();
    await answerBusinessStep();

    await press('Start costing');

    expect(screen.getByText('Choose one, so that your profit is right.')).toBeOnTheScreen();
  });

  it('does not ask about VAT in a country without it', async () => {
    await renderApp();
    await answerBusinessStep();

    await press('Kuwait');

    expect(screen.queryByText('Is the business registered for VAT?')).toBeNull();
  });

  it('keeps the form when the disk is full', async () => {
    const services = await renderApp();
    await answerBusinessStep();
    await press(/Yes, we charge VAT/);
    services.keyValueStorage.faults.isDiskFull = true;

    await press('Start costing');
    await screen.findByText('Could not save');
    await press('OK');

    expect(screen.getByRole('radio', { name: /Yes, we charge VAT/ })).toBeChecked();
  });
});

describe('startup', () => {
  it('opens the stored business after a restart', async () => {
    const services = await renderApp();
    await completeOnboarding();
    screen.unmount();

    await renderApp({ services });

    expect(screen.getByRole('heading', { name: 'Dallah Café' })).toBeOnTheScreen();
  });

  it('opens the business on retry after a failed read', async () => {
    const services = await renderApp();
    await completeOnboarding();
    screen.unmount();
    services.keyValueStorage.faults.isReadFailing = true;
    await renderApp({ services });
    await screen.findByText('Your data could not be opened');
    services.keyValueStorage.faults.isReadFailing = false;

    await press('Try again');

    expect(await screen.findByRole('heading', { name: 'Dallah Café' })).toBeOnTheScreen();
  });
});

describe('error boundary', () => {
  it('restarts on the same data after a screen throws', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const services = await renderApp({ caseName: 'cafe' });
    const clockNow = jest.spyOn(services.clock, 'now').mockReturnValue(NaN);
    act(() => services.connectivity.enterForeground());
    await screen.findByText('Something went wrong');
    clockNow.mockRestore();
    consoleError.mockRestore();

    await press('Restart Maksab');

    expect(await screen.findByTestId('projected-net')).toHaveTextContent('476.864');
  });
});

describe('Home', () => {
  it('shows the projected net of the café', async () => {
    await renderApp({ caseName: 'cafe' });

    expect(screen.getByTestId('projected-net')).toHaveTextContent('476.864');
  });

  it('says that an incomplete cost can lower the net', async () => {
    await renderApp({ caseName: 'cafe' });

    expect(screen.getByText('May be lower: 1 item has an incomplete cost')).toBeOnTheScreen();
  });

  it('reads a negative net as an amount', async () => {
    await renderApp({ caseName: 'edge-cases' });

    expect(screen.getByLabelText('minus 96.54 UAE dirham')).toBeOnTheScreen();
  });

  it('shows Arabic-Indic digits when they are chosen', async () => {
    await renderApp({ caseName: 'cafe' });
    await press('Settings');
    await press('١٢٣');

    await press('Back');

    expect(await screen.findByTestId('projected-net')).toHaveTextContent('٤٧٦٫٨٦٤');
  });
});

describe('business editor', () => {
  async function openEditor() {
    await renderApp();
    await completeOnboarding();
    await press('Settings');
    await press(/Dallah Café/);
  }

  it('asks before leaving with unsaved changes', async () => {
    await openEditor();
    await fill('Business name', 'Finjan');

    await press('Back');

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });

  it('says that changing the currency converts no amount', async () => {
    await openEditor();
    await press('SAR');

    await press('Save');

    expect(await screen.findByText(/No amount is converted. 10 BHD will read 10 SAR/)).toBeOnTheScreen();
  });

  it('words an error again when the language changes', async () => {
    await openEditor();
    await fill('VAT rate', '101');
    await press('Save');
    await screen.findByText('Enter 100 or less.');

    await press('التبديل إلى العربية');

    expect(await screen.findByText('أدخل \u2068100\u2069 أو أقل.')).toBeOnTheScreen();
  });
});
