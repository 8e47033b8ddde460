const { FONT_FAMILIES, TYPE_SCALE, getColors } = require('./src/theme/tokens');

function mapValues(object, mapValue) {
  return Object.fromEntries(Object.entries(object).map(([key, value]) => [key, mapValue(value, key)]));
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight is a font family of its own, so font-semibold selects a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      white: '#FFFFFF',
      black: '#000000',
      ...mapValues(getColors('light', 'teal'), (_color, name) => `var(--color-${name})`),
    },
    fontSize: mapValues(TYPE_SCALE, ({ fontSize }) => `${fontSize}px`),
    lineHeight: mapValues(TYPE_SCALE, ({ lineHeight }) => `${lineHeight}px`),
    extend: {
      fontFamily: FONT_FAMILIES,
      borderRadius: { control: '12px', card: '16px', sheet: '24px' },
    },
  },
};
