import { createPipeline, renderPipeline, type GrayscaleImage } from '../image/grayscaleImage.ts';
import { renderOcrInput, type ImageFilters } from '../image/renderOcrInput.ts';
import { straightenText, type TextImage, type TextLayout } from '../image/straightenText.ts';
import type { OcrEngine } from './createOcrEngine.ts';
import { estimateTextLayout, getLegibleWords } from './estimateTextLayout.ts';

interface LayoutAttempt extends ImageFilters {
  rotationDegrees: number;
  pixelCount: number;
}

interface LayoutResult {
  image: GrayscaleImage;
  layout: TextLayout | null;
  wordCount: number;
}

/** An upright photo, then faint or small print, other orientations, and a deep shadow. */
const LAYOUT_ATTEMPTS: LayoutAttempt[] = [
  { rotationDegrees: 0, pixelCount: 1_400_000 },
  { rotationDegrees: 0, pixelCount: 2_800_000, blurSigma: 2, shouldStretchContrast: true },
  { rotationDegrees: 90, pixelCount: 1_400_000 },
  { rotationDegrees: 270, pixelCount: 1_400_000 },
  { rotationDegrees: 180, pixelCount: 1_400_000 },
  { rotationDegrees: 18, pixelCount: 2_000_000 },
  { rotationDegrees: -18, pixelCount: 2_000_000 },
  { rotationDegrees: 0, pixelCount: 1_400_000, blurSigma: 1, shouldKeepDarkAreas: true },
];
const SUFFICIENT_WORD_COUNT = 8;

async function measureLayout(
  engine: OcrEngine,
  photo: GrayscaleImage,
  attempt: LayoutAttempt,
): Promise<LayoutResult> {
  const image = await renderPipeline(createPipeline(photo).rotate(attempt.rotationDegrees));
  const scale = Math.sqrt(attempt.pixelCount / (image.width * image.height));
  const { png, scaleY } = await renderOcrInput(image, { x: scale, y: scale }, attempt);
  const lines = await engine.recognizeLines(png);
  return {
    image,
    layout: estimateTextLayout(lines, scaleY, image),
    wordCount: getLegibleWords(lines).length,
  };
}

/** Returns the text in `photo`, cropped, upright and level, or null when none is legible. */
export async function locateText(
  engine: OcrEngine,
  photo: GrayscaleImage,
  hasTimeLeft: () => boolean,
): Promise<TextImage | null> {
  let bestResult: LayoutResult = { image: photo, layout: null, wordCount: 0 };
  for (const attempt of LAYOUT_ATTEMPTS) {
    const result = await measureLayout(engine, photo, attempt);
    if (result.wordCount > bestResult.wordCount) bestResult = result;
    if (result.wordCount >= SUFFICIENT_WORD_COUNT || !hasTimeLeft()) break;
  }
  return bestResult.layout && straightenText(bestResult.image, bestResult.layout);
}
