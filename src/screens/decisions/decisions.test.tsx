import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import {
  buildBakeryLists,
  buildChanges,
  buildChannel,
  buildComponent,
  buildFixedCost,
  buildItem,
  buildMaterial,
  buildPriceHistory,
  buildSalesEstimate,
} from '@testing/builders';
import { createTestServices, renderApp } from '@testing/renderApp';
import { press } from '@testing/screenActions';

/** 100 loaves a month at 10.000, each of 0.500 of flour, with 100.000 of rent. */
function buildBakery(lists = {}) {
  return buildChanges(
    buildBakeryLists({
      channels: [buildChannel()],
      salesEstimates: [buildSalesEstimate()],
      fixedCosts: [buildFixedCost()],
      ...lists,
    }),
  );
}

async function openDecisions(options, controlName?: string) {
  const services = await renderApp({ isPro: true, ...options });
  // Everything here works offline.
  await act(async () => services.connectivity.setOnline(false));
  await press('Decisions');
  if (controlName) await press(controlName);
  return services;
}

async function slideTo(risePct: number) {
  const slider = await screen.findByLabelText('Rise in supplier prices');
  await act(async () => fireEvent(slider, 'valueChange', risePct));
}

/** A recycled list positions its rows by style, in any order of elements. */
function getRowTop(element): number {
  return StyleSheet.flatten(element.props.style)?.top ?? getRowTop(element.parent);
}

describe('suggestions', () => {
  const LOSS_BAKERY = buildBakery({ items: [buildItem({ basePrice: '0.4' })] });
  const APPLY = 'Apply price: Raise bread · store';
  const DISMISS = 'Not now: Raise bread · store';

  it('shows the top three on Home', async () => {
    await renderApp({ caseName: 'cafe', isPro: true });

    expect(await screen.findByText('Takeaway: 0.300 → 0.400')).toBeOnTheScreen();
    expect(screen.getByText('+49.091')).toBeOnTheScreen();
    expect(screen.queryByText('+40.909')).toBeNull();
  });

  it('leaves the section off Home when there are none', async () => {
    await renderApp({ changes: buildBakery() });

    expect(screen.queryByText('Ways to earn more')).toBeNull();
  });

  it('shows only the top one on the free tier', async () => {
    await openDecisions({ caseName: 'cafe', isPro: false });

    expect(await screen.findByTestId('suggestion')).toHaveTextContent(/Raise Karak tea · Takeaway/);
    expect(screen.getByRole('button', { name: /See plans/ })).toBeOnTheScreen();
  });

  it('gives a delivery price its target, its assumption and the contract reminder', async () => {
    await openDecisions({ caseName: 'cafe' });

    const card = within((await screen.findAllByTestId('suggestion'))[1]);

    expect(card.getByText('A step toward 2.750, your In-store profit')).toBeOnTheScreen();
    expect(card.getByText(/pays off even if you sell up to 25% fewer/)).toBeOnTheScreen();
    expect(card.getByText(/your contract with the app and local rules/)).toBeOnTheScreen();
  });

  it('raises the projected net by the added profit when a price is applied', async () => {
    await openDecisions({ caseName: 'cafe' }, 'Apply price: Raise Karak tea · Takeaway');

    await press('Home');

    expect(await screen.findByTestId('projected-net')).toHaveTextContent('558.682');
  });

  it('applies one price step on a double tap', async () => {
    const apply = 'Apply price: Raise Halloumi sandwich · In-store';
    await openDecisions({ caseName: 'cafe' }, apply);
    await screen.findByText('Halloumi sandwich is now 2.650 · In-store');

    await press(apply);

    await press('Home');
    expect(await screen.findByTestId('projected-net')).toHaveTextContent('525.955');
  });

  it('reveals no other suggestion when the free one is dismissed', async () => {
    await openDecisions({ caseName: 'cafe', isPro: false }, 'Not now: Raise Karak tea · Takeaway');

    await screen.findByText('Hidden (1)');

    expect(screen.queryByTestId('suggestion')).toBeNull();
  });

  it('applies the target price', async () => {
    await openDecisions({ caseName: 'cafe' });

    await press(/Go straight to 2.750/);

    expect(await screen.findByText('Spanish latte is now 2.750 · Delivery app')).toBeOnTheScreen();
  });

  it('brings the old price back on undo', async () => {
    await openDecisions({ changes: LOSS_BAKERY }, APPLY);
    await screen.findByText('No new ideas right now');

    await press('Undo');

    expect(await screen.findByTestId('suggestion')).toHaveTextContent(/0\.400.*0\.500/);
  });

  it('hides a dismissed suggestion', async () => {
    await openDecisions({ changes: LOSS_BAKERY }, DISMISS);

    expect(await screen.findByText('Hidden (1)')).toBeOnTheScreen();
    expect(screen.queryByTestId('suggestion')).toBeNull();
  });

  it('shows a dismissed suggestion again when its proposal changes', async () => {
    const bundle = 'Bundle Karak tea with Cheesecake slice';
    const services = await openDecisions({ caseName: 'cafe' }, `Not now: ${bundle}`);
    await screen.findByText('Hidden (1)');
    services.clock.advanceBy(1000);

    await press('Apply price: Raise Karak tea · Takeaway');

    await screen.findByText('Karak tea is now 0.400 · Takeaway');
    expect(screen.queryByText('Hidden (1)')).toBeNull();
    expect(screen.getAllByText(bundle)).toHaveLength(2);
  });

  it('restores a dismissed suggestion', async () => {
    await openDecisions({ changes: LOSS_BAKERY }, DISMISS);
    await press('Hidden (1)');

    await press(/^Restore/);

    expect(await screen.findByRole('button', { name: APPLY })).toBeOnTheScreen();
  });

  it('shares a bundle in words for customers', async () => {
    const services = await openDecisions({ caseName: 'cafe' });

    await press('Share offer: Bundle Spanish latte with Cheesecake slice');

    expect(services.shareText).toHaveBeenCalledWith(
      'Spanish latte with Cheesecake slice for 4.200\u00a0BHD instead of 4.700\u00a0BHD (Delivery app).',
    );
  });

  it('names the cause of a loss that no price can fix', async () => {
    const items = [buildItem({ kind: 'service', jobCommissionPct: '50' })];

    await openDecisions({
      changes: buildBakery({ items, channels: [buildChannel({ commissionPct: '60' })] }),
    });

    expect(await screen.findByText(/^bread: commission takes 110%/)).toBeOnTheScreen();
  });
});

