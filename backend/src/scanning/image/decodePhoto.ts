import sharp from 'sharp';
import { assertSupportedImage, throwInvalidImage } from '../../images/assertSupportedImage.ts';
import { renderPipeline, type GrayscaleImage } from './grayscaleImage.ts';

const MAX_EDGE_PX = 3000;

/** Decodes an uploaded photo to grayscale, with its EXIF orientation applied. */
export async function decodePhoto(image: Buffer): Promise<GrayscaleImage> {
  await assertSupportedImage(image);
  const pipeline = sharp(image, { failOn: 'error' })
    .rotate()
    .flatten({ background: 'white' })
    .grayscale()
    .resize(MAX_EDGE_PX, MAX_EDGE_PX, { fit: 'inside', withoutEnlargement: true });
  return renderPipeline(pipeline).catch(throwInvalidImage);
}
