import { Dimensions } from 'react-native';

import { TYPE_SCALE } from '@/theme/tokens';

// A native Text aligns left and right by the layout direction, and a native slider draws itself inverted.
// Their web versions do neither.
const BASE_STYLES = `
  html[dir='rtl'] .text-left { text-align: right !important; }
  html[dir='rtl'] .text-right { text-align: left !important; }
  html[dir='rtl'] [role='slider'] { direction: rtl; }
  textarea { field-sizing: content; }
  * { outline: none; }
  div:has(> [role='switch']) > div:nth-child(2) { background-color: white !important; }
  * { scrollbar-width: none; }
`;

/** Imitates the phone's text size setting, which a browser does not have. */
function createFontScaleStyles(fontScale: number): string {
  return Object.entries(TYPE_SCALE)
    .map(([variant, { fontSize, lineHeight, maxScale }]) => {
      const scale = Math.min(fontScale, maxScale);
      return `.text-${variant} { font-size: ${fontSize * scale}px !important; }
        .leading-${variant} { line-height: ${lineHeight * scale}px !important; }`;
    })
    .join('\n');
}

export function installPreviewStyles(fontScale: number): void {
  const style = document.createElement('style');
  style.textContent = BASE_STYLES + createFontScaleStyles(fontScale);
  document.head.append(style);
  // react-native-web reports a constant 1 and has no setter.
  Dimensions.get('window').fontScale = fontScale;
}
