import { removeInvisibleCharacters, toLatinDigits } from './digits';

/** Folds the differences that people ignore when they type a name: `ارز` and `أرز` give the same text. */
export function normalizeSearchText(text: string): string {
  return (
    toLatinDigits(removeInvisibleCharacters(text))
      // Decomposition separates accents, and the hamza and madda of أ إ آ ؤ ئ, from their letters.
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\u0300-\u036f\u0610-\u061a\u0640\u064b-\u065f\u0670]/g, '')
      .replace(/ٱ/g, 'ا')
      .replace(/[ىی]/g, 'ي')
      .replace(/ک/g, 'ك')
      .replace(/ة/g, 'ه')
      .replace(/\s+/g, ' ')
      .trim()
  );
}

/** Keeps the values whose text contains every word of `query`, in their order. */
export function filterByQuery<Value>(
  values: readonly Value[],
  query: string,
  getText: (value: Value) => string,
): readonly Value[] {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === '') return values;
  const words = normalizedQuery.split(' ');
  return values.filter((value) => {
    const text = normalizeSearchText(getText(value));
    return words.every((word) => text.includes(word));
  });
}

/** Alphabetical order for lists. It uses no locale data, so every device agrees. */
export function sortByName<Value>(values: Iterable<Value>, getName: (value: Value) => string): Value[] {
  return Array.from(values, (value) => ({ value, key: normalizeSearchText(getName(value)) }))
    .sort((left, right) => compareText(left.key, right.key))
    .map(({ value }) => value);
}

/** Order by UTF-16 code unit. */
export function compareText(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
