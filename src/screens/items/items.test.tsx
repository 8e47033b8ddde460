import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { AmountInput } from '@/components/forms/AmountField';
import {
  buildBakeryLists,
  buildBusiness,
  buildChanges,
  buildComponent,
  buildItem,
  buildMaterial,
  buildSubItemComponent,
} from '@testing/builders';
import { renderApp } from '@testing/renderApp';
import { fill, press } from '@testing/screenActions';

// The spy records each render of a numeric input, and so of the row that holds it.
jest.mock('@/components/forms/AmountField', () => {
  const actual = jest.requireActual('@/components/forms/AmountField');
  return { ...actual, AmountInput: jest.fn(actual.AmountInput) };
});

const MILK = buildMaterial({ id: 'milk', packUnit: 'L' });
const DOUGH_IN_BREAD = {
  items: [buildItem(), buildItem({ id: 'dough', kind: 'recipe', basePrice: null })],
  components: [buildSubItemComponent('bread', 'dough'), buildComponent({ itemId: 'dough' })],
};

/** By default the bakery has `bread`, sold at 10 and made of 250 g of `flour`, which costs 2.000 a kg. */
async function openCosting(lists = {}, options = {}) {
  const services = await renderApp({ changes: buildChanges(buildBakeryLists(lists)), ...options });
  await press(/^(Costing|التكاليف)$/);
  return services;
}

async function openItem(name, lists) {
  const services = await openCosting(lists);
  await press(new RegExp(`^${name}`));
  return services;
}

async function openItemEditor(name, lists) {
  await openItem(name, lists);
  await press('Edit');
}

async function openMaterialEditor(lists) {
  const services = await openCosting(lists);
  await press('Ingredients');
  await press(/^flour/);
  return services;
}

async function addComponent(name, quantity) {
  await press('Add ingredient or recipe');
  await press(new RegExp(`^${name}`));
  await fill(`Quantity of ${name}`, quantity);
}

async function toggleSwitch(label) {
  await act(async () => void fireEvent(screen.getByLabelText(label), 'valueChange', true));
}

