import Fuse from 'fuse.js/basic';
import { normalizeLabel } from '../csv/normalizeLabel.ts';

const WORD_SEPARATOR = /[\s\p{P}]+/u;
const APOSTROPHE = /['’]/g;
/** Unicode normalization does not reduce these letters to ASCII. */
const SPECIAL_LETTER = /[ßæœøłđı]/g;
const ASCII_BY_SPECIAL_LETTER: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};

const MIN_FUZZY_TERM_LENGTH = 4;
/** A score is the number of typos divided by the length of the term. */
const MAX_SCORE = 0.4;
/** Only words near the best score match, so "rent" finds "tent" only when no text has "rent". */
const MAX_SCORE_ABOVE_BEST = 0.15;
/** A match's offset from the start of the word, divided by this, is added to its score. */
const OFFSET_DIVISOR = 30;

export interface TextIndex {
  /** Returns the texts that match every word of `query`, in any order. */
  findTexts(query: string): Set<string>;
}

function splitWords(text: string): string[] {
  return normalizeLabel(text)
    .replace(APOSTROPHE, '')
    .replace(SPECIAL_LETTER, (letter) => ASCII_BY_SPECIAL_LETTER[letter] ?? letter)
    .split(WORD_SEPARATOR)
    .filter((word) => word !== '');
}

function hasDigit(word: string): boolean {
  return /\d/.test(word);
}

function groupTextsByWord(texts: Iterable<string>): Map<string, string[]> {
  const textsByWord = new Map<string, string[]>();
  for (const text of texts) {
    for (const word of splitWords(text)) {
      const wordTexts = textsByWord.get(word);
      if (wordTexts) wordTexts.push(text);
      else textsByWord.set(word, [text]);
    }
  }
  return textsByWord;
}

/** Fuzzy matching is slow, so it runs on the distinct words, which are far fewer than the texts. */
export function createTextIndex(texts: readonly string[]): TextIndex {
  const distinctTexts = new Set(texts);
  const textsByWord = groupTextsByWord(distinctTexts);
  const words = [...textsByWord.keys()];
  const fuse = new Fuse(
    words.filter((word) => !hasDigit(word)),
    { threshold: MAX_SCORE, distance: OFFSET_DIVISOR, includeScore: true },
  );

  function findWords(term: string): string[] {
    const exactWords = words.filter((word) => word.includes(term));
    if (term.length < MIN_FUZZY_TERM_LENGTH || hasDigit(term)) return exactWords;
    const oneTypoScore = 1 / term.length;
    if (exactWords.length > 0 && oneTypoScore > MAX_SCORE_ABOVE_BEST) return exactWords;

    const results = fuse.search(term);
    const bestScore = exactWords.length > 0 ? 0 : (results[0]?.score ?? 0);
    const closeResults = results.filter(
      ({ score = 1 }) => score <= bestScore + MAX_SCORE_ABOVE_BEST,
    );
    return [...exactWords, ...closeResults.map(({ item }) => item)];
  }

  function findTexts(query: string): Set<string> {
    let matchingTexts = distinctTexts;
    for (const term of splitWords(query)) {
      const termTexts = findWords(term).flatMap((word) => textsByWord.get(word) ?? []);
      matchingTexts = new Set(termTexts.filter((text) => matchingTexts.has(text)));
      if (matchingTexts.size === 0) break;
    }
    return matchingTexts;
  }

  return { findTexts };
}
