import type { ReceiptScan } from '@tallygrove/core/api/scanSchemas';
import type { GrayscaleImage } from './image/grayscaleImage.ts';
import { renderOcrInput, type ImageFilters } from './image/renderOcrInput.ts';
import type { TextImage } from './image/straightenText.ts';
import { convertToTextLines } from './ocr/convertToTextLines.ts';
import type { OcrEngine } from './ocr/createOcrEngine.ts';
import { locateText } from './ocr/locateText.ts';
import { parseReceipt } from './parsing/parseReceipt.ts';
import type { TextLine } from './parsing/textLine.ts';

interface RecognitionPass extends ImageFilters {
  characterWidthPx: number;
  characterHeightPx: number;
}

/** Each rendering makes Tesseract misread different digits, so the passes correct each other. */
const RECOGNITION_PASSES: RecognitionPass[] = [
  { characterWidthPx: 14, characterHeightPx: 20 },
  { characterWidthPx: 20, characterHeightPx: 30, blurSigma: 1, shouldStretchContrast: true },
  { characterWidthPx: 16, characterHeightPx: 22, blurSigma: 0.6, shouldStretchContrast: true },
  { characterWidthPx: 20, characterHeightPx: 30 },
  { characterWidthPx: 26, characterHeightPx: 30, blurSigma: 1.2, shouldStretchContrast: true },
  { characterWidthPx: 24, characterHeightPx: 32, blurSigma: 1.5, shouldKeepDarkAreas: true },
  { characterWidthPx: 20, characterHeightPx: 22 },
  { characterWidthPx: 30, characterHeightPx: 36, blurSigma: 1 },
];
/** One pass can drop a line and still add up. */
const MIN_PASS_COUNT = 2;

async function runPass(
  engine: OcrEngine,
  image: TextImage,
  pass: RecognitionPass,
): Promise<TextLine[]> {
  const scale = {
    x: pass.characterWidthPx / image.characterWidthPx,
    y: pass.characterHeightPx / image.characterHeightPx,
  };
  const { png, scaleY } = await renderOcrInput(image, scale, pass);
  return convertToTextLines(await engine.recognizeLines(png), image.characterHeightPx * scaleY);
}

/** Runs recognition passes over `photo` until its amounts add up or `hasTimeLeft` returns false. */
export async function recognizeReceipt(
  engine: OcrEngine,
  photo: GrayscaleImage,
  currency: string,
  hasTimeLeft: () => boolean,
): Promise<ReceiptScan> {
  let scan: ReceiptScan = { items: [], totalMinor: null, isConfident: false };
  const textImage = await locateText(engine, photo, hasTimeLeft);
  if (!textImage) return scan;

  const passResults: TextLine[][] = [];
  for (const pass of RECOGNITION_PASSES) {
    passResults.push(await runPass(engine, textImage, pass));
    scan = await parseReceipt(passResults, currency);
    if ((scan.isConfident && passResults.length >= MIN_PASS_COUNT) || !hasTimeLeft()) break;
  }
  return scan;
}
