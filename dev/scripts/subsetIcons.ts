// Cuts the Material Community Icons font down to the icons that src/ names. Run `npm run icons` after using a new one.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import subsetFont from 'subset-font';

const ICON_PACKAGE = 'node_modules/@mdi/font';

function readSourceStrings(): Set<string> {
  const sourcePaths = readdirSync('src', { recursive: true, encoding: 'utf8' }).filter(
    (filePath) => /\.tsx?$/.test(filePath) && !/\.test\.|^(api|i18n)\b/.test(filePath),
  );
  const source = sourcePaths.map((filePath) => readFileSync(path.join('src', filePath), 'utf8')).join('\n');
  // A name stands in quotes, or as a bare object key.
  return new Set(source.match(/(?<=['"])[a-z0-9-]+(?=['"])|(?<=^ {2})[a-z]+(?=:)/gm));
}

async function subsetIcons(): Promise<void> {
  const sourceStrings = readSourceStrings();
  const stylesheet = readFileSync(`${ICON_PACKAGE}/css/materialdesignicons.css`, 'utf8');
  const glyphs = [...stylesheet.matchAll(/\.mdi-([a-z0-9-]+)::before \{\s*content: "\\(\w+)"/g)]
    .map(([, name = '', hexCode = '']) => [name, parseInt(hexCode, 16)] as const)
    .filter(([name]) => sourceStrings.has(name));

  const font = readFileSync(`${ICON_PACKAGE}/fonts/materialdesignicons-webfont.ttf`);
  const characters = String.fromCodePoint(...glyphs.map(([, codePoint]) => codePoint));
  writeFileSync('assets/icons.ttf', await subsetFont(font, characters, { targetFormat: 'sfnt' }));
  writeFileSync('src/theme/iconGlyphs.json', `${JSON.stringify(Object.fromEntries(glyphs), null, 2)}\n`);
  console.log(`assets/icons.ttf holds ${glyphs.length} icons.`);
}

void subsetIcons();
