import { expect, test } from './support/test';

test('a month goes from entry to the trend', async ({ app }) => {
  await app.open({ caseName: 'cafe', isPro: true, now: '2027-01-31T09:00:00Z' });
  await app.openTab('Months');
  await app.press('Enter January’s figures');
  await app.press('Start from December');
  await expect(app.getField('Spanish latte, In-store')).not.toHaveValue('');
  await app.press('Continue to income');
  await app.fill('In-store', '2640');
  await app.fill('Takeaway', '1430');
  await app.fill('Delivery app', '1100');
  await app.closePad();
  await app.press('Continue to purchases');
  await app.press('Includes VAT');
  await app.fill('Spent this month', '1100');
  await app.closePad();
  await app.press('Review the month');
  await app.press('Close January');

  await expect(app.page.getByTestId('actual-net')).toHaveText('933.567');
  await app.press('September 2026: minus 168.206');
  await expect(app.page.getByTestId('actual-net')).toHaveText('−168.206');
  await app.press('January 2027: ');
  await expect(app.getByRole('heading', 'January 2027')).toBeVisible();
});

test("a hundred numbers are entered with the pad's Next alone", async ({ app }) => {
  await app.open({ caseName: 'usual', now: '2027-01-10T09:00:00Z' });
  await app.openTab('Months');
  await app.press('Enter January’s figures');
  await app.page.getByRole('textbox').first().click();
  const focusedInput = app.page.locator('input:focus');
  // The keys do not move, so each is located once.
  const [digitKey, nextKey] = await Promise.all(
    ['7', 'Next'].map((name) =>
      app.page.getByTestId('number-pad').getByRole('button', { name, exact: true }).boundingBox(),
    ),
  );

  for (let index = 0; index < 100; index++) {
    await expect(focusedInput).toBeInViewport({ ratio: 1 });
    for (const { x, y, width, height } of [digitKey, nextKey])
      await app.page.mouse.click(x + width / 2, y + height / 2);
  }
  await app.press('Back');

  await expect(app.getByRole('button', /^Units sold/)).toContainText('700');
});
