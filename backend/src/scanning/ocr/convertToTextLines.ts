import { sumBy } from '@tallygrove/core/money/sumBy';
import type { Line, Word } from 'tesseract.js';
import type { TextLine } from '../parsing/textLine.ts';

const MIN_SHORT_WORD_CONFIDENCE = 70;

/** The paper's edges and the surface around it are read as short words with low confidence. */
function isPrintedWord({ text, confidence }: Word): boolean {
  if (/\d|\p{L}{4}/u.test(text)) return true;
  return /\p{L}/u.test(text) && confidence >= MIN_SHORT_WORD_CONFIDENCE;
}

function trimNoise(words: Word[]): Word[] {
  return words.slice(words.findIndex(isPrintedWord), words.findLastIndex(isPrintedWord) + 1);
}

export function convertToTextLines(lines: Line[], characterHeightPx: number): TextLine[] {
  return lines.flatMap((line) => {
    const words = trimNoise(line.words);
    // On curled paper a line is not level, and it is the amounts that must align between passes.
    const anchorWord = words.findLast(({ text }) => /\d.*\d/.test(text)) ?? words.at(-1);
    if (!anchorWord) return [];
    return {
      text: words.map((word) => word.text).join(' '),
      position: (anchorWord.bbox.y0 + anchorWord.bbox.y1) / 2 / characterHeightPx,
      confidence: sumBy(words, (word) => word.confidence) / words.length / 100,
    };
  });
}
