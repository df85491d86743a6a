import type { Line, Word } from 'tesseract.js';
import type { TextLayout } from '../image/straightenText.ts';

interface ImageSize {
  width: number;
  height: number;
}

const MIN_WORD_CONFIDENCE = 55;
const MIN_WORD_COUNT = 2;
/** Fewer words than this may cover only a part of the receipt. */
const MIN_CROP_WORD_COUNT = 20;
const HORIZONTAL_MARGIN_CHARACTERS = 9;
const VERTICAL_MARGIN_CHARACTERS = 10;

function isLegibleWord(word: Word): boolean {
  return word.confidence >= MIN_WORD_CONFIDENCE && /[a-z]{4}|\d[.,\d]\d\d/i.test(word.text);
}

export function getLegibleWords(lines: Line[]): Word[] {
  return lines.flatMap((line) => line.words).filter(isLegibleWord);
}

function getMedian(values: number[]): number {
  return values.toSorted((left, right) => left - right)[Math.floor(values.length / 2)] ?? 0;
}

function getSkewDegrees({ baseline }: Line): number {
  return (Math.atan2(baseline.y1 - baseline.y0, baseline.x1 - baseline.x0) * 180) / Math.PI;
}

/**
 * Measures the text in `lines`, which were recognized in a copy of the photo resized by `scale`.
 * Returns null when too few words are legible.
 */
export function estimateTextLayout(
  lines: Line[],
  scale: number,
  photoSize: ImageSize,
): TextLayout | null {
  const words = getLegibleWords(lines);
  if (words.length < MIN_WORD_COUNT) return null;

  const boxes = words.map((word) => word.bbox);
  const characterHeightPx = getMedian(boxes.map((box) => box.y1 - box.y0)) / scale;
  const characterWidthPx =
    getMedian(words.map(({ bbox, text }) => (bbox.x1 - bbox.x0) / text.length)) / scale;
  const [left, width] = getPaddedRange(
    boxes.flatMap((box) => [box.x0 / scale, box.x1 / scale]),
    HORIZONTAL_MARGIN_CHARACTERS * characterWidthPx,
    photoSize.width,
  );
  const [top, height] = getPaddedRange(
    boxes.flatMap((box) => [box.y0 / scale, box.y1 / scale]),
    VERTICAL_MARGIN_CHARACTERS * characterHeightPx,
    photoSize.height,
  );
  const legibleLines = lines.filter((line) => line.words.some(isLegibleWord));
  return {
    region:
      words.length >= MIN_CROP_WORD_COUNT
        ? { left, top, width, height }
        : { left: 0, top: 0, width: photoSize.width, height: photoSize.height },
    skewDegrees: getMedian(legibleLines.map(getSkewDegrees)),
    characterWidthPx,
    characterHeightPx,
  };
}

function getPaddedRange(
  coordinates: number[],
  marginPx: number,
  limitPx: number,
): [start: number, length: number] {
  const start = Math.max(0, Math.floor(Math.min(...coordinates) - marginPx));
  const end = Math.min(limitPx, Math.ceil(Math.max(...coordinates) + marginPx));
  return [start, end - start];
}