describe('demand and profit', () => {
  it('lists only the items of the quadrant that is pressed', async () => {
    await openDecisions({ caseName: 'cafe' }, 'Demand');

    await press('Reprice (1) Karak tea');

    expect(screen.getByText(/Raise the price or cut the cost/)).toBeOnTheScreen();
    expect(screen.queryByText('Spanish latte')).toBeNull();
  });

  it('sorts each group by the chosen figure', async () => {
    await openDecisions({ caseName: 'cafe' }, 'Demand');

    await press('Units');

    // Cheesecake earns more a month, so the default order has it first.
    expect(getRowTop(screen.getByText(/^260 sold/))).toBeLessThan(getRowTop(screen.getByText(/^210 sold/)));
  });
});

describe('price radar', () => {
  it('shows a change with its percent and monthly impact', async () => {
    await openDecisions({ caseName: 'cafe' }, 'Radar');

    expect(screen.getByRole('button', { name: /Espresso beans/ })).toHaveTextContent(
      /8\.250 → 9\.500 per kgup 15\.2%−38\.745/,
    );
  });

  it('lists the items that a change affects', async () => {
    await openDecisions({ changes: buildBakery({ priceHistory: [buildPriceHistory()] }) }, 'Radar');

    await press(/flour/);

    expect(await screen.findByRole('button', { name: /bread/ })).toHaveTextContent(
      /Cost \+0\.250 per piece−25\.000/,
    );
  });

  it('drops a change from the radar when its typo is deleted', async () => {
    await openDecisions({ changes: buildBakery({ priceHistory: [buildPriceHistory()] }) }, 'Radar');
    await press(/flour/);

    await press(/^Delete the change/);
    await press('Delete 1.000');

    await screen.findByText('No price changes yet');
    await press('Back');
    expect(await screen.findByText('No price changes in 90 days')).toBeOnTheScreen();
  });
});

describe('buying list', () => {
  const changes = buildBakery({
    materials: [buildMaterial(), buildMaterial({ id: 'salt', packPrice: null })],
    components: [buildComponent(), buildComponent({ refId: 'salt', quantity: '5' })],
  });

  it('shares packs and a total that says what it leaves out', async () => {
    const services = await openDecisions({ changes }, 'Buying');

    await press('Share the list');

    expect(services.shareText.mock.calls[0][0].split('\n')).toEqual([
      'Buying list · Corner Bakery · January 2027',
      '',
      '• flour: 25 packs of 1\u00a0kg',
      '• salt: 1 pack of 1\u00a0kg',
      '',
      'Total of what has a price: 50.000\u00a0BHD',
    ]);
  });

  it('leaves checked lines out of the shared text', async () => {
    const services = await openDecisions({ changes }, 'Buying');
    await act(async () => fireEvent.press(screen.getByRole('checkbox', { name: /salt/ })));

    await press('Share what is left');

    expect(services.shareText).toHaveBeenCalledWith(expect.not.stringContaining('salt'));
  });

  it('names what it could not count', async () => {
    await openDecisions({ changes }, 'Buying');

    expect(screen.getByRole('button', { name: /not in the total/ })).toHaveTextContent(/salt/);
  });

  it.each([
    ['keeps checked lines after a restart', '2027-01-31T20:59:00Z', '1 of 2 bought'],
    ['clears checked lines in a new month', '2027-01-31T21:00:00Z', '0 of 2 bought'],
  ])('%s', async (_name, now, expectedProgress) => {
    const services = createTestServices();
    services.clock.setTime('2027-01-31T09:00:00Z');
    await openDecisions({ changes, services }, 'Buying');
    await press(/flour/);
    await screen.findByText('1 of 2 bought');
    screen.unmount();
    services.clock.setTime(now);

    await openDecisions({ services }, 'Buying');

    expect(await screen.findByText(expectedProgress)).toBeOnTheScreen();
  });
});

