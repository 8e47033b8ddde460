import type { PackUnit } from '@/domain/records';

import type { AppDriver } from './appDriver';

export interface MaterialEntry {
  name: string;
  size: string;
  unit: PackUnit;
  price?: string;
}

export async function openNewItem(app: AppDriver, name: string): Promise<void> {
  await app.press(app.t('shell:quickAdd.title'));
  await app.press(app.t('shell:quickAdd.item'));
  await app.fill(app.t('name'), name);
}

/** Opens an item's detail screen from the Costing tab. */
export async function openItem(app: AppDriver, name: string): Promise<void> {
  await app.openTab('Costing');
  await app.press(app.t('search'));
  await app.page.getByRole('searchbox').fill(name);
  await app.page
    .getByRole('button')
    .getByText(name, { exact: true })
    .filter({ visible: true })
    .last()
    .click();
}

export async function fillMaterial(
  app: AppDriver,
  { name, size, unit, price }: MaterialEntry,
): Promise<void> {
  await app.fill(app.t('name'), name);
  await app.fill(app.t('materials:editor.packSize'), size);
  await app.press(app.t(`units.${unit}`));
  if (price !== undefined) await app.fill(app.t('materials:editor.packPrice'), price);
}

export async function createMaterial(app: AppDriver, material: MaterialEntry): Promise<void> {
  await app.press(app.t('shell:quickAdd.title'));
  await app.press(app.t('shell:quickAdd.material'));
  await fillMaterial(app, material);
  await app.press(app.t('save'));
}

/** Adds an existing material or recipe to the item that is being edited. */
export async function addComponent(app: AppDriver, name: string, quantity: string): Promise<void> {
  await app.press(app.t('items:editor.addComponent'));
  await app.getByRole('searchbox', app.t('items:picker.search')).fill(name);
  await app.page.getByRole('dialog').getByText(name, { exact: true }).click();
  await app.fill(app.t('items:editor.quantityOf', { name }), quantity);
}
