import type { AppDriver } from '../support/appDriver';
import { createEmptyBusiness } from '../support/onboardingActions';
import { test } from '../support/test';
import { captureScreen } from './capture';

const NOW = '2027-01-10T09:00:00Z';

async function openSection(app: AppDriver, name: string) {
  await app.openTab('Costing');
  await app.getByRole('tab', name, { exact: true }).click();
}

test('channels, prices and expected sales of a café', async ({ app }) => {
  await app.open({ caseName: 'cafe', isPro: true, now: NOW });
  await openSection(app, app.t('terms.channels'));
  await captureScreen(app, '01-channels');
  await app.press(app.t('channels:list.add'));
  await app.press(app.t('channels:kinds.ownDelivery'));
  await captureScreen(app, '02-new-channel');
  await app.fill(app.t('channels:editor.commission'), '2.5');
  await app.fill(app.t('channels:editor.fixedFee'), '0.900');
  await app.press(app.t('channels:editor.feeBases.order'));
  await app.fill(app.t('channels:editor.itemsPerOrder'), '3');
  await captureScreen(app, '03-fee-per-order');
  await app.closePad();
  await app.press(app.t('channels:setup.items'));
  await app.press('Karak tea');
  await captureScreen(app, '04-offered-items');
  await app.press(app.t('done'));
  await app.getText(app.t('channels:editor.preview')).evaluate((label) => label.scrollIntoView());
  await captureScreen(app, '05-starting-prices');
  await app.press(app.t('back'));
  await app.press(app.t('discard.confirm'));

  await app.press(app.t('channels:matrix.title'));
  await captureScreen(app, '06-matrix');
  await app.press(app.t('channels:matrix.metrics.afterFixed'));
  await app.getByRole('button', /^Karak tea. Takeaway/).click();
  await app.fill(app.t('channels:price.label'), '0.100');
  await captureScreen(app, '07-price-sheet');
  await app.press(app.t('save'));
  await app.page.getByRole('dialog').waitFor({ state: 'hidden' });
  await app.press(app.t('back'));

  await app.press(app.t('sales:title'));
  await captureScreen(app, '08-expected-sales');
  await app.press(app.t('sales:modes.day'));
  await app.fill('Matcha latte', '4');
  await captureScreen(app, '09-expected-sales-daily');
  await app.closePad();
  await app.press(app.t('sales:split.title'));
  await app.fill('In-store', '10');
  await app.press(app.t('sales:split.apply'));
  await captureScreen(app, '10-split');
});

test('categories and fixed costs of a car wash', async ({ app }) => {
  await app.open({ caseName: 'car-wash', isPro: true, now: NOW });
  await openSection(app, app.t('terms.channels'));
  await captureScreen(app, '11-categories');
  await app.press(app.t('channels:list.add'));
  await captureScreen(app, '12-new-category');
  await app.press(app.t('back'));
  await openSection(app, app.t('items:tab.fixed'));
  await captureScreen(app, '13-fixed-costs');
  await app.press(app.t('fixedCosts:guide.title'));
  await captureScreen(app, '14-guide');
  await app.press(app.t('fixedCosts:templates.depreciation.name'));
  await app.fill(app.t('fixedCosts:calculator.purchasePrice'), '18000');
  await app.fill(app.t('fixedCosts:calculator.usefulLife'), '5');
  await app.closePad();
  await captureScreen(app, '15-depreciation');
  await app.press(app.t('save'));
  await app.press(app.t('fixedCosts:add'));
  await app.press(app.t('save'));
  await captureScreen(app, '16-fixed-cost-errors');
});

test('the matrix of 1,000 items in 6 channels', async ({ app }) => {
  await app.open({ caseName: 'large', now: NOW });
  await app.press(app.t('shell:home.links.priceMatrix'));
  await app.press(app.t('channels:matrix.nextPage'));
  await app.press(app.t('channels:matrix.metrics.margin'));
  await app.page.mouse.move(160, 400);
  await app.page.mouse.wheel(0, 20_000);
  await captureScreen(app, '17-matrix-large');
  await app.press(app.t('back'));
  await app.press(app.t('shell:home.links.expectedSales'));
  await captureScreen(app, '18-expected-sales-large');
});

test('the empty states of a new business', async ({ app }) => {
  await app.open({ now: NOW });
  await createEmptyBusiness(app);
  await openSection(app, app.t('items:tab.fixed'));
  await captureScreen(app, '19-no-fixed-costs');
  await openSection(app, app.t('terms.channels'));
  await captureScreen(app, '20-first-channel');
  await app.press(app.t('channels:matrix.title'));
  await captureScreen(app, '21-empty-matrix');
  await app.press(app.t('back'));
  await app.press(app.t('sales:title'));
  await captureScreen(app, '22-empty-expected-sales');
});
