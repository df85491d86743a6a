import {
  createPipeline,
  encodePng,
  renderPipeline,
  type GrayscaleImage,
} from './grayscaleImage.ts';
import { normalizeLighting } from './normalizeLighting.ts';

export interface ImageFilters {
  /** Blur joins the separate dots of thermal and dot-matrix print. */
  blurSigma?: number;
  /** Makes faded ink black and faint stains white. */
  shouldStretchContrast?: boolean;
  /** Keeps text in a deep shadow, at the cost of noise around the paper. */
  shouldKeepDarkAreas?: boolean;
}

export interface OcrInput {
  png: Buffer;
  /** The applied vertical scale, which is below the requested one for a very large result. */
  scaleY: number;
}

/** These bound the time and memory of one recognition pass. */
const MAX_EDGE_PX = 8000;
const MAX_PIXEL_COUNT = 8_000_000;
const CONTRAST_GAIN = 1.2;
const CONTRAST_OFFSET = -27;

async function stretchContrast(image: GrayscaleImage): Promise<GrayscaleImage> {
  const stretchedImage = await renderPipeline(createPipeline(image).normalise());
  return renderPipeline(createPipeline(stretchedImage).linear(CONTRAST_GAIN, CONTRAST_OFFSET));
}

/** Resizes `image` and renders it as dark text on white. */
export async function renderOcrInput(
  image: GrayscaleImage,
  scale: { x: number; y: number },
  { blurSigma, shouldStretchContrast = false, shouldKeepDarkAreas = false }: ImageFilters,
): Promise<OcrInput> {
  const width = image.width * scale.x;
  const height = image.height * scale.y;
  const limitScale = Math.min(
    1,
    MAX_EDGE_PX / Math.max(width, height),
    Math.sqrt(MAX_PIXEL_COUNT / (width * height)),
  );
  const resizedImage = await renderPipeline(
    createPipeline(image)
      .resize(Math.ceil(width * limitScale), Math.ceil(height * limitScale), { fit: 'fill' })
      .blur(blurSigma ?? false),
  );
  const evenImage = await normalizeLighting(resizedImage, shouldKeepDarkAreas);
  return {
    png: await encodePng(shouldStretchContrast ? await stretchContrast(evenImage) : evenImage),
    scaleY: resizedImage.height / image.height,
  };
}
