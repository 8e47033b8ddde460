import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { LAUNCH_OPTIONS } from '../support/baseConfig';
import { SCREENSHOT_DIRECTORY } from './capture';

const COLUMN_COUNT = 5;
const IMAGES_PER_SHEET = 10;

function listDirectories(parent: string): string[] {
  if (!existsSync(parent)) return [];
  return readdirSync(parent, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => path.join(parent, entry.name));
}

function renderSheet(imagePaths: string[]): string {
  const figures = imagePaths.map(
    (imagePath) =>
      `<div>${path.basename(imagePath, '.png')}<br><img src="data:image/png;base64,${readFileSync(imagePath, 'base64')}"></div>`,
  );
  const columns = `repeat(${Math.min(COLUMN_COUNT, imagePaths.length)}, max-content)`;
  return `<main style="display:inline-grid;grid-template-columns:${columns};gap:8px;padding:8px;background:#cdd4db;font:14px sans-serif">${figures.join('')}</main>`;
}

/** Writes screenshots/PROJECT/SPEC-N.png for each directory of screenshots that changed. */
export default async function writeContactSheets(): Promise<void> {
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  const page = await browser.newPage({ viewport: { width: 2100, height: 1800 } });
  for (const directory of listDirectories(SCREENSHOT_DIRECTORY).flatMap(listDirectories)) {
    const imagePaths = readdirSync(directory).map((name) => path.join(directory, name));
    const sheetTime = statSync(`${directory}-1.png`, { throwIfNoEntry: false })?.mtimeMs ?? 0;
    if (imagePaths.every((imagePath) => statSync(imagePath).mtimeMs < sheetTime)) continue;
    for (let index = 0; index * IMAGES_PER_SHEET < imagePaths.length; index++) {
      await page.setContent(
        renderSheet(imagePaths.slice(index * IMAGES_PER_SHEET, (index + 1) * IMAGES_PER_SHEET)),
      );
      await page.locator('main').screenshot({ path: `${directory}-${index + 1}.png` });
    }
  }
  await browser.close();
}
