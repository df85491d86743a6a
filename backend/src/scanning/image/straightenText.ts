import type { Region } from 'sharp';
import { createPipeline, renderPipeline, type GrayscaleImage } from './grayscaleImage.ts';

/** Where and how the text lies in a photo, in the photo's pixels. */
export interface TextLayout {
  region: Region;
  skewDegrees: number;
  characterWidthPx: number;
  characterHeightPx: number;
}

export interface TextImage extends GrayscaleImage {
  characterWidthPx: number;
  characterHeightPx: number;
}

/** Rotation blurs small text, so the image is first enlarged to this character height. */
const ROTATION_CHARACTER_HEIGHT_PX = 40;
const MAX_ROTATION_EDGE_PX = 4000;

/** Crops `photo` to its text and makes the lines level. */
export async function straightenText(
  photo: GrayscaleImage,
  layout: TextLayout,
): Promise<TextImage> {
  const { region, skewDegrees, characterWidthPx, characterHeightPx } = layout;
  const scale = Math.min(
    ROTATION_CHARACTER_HEIGHT_PX / characterHeightPx,
    MAX_ROTATION_EDGE_PX / Math.max(region.width, region.height),
  );
  const croppedImage = await renderPipeline(
    createPipeline(photo)
      .extract(region)
      .resize(Math.ceil(region.width * scale)),
  );
  return {
    ...(await renderPipeline(createPipeline(croppedImage).rotate(-skewDegrees))),
    characterWidthPx: characterWidthPx * scale,
    characterHeightPx: characterHeightPx * scale,
  };
}
