import { ACCENTS, getColors } from './tokens';

function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor, secondColor) {
  const luminances = [calculateLuminance(firstColor), calculateLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TONES = ['primary', 'profit', 'loss', 'warning'];
const TEXT_PAIRS = [
  ...['text', 'secondary', ...TONES].flatMap((color) => [
    [color, 'background'],
    [color, 'card'],
  ]),
  ...TONES.flatMap((tone) => ['text', 'secondary', tone].map((color) => [color, `${tone}-tint`])),
  ['secondary', 'track'],
  ['text', 'thumb'],
  ['on-primary', 'primary'],
  ['on-hero', 'hero'],
  ['on-hero', 'hero-loss'],
  ['background', 'text'],
];

describe.each(['light', 'dark'])('%s scheme', (scheme) => {
  it.each(ACCENTS)('keeps a text contrast of 4.5 with the %s accent', (accent) => {
    const colors = getColors(scheme, accent);

    const failingPairs = TEXT_PAIRS.filter(
      ([foreground, background]) => calculateContrast(colors[foreground], colors[background]) < 4.5,
    );

    expect(failingPairs).toEqual([]);
  });
});
