import { distance } from 'fastest-levenshtein';

import { compareText, normalizeSearchText } from '../search';

const MIN_MATCH_SCORE = 0.6;
const MIN_SPELLING_SIMILARITY = 0.75;
const MIN_FUZZY_WORD_LENGTH = 4;
// One letter turns many shorter words into others: butter and batter, beef and beet.
const MIN_CERTAIN_TYPO_WORD_LENGTH = 7;

export interface NamedRecord {
  id: string;
  name: string;
}

export interface NameMatch<Candidate> {
  candidate: Candidate;
  /** The owner must confirm a doubtful match. */
  isDoubtful: boolean;
}

interface SplitName {
  words: string[];
  /** The words without spaces, so that `cheese cake` equals `cheesecake`. */
  letters: string;
}

/** The normalized words of a text, without punctuation or the Arabic definite article. */
export function splitWords(text: string): string[] {
  const words = normalizeSearchText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
  return words.map((word) => word.replace(/^ال(?=..)/, ''));
}

function splitName(name: string): SplitName {
  const words = splitWords(name);
  return { words, letters: words.join('') };
}

/** Whether two normalized words are equal or one edit apart. Short words and numbers must be equal. */
export function areSimilarWords(left: string, right: string): boolean {
  if (left === right) return true;
  if (Math.abs(left.length - right.length) > 1) return false;
  if (Math.max(left.length, right.length) < MIN_FUZZY_WORD_LENGTH) return false;
  return distance(left, right) === 1 && !/\d/.test(left + right);
}

function scoreSpelling(left: string, right: string): number {
  const length = Math.max(left.length, right.length);
  if (Math.min(left.length, right.length) < length * MIN_SPELLING_SIMILARITY) return 0;
  const similarity = 1 - distance(left, right) / length;
  return similarity >= MIN_SPELLING_SIMILARITY ? similarity : 0;
}

/** Favours a name that is wholly inside the other, since invoices add brands and sizes to a name. */
function scoreSharedWords(scanned: SplitName, stored: SplitName, similarWords: ReadonlySet<string>): number {
  const shorterCount = Math.min(scanned.words.length, stored.words.length);
  const sharedCount = Math.min(stored.words.filter((word) => similarWords.has(word)).length, shorterCount);
  if (sharedCount === 0) return 0;
  return sharedCount / (scanned.words.length + stored.words.length) + sharedCount / shorterCount / 2;
}

function differsOnlyByTypos(scanned: SplitName, stored: SplitName): boolean {
  return (
    scanned.words.length === stored.words.length &&
    stored.words.every((word, index) => {
      const scannedWord = scanned.words[index] ?? '';
      if (word === scannedWord) return true;
      return word.length >= MIN_CERTAIN_TYPO_WORD_LENGTH && areSimilarWords(word, scannedWord);
    })
  );
}

/** Returns a function that finds the candidate which a scanned name most likely means, or null. */
export function createNameMatcher<Candidate extends NamedRecord>(
  candidates: Iterable<Candidate>,
): (scannedName: string) => NameMatch<Candidate> | null {
  const entries = Array.from(candidates, (candidate) => ({ candidate, name: splitName(candidate.name) }));
  entries.sort((left, right) => compareText(left.candidate.id, right.candidate.id));
  const vocabulary = [...new Set(entries.flatMap(({ name }) => name.words))];

  return (scannedName) => {
    const scanned = splitName(scannedName);
    if (scanned.letters === '') return null;
    const [exactEntry, otherExactEntry] = entries.filter(({ name }) => name.letters === scanned.letters);
    if (exactEntry) return { candidate: exactEntry.candidate, isDoubtful: otherExactEntry !== undefined };

    const similarWords = new Set(
      vocabulary.filter((word) => scanned.words.some((scannedWord) => areSimilarWords(word, scannedWord))),
    );
    const [best, runnerUp] = entries
      .map((entry) => ({
        entry,
        score: Math.max(
          scoreSpelling(scanned.letters, entry.name.letters),
          scoreSharedWords(scanned, entry.name, similarWords),
        ),
      }))
      .filter(({ score }) => score >= MIN_MATCH_SCORE)
      .sort((left, right) => right.score - left.score);
    if (!best) return null;
    const isCertain = differsOnlyByTypos(scanned, best.entry.name) && runnerUp?.score !== best.score;
    return { candidate: best.entry.candidate, isDoubtful: !isCertain };
  };
}
