import { addComponent, openItem } from '../support/itemSteps';
import { expect, test } from '../support/test';

test('adding a recipe to one that it contains is rejected with the cycle', async ({ app, page }) => {
  await app.open({ caseName: 'cafe' });
  await openItem(app, 'Espresso shot');
  await app.press('Edit');
  await addComponent(app, 'Flat white', '1');

  await app.press('Save');

  await expect(
    app.getText(/^A recipe cannot contain itself: Espresso shot → Flat white → Espresso shot/),
  ).toBeVisible();
  await app.restart();
  await openItem(app, 'Espresso shot');
  await expect(page.getByTestId('unit-cost')).toHaveText('0.180');
});
