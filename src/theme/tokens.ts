export type ColorScheme = 'light' | 'dark';

export const ACCENTS = ['teal', 'blue', 'violet', 'slate'] as const;
export type Accent = (typeof ACCENTS)[number];

const BASE_COLORS = {
  light: {
    background: '#F3F5F6',
    card: '#FFFFFF',
    border: '#E3E7EB',
    track: '#E6EAED',
    thumb: '#FFFFFF',
    text: '#14202B',
    secondary: '#5B6775',
    'on-hero': '#FFFFFF',
    'hero-loss': '#A32626',
    profit: '#146C36',
    'profit-tint': '#E3F5E9',
    loss: '#BE2323',
    'loss-tint': '#FDEAEA',
    warning: '#8A5200',
    'warning-tint': '#FDF1DA',
  },
  dark: {
    background: '#0B0D0F',
    card: '#1A1D21',
    border: '#2B3036',
    track: '#24282D',
    thumb: '#3A4048',
    text: '#F3F5F7',
    secondary: '#9AA5B1',
    'on-hero': '#FFFFFF',
    'hero-loss': '#7F2323',
    profit: '#4ADE80',
    'profit-tint': '#14301F',
    loss: '#F98A8A',
    'loss-tint': '#3A1A1A',
    warning: '#FBBF24',
    'warning-tint': '#38290B',
  },
};

const ACCENT_COLORS = {
  teal: {
    light: { primary: '#0F766E', 'on-primary': '#FFFFFF', 'primary-tint': '#E0F2EF', hero: '#0F766E' },
    dark: { primary: '#2DD4BF', 'on-primary': '#06201D', 'primary-tint': '#12332F', hero: '#115E59' },
  },
  blue: {
    light: { primary: '#1D5BD0', 'on-primary': '#FFFFFF', 'primary-tint': '#E4EDFC', hero: '#1D5BD0' },
    dark: { primary: '#7DB1FF', 'on-primary': '#081A36', 'primary-tint': '#15294A', hero: '#1E448F' },
  },
  violet: {
    light: { primary: '#6D3BD1', 'on-primary': '#FFFFFF', 'primary-tint': '#EFE8FC', hero: '#6D3BD1' },
    dark: { primary: '#BBA2FB', 'on-primary': '#1D0F3D', 'primary-tint': '#2B2048', hero: '#4F2C9B' },
  },
  slate: {
    light: { primary: '#33465C', 'on-primary': '#FFFFFF', 'primary-tint': '#E3E9F0', hero: '#2B3C50' },
    dark: { primary: '#BFCEDF', 'on-primary': '#111A24', 'primary-tint': '#27313D', hero: '#334459' },
  },
};

/** Fills for charts and breakdown bars. They carry no text, and read on a card in both schemes. */
export const SERIES_COLORS = {
  grey: '#8E9BB0',
  violet: '#7C6BE0',
  pink: '#D9689F',
  amber: '#E59D35',
  blue: '#4A9FD8',
  green: '#22A45A',
  red: '#E06A6A',
};

export const SCRIM_COLOR = 'rgba(6, 10, 14, 0.55)';

export function getColors(scheme: ColorScheme, accent: Accent) {
  return { ...BASE_COLORS[scheme], ...ACCENT_COLORS[accent][scheme] };
}

export type Colors = ReturnType<typeof getColors>;
export type ColorName = keyof Colors;

export const FONT_FAMILIES = {
  regular: 'IBMPlexSansArabic_400Regular',
  semibold: 'IBMPlexSansArabic_600SemiBold',
  bold: 'IBMPlexSansArabic_700Bold',
};

/**
 * Line heights are about 1.5, the font's own. `maxScale` bounds the system text size:
 * running text doubles, while text that is already large or sits in a fixed grid grows less.
 */
export const TYPE_SCALE = {
  display: { fontSize: 40, lineHeight: 56, maxScale: 1.2 },
  title: { fontSize: 26, lineHeight: 38, maxScale: 1.3 },
  heading: { fontSize: 17, lineHeight: 26, maxScale: 2 },
  body: { fontSize: 15, lineHeight: 22, maxScale: 2 },
  caption: { fontSize: 13, lineHeight: 20, maxScale: 2 },
  footnote: { fontSize: 12, lineHeight: 18, maxScale: 2 },
  control: { fontSize: 15, lineHeight: 22, maxScale: 1.3 },
  compact: { fontSize: 12, lineHeight: 18, maxScale: 1.3 },
  chart: { fontSize: 12, lineHeight: 18, maxScale: 1 },
};

export type TextVariant = keyof typeof TYPE_SCALE;

export const PAGE_MARGIN = 16;
