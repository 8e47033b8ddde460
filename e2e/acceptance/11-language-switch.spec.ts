import { addComponent, openNewItem } from '../support/itemSteps';
import { expect, test } from '../support/test';

test.use({ locale: 'ar-BH' });

test('switching from Arabic to English mid-edit keeps the screen and the edit', async ({ app, page }) => {
  await app.open({ caseName: 'home-bakery' });
  await openNewItem(app, 'كيكة التمر');
  await addComponent(app, 'طحين', '400');

  await app.press(app.t('otherLanguage.label'));

  await expect(app.getByRole('heading', 'New product')).toBeVisible();
  await expect(app.getField('Name')).toHaveValue('كيكة التمر');
  await expect(app.getByRole('textbox', /^Quantity of .طحين/)).toHaveValue('400');
  await expect(page.getByTestId('live-cost')).toHaveText('0.110');
});