describe('break-even', () => {
  it('shows the units for the whole mix and the distance of expected sales', async () => {
    await openDecisions(
      { changes: buildBakery({ fixedCosts: [buildFixedCost({ amount: '1900' })] }) },
      'Break-even',
    );

    expect(await screen.findByTestId('break-even-units')).toHaveTextContent('200');
    expect(screen.getByText('You expect 100 fewer, 50% below it')).toBeOnTheScreen();
  });

  it('qualifies a surplus that rests on incomplete costs', async () => {
    await openDecisions({ caseName: 'cafe' }, 'Break-even');

    expect(
      await screen.findByText('You expect 732 more, 21% above it, on incomplete costs'),
    ).toBeOnTheScreen();
  });

  it('calculates for one item', async () => {
    const items = [buildItem(), buildItem({ id: 'bun', basePrice: '1' })];
    const components = [buildComponent(), buildComponent({ itemId: 'bun' })];
    await openDecisions({ changes: buildBakery({ items, components }) }, 'Break-even');

    await press(/The whole menu/);
    await press('bun');

    expect(screen.getByTestId('break-even-units')).toHaveTextContent('200');
  });

  it('says why the business cannot break even', async () => {
    await openDecisions({ changes: buildBakery({ items: [buildItem({ basePrice: '0.4' })] }) }, 'Break-even');

    expect(await screen.findByText('Cannot break even')).toBeOnTheScreen();
    expect(screen.getByText(/An average sale leaves −0\.100.*Sold at a loss: bread/)).toBeOnTheScreen();
  });
});

describe('simulation', () => {
  // Both cost 0.500: bread earns 18% of that, and a bun 22%.
  const changes = buildBakery({
    materials: [buildMaterial(), buildMaterial({ id: 'salt' })],
    items: [buildItem({ basePrice: '0.59' }), buildItem({ id: 'bun', basePrice: '0.61' })],
    components: [buildComponent(), buildComponent({ itemId: 'bun', refId: 'salt' })],
  });

  it('lists an item whose profit is below 20% of its cost at a 20% rise', async () => {
    await openDecisions({ changes }, 'What if');

    await slideTo(20);

    expect(screen.getByText('Turn to a loss (1)')).toBeOnTheScreen();
    expect(screen.getByTestId('simulated-loss-bread:store')).toHaveTextContent('−0.010');
  });

  it('moves the projected net with the slider', async () => {
    await openDecisions({ changes }, 'What if');

    await slideTo(200);

    expect(screen.getByTestId('simulated-net')).toHaveTextContent('−191.000');
  });

  it('does not rule out a loss while a price is missing', async () => {
    await openDecisions(
      { changes: buildBakery({ materials: [buildMaterial({ packPrice: null })] }) },
      'What if',
    );

    expect(await screen.findByText(/incomplete costs may hide one/)).toBeOnTheScreen();
  });

  it('raises only the chosen materials', async () => {
    await openDecisions({ changes }, 'What if');
    await slideTo(50);

    await press(/All ingredients/);
    await press('salt');
    await press('Done');

    expect(screen.getByText('Turn to a loss (1)')).toBeOnTheScreen();
    expect(screen.getByTestId('simulated-loss-bun:store')).toHaveTextContent('−0.140');
  });
});

describe('empty states', () => {
  it.each([
    ['Ideas', 'Add a menu item first', { items: [], components: [], salesEstimates: [] }],
    ['Demand', 'How much do you sell in a month?', { salesEstimates: [] }],
    ['Demand', 'Complete your costs first', { materials: [buildMaterial({ packPrice: null })] }],
    ['Radar', 'No price changes in 90 days', {}],
    ['Buying', 'How much do you sell in a month?', { salesEstimates: [] }],
    ['Break-even', 'Add your fixed costs first', { fixedCosts: [] }],
    ['Break-even', 'Add a sales channel first', { channels: [], salesEstimates: [] }],
    ['What if', 'Set your prices first', { items: [buildItem({ basePrice: null })] }],
  ])('%s says "%s"', async (controlName, expectedTitle, lists) => {
    await openDecisions({ changes: buildBakery(lists) }, controlName);

    expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });
});

describe('free tier', () => {
  it.each(['Demand', 'Radar', 'Buying', 'Break-even', 'What if'])('locks %s', async (controlName) => {
    await openDecisions({ changes: buildBakery(), isPro: false }, controlName);

    expect(await screen.findByRole('button', { name: /See plans/ })).toBeOnTheScreen();
  });
});
