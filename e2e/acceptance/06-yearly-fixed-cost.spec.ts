import { expect, test } from '../support/test';

test('a yearly fixed cost of 1,200 raises the monthly total by 100', async ({ app }) => {
  await app.open({ caseName: 'cafe' });
  await app.press('Fixed costs');
  const monthlyTotal = app.page.getByTestId('monthly-fixed-cost');
  await expect(monthlyTotal).toHaveText('2,278.333');

  await app.press('Add a fixed cost');
  await app.fill('Name', 'Insurance');
  await app.getField('Amount').click();
  await app.typeOnPad('1200');
  await app.press('Yearly');
  await app.press('Save');

  await expect(monthlyTotal).toHaveText('2,378.333');
});
