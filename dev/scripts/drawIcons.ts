// Draws the PNG files in assets/ from the brand mark. Run it with `npx tsx dev/scripts/drawIcons.ts`.
import { chromium } from '@playwright/test';

import { BRAND_MARK } from '@/theme/brandMark';

import { CHROMIUM_PATH } from './chromiumPath';

const { groundColor, letterColor, letterPath, coinColor, coinPath, strokeWidth } = BRAND_MARK;

// Android masks an adaptive icon down to its central 61%, so those are drawn smaller.
const ICONS = [
  { name: 'icon', size: 1024, scale: 1, ground: groundColor, coin: coinColor },
  { name: 'adaptive-icon', size: 1024, scale: 0.66, ground: 'none', coin: coinColor },
  { name: 'monochrome-icon', size: 1024, scale: 0.66, ground: 'none', coin: letterColor },
  { name: 'notification-icon', size: 96, scale: 1.3, ground: 'none', coin: letterColor },
  { name: 'splash-icon', size: 1024, scale: 1, ground: 'none', coin: coinColor },
];

function renderSvg({ size, scale, ground, coin }: (typeof ICONS)[number]): string {
  return `<svg width="${size}" height="${size}" viewBox="0 0 100 100">
    <rect width="100" height="100" fill="${ground}"/>
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)" fill="none"
       stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round">
      <path d="${letterPath}" stroke="${letterColor}"/><path d="${coinPath}" stroke="${coin}"/>
    </g>
  </svg>`;
}

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: CHROMIUM_PATH });
  const page = await browser.newPage({ viewport: { width: 1100, height: 1100 } });
  for (const icon of ICONS) {
    await page.setContent(renderSvg(icon));
    await page.locator('svg').screenshot({ path: `assets/${icon.name}.png`, omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
