/** The meaning of a coloured element. Colour is never the only signal: pair a tone with a word or an icon. */
export type Tone = 'primary' | 'profit' | 'loss' | 'warning' | 'secondary';

export const TINT_CLASSES: Record<Tone, string> = {
  primary: 'bg-primary-tint',
  profit: 'bg-profit-tint',
  loss: 'bg-loss-tint',
  warning: 'bg-warning-tint',
  secondary: 'bg-track',
};
