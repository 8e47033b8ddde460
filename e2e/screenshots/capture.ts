import path from 'node:path';

import type { AppDriver } from '../support/appDriver';
import { test } from '../support/test';

export const SCREENSHOT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

/** Writes screenshots/PROJECT/SPEC/NAME.png once the screen has stopped changing. */
export async function captureScreen({ page }: AppDriver, name: string): Promise<void> {
  const { project, file } = test.info();
  const filePath = path.join(
    SCREENSHOT_DIRECTORY,
    project.name,
    path.basename(file, '.spec.ts'),
    `${name}.png`,
  );
  let previousImage = await page.screenshot();
  for (let attempt = 0; attempt < 5; attempt++) {
    const image = await page.screenshot({ path: filePath });
    if (image.equals(previousImage)) return;
    previousImage = image;
  }
}
