import { createNameMatcher } from './nameMatching';

function findMatch(scannedName: string, storedNames: string[]) {
  const match = createNameMatcher(storedNames.map((name, index) => ({ id: String(index), name })))(
    scannedName,
  );
  return match && { name: match.candidate.name, isDoubtful: match.isDoubtful };
}

it.each([
  ['case', 'FRESH MILK', 'Fresh milk'],
  ['accents', 'Creme brulee', 'Crème brûlée'],
  ['Arabic diacritics', 'حَلِيب', 'حليب'],
  ['alef forms', 'ارز', 'أرز'],
  ['ta marbuta', 'قهوه', 'قهوة'],
  ['the definite article', 'السكر', 'سكر'],
  ['spaces and punctuation', 'Cheese-cake', 'Cheesecake'],
  ['one wrong letter in a long word', 'Haloumi sandwich', 'Halloumi sandwich'],
])('matches with certainty across %s', (_difference, scannedName, storedName) => {
  expect(findMatch(scannedName, ['Black tea', storedName])).toEqual({ name: storedName, isDoubtful: false });
});

it.each([
  ['one wrong letter in a short word', 'Batter', 'Butter'],
  ['another size letter', 'Iced latte S', 'Iced latte L'],
  ['another number', 'Paper cup 8oz', 'Paper cup 6oz'],
  ['a brand and a size around the name', 'Farm fresh milk full fat 2L', 'Fresh milk'],
  ['another word order', 'Milk fresh', 'Fresh milk'],
])('marks %s as doubtful', (_difference, scannedName, storedName) => {
  expect(findMatch(scannedName, ['Black tea', storedName])).toEqual({ name: storedName, isDoubtful: true });
});

it('prefers a name that is wholly inside the scanned one', () => {
  expect(findMatch('Halloumi cheese', ['Cream cheese', 'Halloumi'])?.name).toBe('Halloumi');
});

it('marks a name that two records share as doubtful', () => {
  expect(findMatch('Sugar', ['Sugar', 'sugar'])?.isDoubtful).toBe(true);
});

it.each(['Vanilla syrup', '', '??'])('finds no match for "%s"', (scannedName) => {
  expect(findMatch(scannedName, ['Caramel syrup', '☕'])).toBeNull();
});
