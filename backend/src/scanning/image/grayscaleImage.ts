import sharp, { type Sharp } from 'sharp';

/** Uncompressed pixels, one byte each. */
export interface GrayscaleImage {
  pixels: Buffer;
  width: number;
  height: number;
}

export function createPipeline({ pixels, width, height }: GrayscaleImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 1 } });
}

/** sharp applies a pipeline's operations in a fixed order; any other order needs a render between. */
export async function renderPipeline(pipeline: Sharp): Promise<GrayscaleImage> {
  const { data, info } = await pipeline
    .extractChannel(0)
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

export function encodePng(image: GrayscaleImage): Promise<Buffer> {
  return createPipeline(image).toColourspace('b-w').png({ compressionLevel: 1 }).toBuffer();
}
