import { expect, test } from './support/test';

const NAMES = {
  en: { business: 'Dallah Café', item: 'Karak', material: 'Tea' },
  ar: { business: 'مقهى الدلّة', item: 'كرك', material: 'شاي' },
};

for (const language of ['en', 'ar'] as const) {
  test.describe(language, () => {
    test.use({ locale: `${language}-BH` });

    // Names are typed with no tap on their field, and amounts on the pad: each field takes the focus in turn.
    test("goes from first launch to a first product's profit", async ({ app, page }) => {
      const names = NAMES[language];
      await app.open();
      await app.press(app.t('shell:onboarding.start'));
      await app.fill(app.t('shell:business.name'), names.business);
      await app.press(app.t('shell:businessTypes.food'));
      await app.press(app.t('continue'));
      await app.press(app.t('shell:onboarding.registered'));
      await app.press(app.t('shell:onboarding.finish'));

      await app.press(app.t('shell:home.checklist.item'));
      await expect(app.getField(app.t('name'))).toBeFocused();
      await page.keyboard.insertText(names.item);
      await app.press(app.t('items:editor.addComponent'));
      await expect(page.getByRole('dialog').getByLabel(app.t('name'), { exact: true })).toBeFocused();
      await page.keyboard.insertText(names.material);
      await page.keyboard.press('Enter');
      await app.typeOnPad('1');
      await app.press(app.t('next'));
      await app.typeOnPad('4');
      await app.press(app.t('items:picker.create'));
      await expect(app.getField(app.t('items:editor.quantityOf', { name: names.material }))).toBeFocused();
      await app.typeOnPad('25');
      await app.press(app.t('next'));
      await app.typeOnPad('.55');
      await app.press(app.t('save'));

      await expect(page.getByTestId('unit-profit')).toHaveText('0.400');
    });
  });
}
