import { expect, test } from '../support/test';

test('a 20% simulation lists an item whose profit is below 20% of its cost', async ({ app }) => {
  await app.open({ caseName: 'cafe', isPro: true, now: '2027-01-10T09:00:00Z' });
  await app.openTab('Decisions');
  await app.press('What if');
  const newLoss = app.getByRole('button', /^Pistachio croissant.*Takeaway/);
  await expect(app.getText(/^No new loss shows at this rise/)).toBeVisible();

  await app.press('20%');

  // The takeaway croissant earns 0.2060 on a cost of 1.0976.
  await expect(app.getText('Turn to a loss (1)')).toBeVisible();
  await expect(newLoss).toContainText('Loses from 19%');
  await expect(newLoss).toContainText('−0.013');
});
