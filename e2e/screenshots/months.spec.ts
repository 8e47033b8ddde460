import type { AppDriver } from '../support/appDriver';
import { test } from '../support/test';
import { captureScreen } from './capture';

const NOW = '2027-01-10T09:00:00Z';

function getMonthName(app: AppDriver, monthNumber: number): string {
  return app.t('monthNames').split(',')[monthNumber - 1];
}

/** The title holds the month's short name at a large text size, and its full name otherwise. */
function openMonthPicker(app: AppDriver, monthNumber: number) {
  return app.getByRole('heading', app.t('shortMonthNames').split(',')[monthNumber - 1]).click();
}

function scrollToText(app: AppDriver, text: string) {
  return app.getText(text).evaluate((element) => element.scrollIntoView());
}

test('closed months and the entry flow', async ({ app }) => {
  await app.open({ caseName: 'cafe', isPro: true, now: NOW });
  await app.openTab('Months');
  await captureScreen(app, '01-result');
  await scrollToText(app, app.t('months:result.breakdown'));
  await captureScreen(app, '02-breakdown');
  await app.press(app.t('months:reopen.action'));
  await captureScreen(app, '03-reopen');
  await app.press(app.t('cancel'));
  await openMonthPicker(app, 12);
  await app.press(getMonthName(app, 9));
  await scrollToText(app, app.t('months:result.netLoss'));
  await captureScreen(app, '04-loss');

  await app.press(app.t('months:enterFigures', { month: getMonthName(app, 1) }));
  await captureScreen(app, '05-units');
  await app.press(app.t('months:units.copyMonth', { month: getMonthName(app, 12) }));
  await app.fill(app.t('sales:cellLabel', { item: 'Karak tea', channel: 'In-store' }), '1.2.3');
  await app.press(app.t('next'));
  await captureScreen(app, '06-units-pad');
  await app.press(app.t('months:income.tab'));
  await app.fill('Delivery app', '700');
  await app.closePad();
  await captureScreen(app, '07-income');
  await app.press(app.t('months:purchases.tab'));
  await captureScreen(app, '08-purchases-total');
  await app.press(app.t('months:purchases.modes.materials'));
  await app.page.getByRole('textbox').nth(0).fill('4');
  await app.page.getByRole('textbox').nth(1).fill('30');
  await app.closePad();
  await captureScreen(app, '09-purchases-itemized');
  await app.press(app.t('months:review.tab'));
  await captureScreen(app, '10-review');
  await app.press(app.t('back'));
  await openMonthPicker(app, 9);
  await captureScreen(app, '11-picker');
  await app.press(app.t('months:picker.nextYear'));
  await app.press(getMonthName(app, 1));
  await captureScreen(app, '12-open-month');
});

test('a first month', async ({ app }) => {
  await app.open({ caseName: 'home-bakery', isPro: true, now: NOW });
  await app.openTab('Months');
  await captureScreen(app, '13-empty');
  const month = getMonthName(app, 1);
  await app.press(app.t('months:enterFigures', { month }));
  await app.press(app.t('months:units.copyEstimates'));
  await app.press(app.t('months:review.tab'));
  await app.press(app.t('months:review.close', { month }));
  await captureScreen(app, '14-confirmation');
  await app.press(app.t('months:review.confirm'));
  await app.getText(app.t('months:trend.firstMonth')).waitFor();
  await captureScreen(app, '15-one-month');
});

test('36 months', async ({ app }) => {
  await app.open({ caseName: 'three-years', isPro: true, now: NOW });
  await app.openTab('Months');
  await captureScreen(app, '16-three-years');
  await app.press(app.t('months:trend.metrics.incomeTotal'));
  await app.press(app.t('months:trend.earlier'));
  await captureScreen(app, '17-three-years-income');
  await app.press(app.t('months:trend.showList'));
  await captureScreen(app, '18-trend-list');
});
