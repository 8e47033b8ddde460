import { addComponent, openItem } from '../support/itemSteps';
import { expect, test } from '../support/test';

const LOSS_COLOR = 'rgb(190, 35, 35)';

test('a material without a price marks its row and the product red as incomplete', async ({ app, page }) => {
  await app.open({ caseName: 'cafe' });
  await openItem(app, 'Flat white');
  await app.press('Edit');

  await addComponent(app, 'Matcha powder', '4');

  await expect(app.getText('No price yet. Tap to add it')).toHaveCSS('color', LOSS_COLOR);
  await expect(app.getText('Cost per unit, incomplete')).toHaveCSS('color', LOSS_COLOR);
  await app.press('Save');
  await expect(app.getText('Price missing: Matcha powder')).toBeVisible();
  await expect(page.getByTestId('unit-profit')).toHaveCSS('color', LOSS_COLOR);
});
