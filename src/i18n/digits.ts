export const DIGIT_STYLES = ['latin', 'arabicIndic'] as const;
export type DigitStyle = (typeof DIGIT_STYLES)[number];

const LATIN_CHARACTERS = '0123456789.,%';
const ARABIC_INDIC_CHARACTERS = '٠١٢٣٤٥٦٧٨٩٫٬٪';

/** Rewrites the digits, separators and percent sign of a formatted number in `digitStyle`. */
export function localizeDigits(numberText: string, digitStyle: DigitStyle): string {
  if (digitStyle === 'latin') return numberText;
  return numberText.replace(/[\d.,%]/g, (character) =>
    ARABIC_INDIC_CHARACTERS.charAt(LATIN_CHARACTERS.indexOf(character)),
  );
}
