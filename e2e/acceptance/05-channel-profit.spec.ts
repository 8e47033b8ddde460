import { addComponent, createMaterial, openNewItem } from '../support/itemSteps';
import { expect, test } from '../support/test';

test('a 12% channel, a price of 10, a cost of 4 and no VAT leave a profit of 4.80', async ({ app }) => {
  await app.open();
  await app.press('Get started');
  await app.fill('Business name', 'Corner Bakery');
  await app.press('Restaurant or café');
  await app.press('Continue');
  await app.press('Qatar');
  await app.press('Start costing');
  await createMaterial(app, { name: 'Flour', size: '1', unit: 'kg', price: '16' });
  await openNewItem(app, 'Bread');
  await addComponent(app, 'Flour', '250');
  await app.fill('Selling price', '10');
  await app.press('Save');
  await app.getText('Where the price goes').waitFor();
  await app.press('Back');

  await app.openTab('Costing');
  await app.press('Channels');
  await app.press('Add a channel');
  await app.press('Delivery app');
  await app.fill('Commission', '12');
  await app.press('Save');
  await app.press('Prices and profit');

  await expect(app.getByRole('button', /^Bread, Delivery app/)).toHaveText('+4.80at 10.00');
});
