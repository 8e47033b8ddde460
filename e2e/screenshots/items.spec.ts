import type { AppDriver } from '../support/appDriver';
import { addComponent, fillMaterial, openItem, openNewItem } from '../support/itemSteps';
import { test } from '../support/test';
import { captureScreen } from './capture';

const NOW = '2027-01-10T09:00:00Z';

async function scrollToText(app: AppDriver, text: string) {
  await app.getText(text).evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

async function discardEditor(app: AppDriver) {
  await app.press(app.t('back'));
  await app.press(app.t('discard.confirm'));
}

test('café items', async ({ app }) => {
  await app.open({ caseName: 'cafe', now: NOW });
  await app.getText(app.t('shell:home.lossCount')).click();
  await captureScreen(app, 'a01-flagged-losses');
  await app.press(app.t('back'));
  await app.getText(app.t('shell:home.incompleteCount')).click();
  await captureScreen(app, 'a02-flagged-incomplete');
  await app.press('Matcha latte');
  await captureScreen(app, 'a03-detail-incomplete');
  await app.press(app.t('edit'));
  await app.getField(app.t('items:editor.quantityOf', { name: 'Fresh milk' })).click();
  await app.typeOnPad('2×120');
  await captureScreen(app, 'a04-editor-pad');
  await app.press(app.t('items:editor.otherUnits'));
  await app.press(app.t('units.piece'));
  await captureScreen(app, 'a05-editor-mismatch');
  await app.press(app.t('close'));
  await app.press(app.t('items:editor.addComponent'));
  await captureScreen(app, 'a06-picker');
  await app.press(app.t('close'));
  await discardEditor(app);
  await app.press(app.t('back'));
  await app.press(app.t('back'));

  await app.openTab('Costing');
  await captureScreen(app, 'a07-list');
  await openItem(app, 'Spanish latte');
  await app.press('Delivery app');
  await captureScreen(app, 'a08-detail');
  await app.press('Sweet milk');
  await scrollToText(app, app.t('items:findPrice.title'));
  await captureScreen(app, 'a09-detail-tree');
  await app.press(app.t('items:actions.more'));
  await captureScreen(app, 'a10-actions');
  await app.press(app.t('close'));
  await app.press(app.t('back'));

  await app.page.getByRole('searchbox').fill('Espresso');
  await app.press('Espresso shot');
  await captureScreen(app, 'a11-detail-recipe');
  await app.press(app.t('edit'));
  await addComponent(app, 'Flat white', '1');
  await app.press(app.t('save'));
  await captureScreen(app, 'a12-editor-cycle');
});

test('materials', async ({ app }) => {
  await app.open({ caseName: 'cafe', now: NOW });
  await app.openTab('Costing');
  await app.getByRole('tab', app.t('terms.materials')).click();
  await captureScreen(app, 'b1-materials');
  await app.press('Butter croissant');
  await app.fill(app.t('materials:editor.packPrice'), '12');
  await app.closePad();
  await captureScreen(app, 'b2-material-editor');
  await app.press(app.t('materials:conversions.title'));
  await app.press(app.t('delete'));
  await captureScreen(app, 'b3-material-in-use');
  await app.press(app.t('ok'));
  await app.press(app.t('save'));
  await app.getText(app.t('materials:impact.title')).waitFor();
  await captureScreen(app, 'b4-material-impact');
});

test('a new service business', async ({ app }) => {
  const [serviceName, materialName] =
    app.language === 'ar' ? ['غسيل كامل', 'شامبو'] : ['Full wash', 'Shampoo'];
  await app.open({ now: NOW });
  await app.press(app.t('shell:onboarding.start'));
  await app.fill(app.t('shell:business.name'), 'Lamaa');
  await app.press(app.t('shell:businessTypes.service'));
  await app.press(app.t('continue'));
  await app.press(app.t('shell:onboarding.registered'));
  await app.press(app.t('shell:onboarding.finish'));
  app.businessType = 'service';
  await app.openTab('Costing');
  await captureScreen(app, 'c1-items-empty');
  await app.getByRole('tab', app.t('terms.materials')).click();
  await captureScreen(app, 'c2-materials-empty');

  await openNewItem(app, serviceName);
  await captureScreen(app, 'c3-editor-new');
  await app.press(app.t('items:editor.chooseIcon'));
  await captureScreen(app, 'c4-icons');
  await app.press(app.t('close'));
  await app.press(app.t('items:editor.addComponent'));
  await fillMaterial(app, { name: materialName, size: '20', unit: 'L', price: '18.5' });
  await captureScreen(app, 'c5-inline-material');
  await app.press(app.t('items:picker.create'));
  await app.fill(app.t('items:editor.quantityOf', { name: materialName }), '150');
  await app.fill(app.t('items:editor.commissionAmount'), '0.5');
  await app.press(app.t('items:batch.wasteTitle'));
  await app.fill(app.t('items:batch.labels.waste'), '91');
  await app.press(app.t('save'));
  await captureScreen(app, 'c6-editor-error');
  await app.fill(app.t('items:batch.labels.waste'), '10');
  await app.press(app.t('save'));
  await app.page.getByTestId('unit-cost').waitFor();
  await captureScreen(app, 'c7-detail-unpriced');
});

test('sorting, faults and the archive', async ({ app, page }) => {
  await app.open({ caseName: 'edge-cases', now: NOW });
  await app.openTab('Costing');
  await app.press(app.t('items:sort.current', { order: app.t('items:sort.profit') }));
  await captureScreen(app, 'd1-sort');
  await app.press(app.t('items:sort.name'));

  await openItem(app, 'Archived');
  await captureScreen(app, 'd2-detail-archived');
  await app.press(app.t('back'));
  await page.getByRole('searchbox').fill('Saffron');
  await captureScreen(app, 'd3-no-matches');
  await app.press(app.t('items:tab.closeSearch'));

  // The swipe comes last, because a browser turns the release of a mouse drag into a click on the row.
  await app.getText('Cycle A').hover();
  const { y } = (await app.getText('Cycle A').boundingBox())!;
  const [startX, endX] = app.language === 'ar' ? [60, 260] : [260, 60];
  await page.mouse.move(startX, y);
  await page.mouse.down();
  await page.mouse.move(endX, y, { steps: 8 });
  await app.getByRole('button', app.t('items:actions.archive')).waitFor();
  await captureScreen(app, 'd4-swipe');
});

test('a thousand items', async ({ app }) => {
  await app.open({ caseName: 'large', now: NOW });
  await app.openTab('Costing');
  await app.getText(app.t('items:groups.needsAttention')).waitFor();
  await captureScreen(app, 'e1-large-list');
});