describe('acceptance checks', () => {
  it('1: costs 250 g of a material at 2.000 a kg as 0.500', async () => {
    await openItemEditor('bread', { components: [] });

    await addComponent('flour', '250');

    expect(screen.getByTestId('live-cost')).toHaveTextContent('0.500');
  });

  it('2: marks a row without a price and its product as incomplete', async () => {
    await openItemEditor('bread', { materials: [buildMaterial({ packPrice: null })], components: [] });

    await addComponent('flour', '250');

    expect(screen.getByText('No price yet. Tap to add it')).toBeOnTheScreen();
    expect(screen.getByText('Cost per unit, incomplete')).toBeOnTheScreen();
  });

  it('3: flags a liquid that is used by the piece', async () => {
    await openItemEditor('bread', {
      materials: [MILK],
      components: [buildComponent({ refId: 'milk', unit: 'ml' })],
    });

    await press(/^milk/);
    await press('piece');
    await press('Done');

    expect(screen.getByText('Unit does not match. Tap to fix')).toBeOnTheScreen();
  });

  it('4: rejects a cycle with its path, and keeps the form', async () => {
    await openItemEditor('dough', DOUGH_IN_BREAD);
    await addComponent('bread', '1');

    await press('Save');

    expect(await screen.findByText(/cannot contain itself: dough → bread → dough/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Quantity of bread')).toHaveDisplayValue('1');
  });

  it('11: keeps the screen and the edit when the language changes', async () => {
    await openCosting({}, { language: 'ar' });
    await press('أضف صنفًا');
    await fill('الاسم', 'كعكة');

    await press('Switch to English');

    expect(await screen.findByRole('heading', { name: 'New item' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('كعكة');
  });
});

describe('item editor', () => {
  it('renders only the edited row on a keystroke', async () => {
    await openItemEditor('bread', {
      materials: [buildMaterial(), MILK],
      components: [buildComponent(), buildComponent({ refId: 'milk', unit: 'ml' })],
    });
    AmountInput.mockClear();

    await act(async () => void fireEvent.changeText(screen.getByLabelText('Quantity of flour'), '500'));

    expect(new Set(AmountInput.mock.calls.map(([props]) => props.label))).toEqual(
      new Set(['Quantity of flour']),
    );
    expect(screen.getByTestId('live-cost')).toHaveTextContent('1.500');
  });

  it('keeps the quantity of the row after a removed one', async () => {
    await openItemEditor('bread', {
      materials: [buildMaterial(), MILK],
      components: [buildComponent(), buildComponent({ refId: 'milk', unit: 'ml', quantity: '100' })],
    });
    await press(/^flour/);

    await press('Remove');

    expect(screen.getByLabelText('Quantity of milk')).toHaveDisplayValue('100');
    expect(screen.getByTestId('live-cost')).toHaveTextContent('0.200');
  });

  it('asks for a name', async () => {
    await openItemEditor('bread');
    await fill('Name', '  ');

    await press('Save');

    expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
  });

  it('reveals a waste of 91% in its collapsed card', async () => {
    await openItemEditor('bread');
    await press(/^Batch and waste/);
    await fill('Waste', '91');
    await press(/^Batch and waste/);

    await press('Save');

    expect(await screen.findByText('Enter 90 or less.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Waste')).toHaveDisplayValue('91');
  });

  it('shows the same waste after a switch to the usable share and back', async () => {
    await openItemEditor('bread', { items: [buildItem({ wastePct: '50' })] });
    await press(/^Batch and waste/);

    await press('Usable %');
    await press('Waste %');

    expect(screen.getByLabelText('Waste')).toHaveDisplayValue('50');
  });

  it('rejects a sixth level with its path', async () => {
    const ids = ['one', 'two', 'three', 'four', 'five'];
    await openItemEditor('bread', {
      items: [buildItem(), ...ids.map((id) => buildItem({ id, kind: 'recipe', basePrice: null }))],
      components: ids.map((id, index) =>
        index === 0 ? buildComponent({ itemId: id }) : buildSubItemComponent(id, ids[index - 1]),
      ),
    });
    await addComponent('five', '1');

    await press('Save');

    expect(
      await screen.findByText(/only 5 levels deep: bread → five → four → three → two → one/),
    ).toBeOnTheScreen();
  });

  it('lists the affected items before the yield unit changes', async () => {
    await openItemEditor('dough', DOUGH_IN_BREAD);
    await press('kg');

    await press('Save');

    expect(await screen.findByText(/incomplete until you update them: bread/)).toBeOnTheScreen();
  });

  it('asks before leaving with a changed quantity', async () => {
    await openItemEditor('bread');
    await fill('Quantity of flour', '300');

    await press('Back');

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });
});

describe('item detail', () => {
  it('keeps the total when a sub-recipe is expanded', async () => {
    await openItem('bread', DOUGH_IN_BREAD);

    await press(/^dough/);

    expect(screen.getByText('flour')).toBeOnTheScreen();
    expect(within(screen.getByTestId('cost-tree-total')).getByText('0.500')).toBeOnTheScreen();
  });

  it('prices an item without a price at the target margin', async () => {
    await openItem('bread', { items: [buildItem({ basePrice: null })] });

    await press('Use this price');

    expect(await screen.findByText('50% margin')).toBeOnTheScreen();
  });

  it('labels the profit of an item sold by weight as per gram, and proposes no price', async () => {
    await openItem('bread', { items: [buildItem({ batchYield: '250', yieldUnit: 'g', basePrice: '0.01' })] });

    expect(screen.getByText('BHD per g')).toBeOnTheScreen();
    expect(screen.queryByText('Find a price')).toBeNull();
  });

  it('duplicates an item with its rows', async () => {
    await openItem('bread');
    await press('More actions');
    await press(/^Duplicate/);

    await press('Save');

    expect(await screen.findByRole('heading', { name: 'bread (copy)' })).toBeOnTheScreen();
    expect(screen.getByTestId('unit-profit')).toHaveTextContent('9.500');
  });

  it('names the items that a deletion affects', async () => {
    await openItem('dough', DOUGH_IN_BREAD);
    await press('More actions');

    await press(/^Delete/);

    expect(await screen.findByText(/their cost will be incomplete: bread/)).toBeOnTheScreen();
  });

  it('brings a deleted item back whole on undo', async () => {
    await openItem('bread');
    await press('More actions');
    await press(/^Delete/);

    await press('Undo');

    expect(await screen.findByText('cost 0.500')).toBeOnTheScreen();
  });

  it('archives an item', async () => {
    await openItem('bread');
    await press('More actions');

    await press(/^Archive/);

    expect(await screen.findByText('This is archived, so it is not counted in the month.')).toBeOnTheScreen();
  });

  it('restores an archived item', async () => {
    await openItem('bread', { items: [buildItem({ archived: true })] });

    await press('Restore');

    expect(await screen.findByText('bread restored')).toBeOnTheScreen();
    expect(screen.queryByText(/This is archived/, { includeHiddenElements: true })).toBeNull();
  });

  it('leaves an item archived when the free tier is full', async () => {
    const activeItems = Array.from({ length: 10 }, (_, index) => buildItem({ id: `item ${index}` }));
    await openItem('bread', { items: [buildItem({ archived: true }), ...activeItems] });

    await press('Restore');

    expect(screen.queryByText(/This is archived/)).toBeNull();
    expect(screen.getByText(/This is archived/, { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

describe('materials', () => {
  it('finds أرز when searching for ارز', async () => {
    await openCosting({ materials: [buildMaterial(), buildMaterial({ id: 'rice', name: 'أرز' })] });
    await press('Ingredients');
    await press('Search');

    await fill('Search', 'ارز');

    expect(screen.getByText('أرز')).toBeOnTheScreen();
    expect(screen.queryByText('flour')).toBeNull();
  });

  it('rejects a pack size of 0', async () => {
    await openMaterialEditor();
    await fill('Pack size', '0');

    await press('Save');

    expect(await screen.findByText('Enter a number above 0.')).toBeOnTheScreen();
  });

  it('reopens 2.755 unchanged after a restart', async () => {
    const services = await openMaterialEditor({ components: [] });
    await fill('Pack price', '2.755');
    await press('Save');
    await screen.findByText('Saved');
    screen.unmount();

    await renderApp({ services });
    await press('Costing');
    await press('Ingredients');
    await press(/^flour/);

    expect(screen.getByLabelText('Pack price')).toHaveDisplayValue('2.755');
  });

  it('writes no price history when 4444 is saved unchanged', async () => {
    await openMaterialEditor({ materials: [buildMaterial({ packPrice: '4444' })] });

    await press('Save');
    await screen.findByText('Saved');
    await press(/^flour/);

    expect(screen.getByLabelText('Pack price')).toHaveDisplayValue('4444.000');
    expect(screen.getByText('No changes yet')).toBeOnTheScreen();
  });

  it('writes price history when the pack shrinks at the same price', async () => {
    await openMaterialEditor();
    await fill('Pack size', '0.8');

    await press('Save');
    await screen.findByText('0.500 → 0.625 each');
    await press('Done');
    await press(/^flour/);

    expect(screen.getByText('Last changed on 10 Jan 2027')).toBeOnTheScreen();
  });

  it('reports the items that a new price turns to a loss', async () => {
    await openMaterialEditor();
    await fill('Pack price', '44');

    await press('Save');

    expect(await screen.findByText('Now loses on store')).toBeOnTheScreen();
  });

  it('prices a carton of 12 × 1 kg per kg', async () => {
    await openMaterialEditor();
    await toggleSwitch('Bought by the carton');
    await fill('Packs in a carton', '12');

    await fill('Carton price', '6');

    expect(screen.getByTestId('unit-price')).toHaveTextContent('0.500');
  });

  it('takes reclaimed VAT off a price that includes it', async () => {
    await openMaterialEditor({ business: buildBusiness({ vatRate: '10' }) });
    await fill('Pack price', '3.3');
    await toggleSwitch(/VAT/);

    await press('Save');

    expect(await screen.findByText('0.500 → 0.750 each')).toBeOnTheScreen();
  });

  it('lists the users of a material instead of deleting it', async () => {
    await openMaterialEditor();

    await press('Delete');

    expect(await screen.findByText('To delete it, first remove it from: bread.')).toBeOnTheScreen();
  });
});
