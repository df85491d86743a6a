import { PHOTO_JPEG_QUALITY_PERCENT } from '@tallygrove/core/receipts/photoFormat';
import sharp from 'sharp';
import { assertSupportedImage, throwInvalidImage } from './assertSupportedImage.ts';

/** Re-encodes `image` with its EXIF orientation applied. The output has no metadata, so no location. */
export async function encodeJpeg(image: Buffer, maxEdgePx: number): Promise<Buffer> {
  await assertSupportedImage(image);
  return sharp(image, { failOn: 'error' })
    .rotate()
    .resize(maxEdgePx, maxEdgePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: PHOTO_JPEG_QUALITY_PERCENT })
    .toBuffer()
    .catch(throwInvalidImage);
}
