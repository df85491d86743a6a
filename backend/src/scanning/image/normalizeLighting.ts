import type { Blend, OverlayOptions, Sharp } from 'sharp';
import { createPipeline, renderPipeline, type GrayscaleImage } from './grayscaleImage.ts';

const WHITE = 255;
const BACKGROUND_SHRINK_FACTOR = 6;
/** In pixels of the shrunk image; wide enough that paper, not ink, is the median. */
const BACKGROUND_MEDIAN_SIZE_PX = 11;
/** Fractions of the brightest background. The mask fades between the two. */
const MAX_DARK_BRIGHTNESS = 0.3;
const MIN_PAPER_BRIGHTNESS = 0.45;

async function estimateBackground(image: GrayscaleImage): Promise<GrayscaleImage> {
  const shrinkEdge = (edgePx: number): number =>
    Math.max(BACKGROUND_MEDIAN_SIZE_PX, Math.round(edgePx / BACKGROUND_SHRINK_FACTOR));
  const shrunkImage = await renderPipeline(
    createPipeline(image).resize(shrinkEdge(image.width), shrinkEdge(image.height), {
      fit: 'fill',
    }),
  );
  return renderPipeline(createPipeline(shrunkImage).median(BACKGROUND_MEDIAN_SIZE_PX));
}

/** Returns a mask that is white where `background` is too dark to be paper. */
async function createDarkAreaMask(background: GrayscaleImage): Promise<Sharp> {
  const { channels } = await createPipeline(background).stats();
  const paperLevel = Math.max(1, ...channels.map((channel) => channel.max));
  const slope = WHITE / (MIN_PAPER_BRIGHTNESS - MAX_DARK_BRIGHTNESS);
  return createPipeline(background).linear(-slope / paperLevel, slope * MIN_PAPER_BRIGHTNESS);
}

/**
 * Divides the image by its local background, which makes shadows and tinted paper white.
 * `shouldKeepDarkAreas` false also erases dark surroundings, whose noise the division amplifies.
 */
export async function normalizeLighting(
  image: GrayscaleImage,
  shouldKeepDarkAreas: boolean,
): Promise<GrayscaleImage> {
  const { width, height } = image;
  const createOverlay = async (pipeline: Sharp, blend: Blend): Promise<OverlayOptions> => {
    const { pixels } = await renderPipeline(pipeline.resize(width, height, { fit: 'fill' }));
    return { input: pixels, raw: { width, height, channels: 1 }, blend };
  };
  const background = await estimateBackground(image);
  // The colour-dodge blend computes base / (1 - overlay).
  const overlays = [await createOverlay(createPipeline(background).negate(), 'colour-dodge')];
  if (!shouldKeepDarkAreas) {
    overlays.push(await createOverlay(await createDarkAreaMask(background), 'screen'));
  }
  return renderPipeline(createPipeline(image).composite(overlays));
}
