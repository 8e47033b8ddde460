import { addComponent, createMaterial, openNewItem } from '../support/itemSteps';
import { expect, test } from '../support/test';

test('250 g of a material bought at 2.000 a kg costs 0.500', async ({ app, page }) => {
  await app.open({ caseName: 'conversions' });
  await createMaterial(app, { name: 'Semolina', size: '1', unit: 'kg', price: '2.000' });
  await openNewItem(app, 'Basbousa');

  await addComponent(app, 'Semolina', '250');
  await expect(page.getByTestId('live-cost')).toHaveText('0.500');
  await app.press('Save');

  await expect(page.getByTestId('unit-cost')).toHaveText('0.500');
});
