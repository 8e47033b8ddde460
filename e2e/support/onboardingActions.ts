import type { AppDriver } from './appDriver';

/** Goes from the welcome screen to the Home of a Kuwaiti café without any records. */
export async function createEmptyBusiness(app: AppDriver): Promise<void> {
  await app.press(app.t('shell:onboarding.start'));
  await app.fill(app.t('shell:business.name'), 'Dallah');
  await app.press(app.t('shell:businessTypes.food'));
  await app.press(app.t('continue'));
  await app.press(app.t('shell:countries.KW'));
  await app.press(app.t('shell:onboarding.finish'));
}
