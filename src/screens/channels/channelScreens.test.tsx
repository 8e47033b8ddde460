import { screen } from '@testing-library/react-native';

import {
  buildBakeryLists,
  buildBusiness,
  buildChanges,
  buildChannel,
  buildComponent,
  buildFixedCost,
  buildItem,
  buildMaterial,
  buildSalesEstimate,
} from '@testing/builders';
import { renderApp } from '@testing/renderApp';
import { fill, press, toggle } from '@testing/screenActions';

const TWO_CHANNELS = [buildChannel(), buildChannel({ id: 'app', kind: 'deliveryApp' })];

/** Opens a link of Home in a bakery whose bread costs 0.500 and sells at 10.000. */
async function openBakery(linkName, lists = {}, options = {}) {
  const services = await renderApp({ changes: buildChanges(buildBakeryLists(lists)), ...options });
  await press(linkName);
  return services;
}

function findCell(name) {
  return screen.findByRole('button', { name: new RegExp(`^${name},`) });
}

async function addDeliveryApp(fillForm) {
  await press('Add a channel');
  await press('Delivery app');
  await fillForm();
  await press('Save');
  await press(/^Prices and profit/);
}

describe('channels', () => {
  it('shows a profit of 4.80 for a 12% channel, a price of 10, a cost of 4 and no VAT', async () => {
    await openBakery('Channels', {
      business: buildBusiness({ country: 'QA', currency: 'QAR' }),
      materials: [buildMaterial({ packPrice: '16' })],
    });

    await addDeliveryApp(() => fill('Commission', '12'));

    expect(await findCell('bread, Delivery app')).toHaveTextContent('+4.80at 10.00');
  });

  it('divides a fee per order by the usual items per order', async () => {
    await openBakery('Channels');

    await addDeliveryApp(async () => {
      await fill('Fixed fee', '0.900');
      await press('Per order');
      await fill('Items in a usual order', '3');
    });

    expect(await findCell('bread, Delivery app')).toHaveTextContent('+9.200at 10.000');
  });

  it('copies prices plus a percentage to the chosen items only', async () => {
    await openBakery('Channels', {
      items: [buildItem(), buildItem({ id: 'bun' })],
      components: [buildComponent(), buildComponent({ itemId: 'bun' })],
    });

    await addDeliveryApp(async () => {
      await press(/^Items sold here/);
      await press('bun');
      await press('Done');
      await fill('Add on top', '15');
    });

    expect(await findCell('bread, Delivery app')).toHaveTextContent('+11.000at 11.500');
    expect(await findCell('bun, Delivery app')).toHaveTextContent('—Not sold');
  });

  it('does not read a saved fee per item as a fee per order', async () => {
    await openBakery('Channels', { channels: [buildChannel({ fixedFee: '0.1' })] });
    await press(/^store/);

    await press('Per order');

    expect(screen.getByLabelText('Fixed fee')).toHaveDisplayValue('');
  });

  it('rejects a commission of 100% under its field', async () => {
    await openBakery('Channels');
    await press(/^store/);

    await fill('Commission', '100');
    await press('Save');

    expect(screen.getByText('Enter a number below 100.')).toBeOnTheScreen();
  });

  it('keeps the last channel', async () => {
    await openBakery('Channels');
    await press(/^store/);

    await press('Delete channel');

    expect(screen.getByText('This is your only channel')).toBeOnTheScreen();
  });

  it('opens the paywall in place of the form for a third free channel', async () => {
    await openBakery('Channels', { channels: TWO_CHANNELS });

    await press('Add a channel');

    expect(await screen.findByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
    expect(screen.queryByText('New channel')).toBeNull();
  });

  it("applies a category's usage factor to the supplies", async () => {
    await openBakery('Categories', { business: buildBusiness({ type: 'service' }) });

    await press('Add a category');
    await press('Large');
    await fill('Usage factor', '2');
    await press('Save');
    await press(/^Prices and profit/);

    expect(await findCell('bread, Large')).toHaveTextContent('+9.000at 10.000');
  });
});

describe('price matrix', () => {
  it('sets a price in one channel and leaves the other', async () => {
    await openBakery('Prices and profit', { channels: TWO_CHANNELS });

    await press(/^bread, app/);
    await fill('Price here', '0.400');
    await press('Save');

    expect(await findCell('bread, app')).toHaveTextContent('−0.100at 0.400');
    expect(await findCell('bread, store')).toHaveTextContent('+9.500at 10.000');
  });

  it('changes the base price when there is one channel', async () => {
    await openBakery('Prices and profit');
    await press(/^bread, store/);

    await fill('Price here', '12');
    await press('Save');
    await press(/^bread, store/);

    expect(screen.getByText('Leave it empty to follow the base price, 12.000.')).toBeOnTheScreen();
  });

  it('marks an item as not sold in a channel', async () => {
    await openBakery('Prices and profit');

    await press(/^bread, store/);
    await toggle('Not sold here');
    await press('Save');

    expect(await findCell('bread, store')).toHaveTextContent('—Not sold');
  });

  it('shows the profit after fixed costs', async () => {
    await openBakery('Prices and profit', {
      salesEstimates: [buildSalesEstimate()],
      fixedCosts: [buildFixedCost()],
    });

    await press('After fixed');

    expect(await findCell('bread, store')).toHaveTextContent('+8.500at 10.000');
  });

  it('shows no profit for an incomplete cost', async () => {
    await openBakery('Prices and profit', { materials: [buildMaterial({ packPrice: null })] });

    expect(
      await screen.findByRole('button', { name: 'bread, store, Incomplete cost, at 10.000' }),
    ).toBeOnTheScreen();
  });

  it('pages to the channels that do not fit', async () => {
    const channels = Array.from({ length: 9 }, (_, index) => buildChannel({ id: `branch${index + 1}` }));
    await openBakery('Prices and profit', { channels });
    expect(screen.queryByText('branch9')).toBeNull();

    await press('Next columns');

    expect(await findCell('bread, branch9')).toBeOnTheScreen();
  });
});

describe('expected sales', () => {
  it('keeps a typed estimate after a restart, with no save button', async () => {
    const services = await openBakery('Expected sales');
    await fill('bread', '٤٠');

    screen.unmount();
    await renderApp({ services });

    expect(screen.getByTestId('projected-net')).toHaveTextContent('380.000');
  });

  it("splits a day's total by the channel shares and open days", async () => {
    await openBakery('Expected sales', { channels: TWO_CHANNELS });
    await press('A day');
    await press(/^Split between channels/);
    await fill('store', '75');
    await fill('app', '25');
    await fill('Days open a month', '20');
    await press('Apply');

    await fill('bread', '10');
    await press('By channel');

    expect(screen.getByLabelText('bread, store')).toHaveDisplayValue('150');
    expect(screen.getByLabelText('bread, app')).toHaveDisplayValue('50');
  });

  it("keeps an item's own split when its total changes", async () => {
    await openBakery('Expected sales', { channels: TWO_CHANNELS });
    await fill('bread, store', '90');
    await fill('bread, app', '10');

    await press('A month');
    await fill('bread', '110');
    await press('By channel');

    expect(screen.getByLabelText('bread, store')).toHaveDisplayValue('99');
  });

  it('remembers the open days', async () => {
    await openBakery('Expected sales');
    await press('A day');
    await press(/^Days open a month/);
    await fill('Days open a month', '26');
    await press('Apply');
    await fill('bread', '10');

    await press('Back');
    await press('Expected sales');
    await press('A day');

    expect(screen.getByLabelText('bread')).toHaveDisplayValue('10');
  });

  it('rejects shares that do not add up to 100%', async () => {
    await openBakery('Expected sales', { channels: TWO_CHANNELS });
    await press('A month');
    await press(/^Split between channels/);

    await fill('store', '40');
    await press('Apply');

    expect(screen.getByText('The shares add up to 90%. Make them 100%.')).toBeOnTheScreen();
  });

  it("shows where a closed month's units take precedence", async () => {
    await renderApp({ caseName: 'cafe' });

    await press('Expected sales');

    expect(await screen.findByText('Real sales from December come first')).toBeOnTheScreen();
    expect(screen.getAllByText(/^Dec: \d/)).toHaveLength(17);
  });

  it('labels a total as the estimate when a closed month takes precedence', async () => {
    await renderApp({ caseName: 'cafe' });
    await press('Expected sales');
    await press('A month');

    await fill('Karak tea', '1234');
    await press('By channel');

    expect(screen.getByText('Estimate: 1,234 a month')).toBeOnTheScreen();
  });
});

describe('fixed costs', () => {
  const getMonthlyTotal = () => screen.getByTestId('monthly-fixed-cost');

  it('raises the monthly total by 100 for a yearly cost of 1,200', async () => {
    await openBakery('Fixed costs', { fixedCosts: [buildFixedCost({ amount: '650' })] });

    await press('Add a fixed cost');
    await fill('Name', 'Insurance');
    await fill('Amount', '1200');
    await press('Yearly');
    await press('Save');

    expect(getMonthlyTotal()).toHaveTextContent('750.000');
  });

  it('takes reclaimable VAT off an amount that includes it', async () => {
    await openBakery('Fixed costs', {
      business: buildBusiness({ vatRate: '10' }),
      fixedCosts: [buildFixedCost({ amount: '550' })],
    });

    await press(/^rent/);
    await toggle('Includes VAT');
    await press('Save');

    expect(getMonthlyTotal()).toHaveTextContent('500.000');
  });

  it('calculates depreciation from the guide', async () => {
    await openBakery('Fixed costs');

    await press(/^Costs that owners often forget/);
    await press(/^Equipment depreciation/);
    await fill('What the equipment cost', '4000');
    await fill('Years it will last', '5');
    await fill('What it will sell for then', '400');
    await press('Save');

    expect(getMonthlyTotal()).toHaveTextContent('60.000');
  });

  it("calculates end-of-service pay at the country's rate", async () => {
    await openBakery('Fixed costs');

    await press(/^Costs that owners often forget/);
    await press(/^End-of-service pay/);
    await fill('Monthly pay of all staff who earn it', '900');
    await press('Save');

    expect(getMonthlyTotal()).toHaveTextContent('37.800');
  });

  it('offers a home business no end-of-service calculator', async () => {
    await openBakery('Fixed costs', { business: buildBusiness({ type: 'home' }) });

    await press('Add a fixed cost');

    expect(await screen.findByText('Depreciation')).toBeOnTheScreen();
    expect(screen.queryByText('End of service')).toBeNull();
  });

  it('restores a deleted cost on undo', async () => {
    await openBakery('Fixed costs', { fixedCosts: [buildFixedCost()] });
    await press(/^rent/);
    await press('Delete fixed cost');
    await screen.findByText('No fixed costs yet');

    await press('Undo');

    expect(getMonthlyTotal()).toHaveTextContent('100.000');
  });
});
