import { openItem } from './support/itemSteps';
import { expect, test } from './support/test';

test('an input that starts focused takes an expression from the number pad', async ({ app }) => {
  await app.open({ caseName: 'cafe' });
  await openItem(app, 'Matcha latte');
  await app.press('Price missing: Matcha powder');

  await app.typeOnPad('3×1.5');
  await app.closePad();

  await expect(app.getField('Pack price')).toHaveValue('4.5');
});
