import { screen } from '@testing-library/react-native';

import { createCloseMonthChanges } from '@/domain/months';
import {
  buildBakeryCosting,
  buildBakeryLists,
  buildBusiness,
  buildChanges,
  buildChannelIncome,
  buildFixedCost,
  buildPurchaseLine,
  buildSaleLine,
} from '@testing/builders';
import { renderApp } from '@testing/renderApp';
import { fill, press, toggle } from '@testing/screenActions';

// 100 breads at 10.000, 60.000 of flour and 100.000 of rent leave a net of 840.000.
const DECEMBER = {
  fixedCosts: [buildFixedCost()],
  saleLines: [buildSaleLine({ units: '100' })],
  channelIncomes: [buildChannelIncome()],
  purchaseLines: [buildPurchaseLine({ amount: '60' })],
};

const RAISE_RENT = {
  action: 'put',
  type: 'fixedCost',
  id: 'rent',
  payload: { name: 'rent', amount: '300', period: 'monthly' },
};

async function startJanuary(lists = {}) {
  await renderApp({ changes: buildChanges(buildBakeryLists(lists)) });
  await press('Months');
  await press('Enter January’s figures');
}

async function openClosedDecember({ laterChanges = [], isPro = true } = {}) {
  const closing = createCloseMonthChanges(buildBakeryCosting(DECEMBER), '2026-12', {
    now: '2027-01-01T09:00:00Z',
  });
  await renderApp({
    changes: [...buildChanges(buildBakeryLists(DECEMBER)), ...closing, ...laterChanges],
    isPro,
  });
  await press('Months');
}

describe('entering a month', () => {
  it('closes with the income prefilled from units × price', async () => {
    await startJanuary();

    await fill('bread', '100');
    await press('Purchases');
    await fill('Spent this month', '60');
    await press('Review the month');
    await press('Close January');

    expect(await screen.findByTestId('actual-net')).toHaveTextContent('940.000');
  });

  it('prefills the income again after the units are corrected', async () => {
    await startJanuary();
    await fill('bread', '100');
    await press('Review');

    await press('Sold');
    await fill('bread', '120');
    await press('Income');

    expect(screen.getByLabelText('store')).toHaveDisplayValue('1200.000');
  });

  it('keeps a typed income when the units are corrected', async () => {
    await startJanuary();
    await fill('bread', '100');
    await press('Income');
    await fill('store', '980');

    await press('Sold');
    await fill('bread', '101');
    await press('Income');

    expect(screen.getByLabelText('store')).toHaveDisplayValue('980.000');
  });

  it('takes VAT off a total that was typed before the switch was turned on', async () => {
    await startJanuary({ business: buildBusiness({ vatRate: '10' }) });
    await press('Purchases');
    await fill('Spent this month', '110');

    await toggle('Includes VAT');
    await press('Yes, take it off');

    expect(screen.getByLabelText('Spent this month')).toHaveDisplayValue('110.000');
    expect(screen.getByText('100.000')).toBeOnTheScreen();
  });

  it("updates a material's price from a purchase at a new price", async () => {
    await startJanuary();
    await press('Purchases');
    await press('By ingredient');
    await fill('flour, packs', '10');
    await fill('flour, paid', '24');

    await press('Update the price to 2.400');

    expect(screen.getByText(/^2\.400 for 1\skg$/)).toBeOnTheScreen();
  });

  it('asks before closing a month without purchases', async () => {
    await startJanuary();
    await fill('bread', '100');
    await press('Review');

    await press('Close January');

    expect(screen.getByText('Close January as it is?')).toBeOnTheScreen();
  });

  it('keeps the exclusion choice across steps', async () => {
    await startJanuary();
    await press('Review');
    await toggle('Partial or unusual month');

    await press('Income');
    await press('Review');

    expect(screen.getByText('Turn on to leave its sales out of your expected net.')).toBeOnTheScreen();
  });

  it('leaves a month that is not over out of the projection by default', async () => {
    await startJanuary();

    await press('Review');

    expect(screen.getByText('Its sales are left out of your expected net.')).toBeOnTheScreen();
  });
});

describe('a closed month', () => {
  it('shows the gap per material', async () => {
    await openClosedDecember();

    expect(await screen.findByTestId('material-gap')).toHaveTextContent('10.000');
    expect(screen.getByText(/^Bought 30\skg · needed 25\skg$/)).toBeOnTheScreen();
  });

  it('flags a line that arrived after closing, and does not count it', async () => {
    const { id, ...payload } = buildPurchaseLine({ id: 'late', materialId: null, amount: '25' });

    await openClosedDecember({ laterChanges: [{ action: 'put', type: 'purchaseLine', id, payload }] });

    expect(await screen.findByText(/Other purchases: from 0.000 to 25.000/)).toBeOnTheScreen();
    expect(screen.getByTestId('actual-net')).toHaveTextContent('840.000');
  });

  it.each([
    ['Keep its terms', '840.000'],
    ['Use today’s terms', '640.000'],
  ])('reopens with "%s" at a net of %s', async (choice, expectedNet) => {
    await openClosedDecember({ laterChanges: [RAISE_RENT] });

    await press(/^Reopen to correct/);
    await press(choice);
    await press('Review');

    expect(screen.getByTestId('reviewed-net')).toHaveTextContent(expectedNet);
  });

  it('can be left out of the projection on the free tier', async () => {
    await openClosedDecember({ isPro: false });
    await press(/^Jan(uary)? 2027/);
    await press('Previous year');
    await press(/^December/);

    await toggle('Partial or unusual month');

    expect(screen.getByText('Its sales are left out of your expected net.')).toBeOnTheScreen();
  });

  it('is locked on the free tier', async () => {
    await openClosedDecember({ isPro: false });

    await press(/^Jan(uary)? 2027/);
    await press('Previous year');
    await press(/^December/);

    expect(screen.getByRole('button', { name: 'See plans' })).toBeOnTheScreen();
    expect(screen.queryByTestId('actual-net')).toBeNull();
  });
});

describe('the trend', () => {
  it('opens the month of a pressed bar, with its change from the month before', async () => {
    await renderApp({ caseName: 'cafe', isPro: true });
    await press('Months');

    await press('October 2026: 51.928 Bahraini dinar');

    expect(screen.getByText('220.134 up on September')).toBeOnTheScreen();
  });
});
