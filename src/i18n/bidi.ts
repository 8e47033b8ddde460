const FIRST_STRONG_ISOLATE = '\u2068';
const RIGHT_TO_LEFT_ISOLATE = '\u2067';
const POP_DIRECTIONAL_ISOLATE = '\u2069';
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

export type Direction = 'ltr' | 'rtl';

/** Keeps a name or a signed amount from reordering the text around it. All-Latin text needs no marks. */
export function isolateText(text: string, direction: Direction): string {
  if (direction === 'ltr' && !RIGHT_TO_LEFT_LETTER.test(text)) return text;
  // A list of isolated names has no direction of its own, so it takes the sentence's.
  const isComposite = direction === 'rtl' && text.split(FIRST_STRONG_ISOLATE).length > 2;
  return `${isComposite ? RIGHT_TO_LEFT_ISOLATE : FIRST_STRONG_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`;
}
