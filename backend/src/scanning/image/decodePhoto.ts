import { DomainError } from '@tallygrove/core/errors';
import { LIMITS } from '@tallygrove/core/limits';
import sharp from 'sharp';
import { renderPipeline, type GrayscaleImage } from './grayscaleImage.ts';

const PHOTO_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_EDGE_PX = 3000;

function throwInvalidImage(error: unknown): never {
  throw new DomainError('image_invalid', `image cannot be decoded: ${String(error)}`);
}

async function assertSupportedPhoto(image: Buffer): Promise<void> {
  if (image.length === 0) throw new DomainError('image_invalid', 'image is empty');
  if (image.length > LIMITS.imageUploadBytes) {
    throw new DomainError(
      'image_too_large',
      `image size (${image.length} bytes) exceeds ${LIMITS.imageUploadBytes}`,
    );
  }
  const { format, width, height } = await sharp(image, { limitInputPixels: false })
    .metadata()
    .catch(throwInvalidImage);
  if (!PHOTO_FORMATS.includes(format)) {
    throw new DomainError(
      'image_invalid',
      `image format (${format}) must be one of ${PHOTO_FORMATS.join(', ')}`,
    );
  }
  if (width * height > LIMITS.imagePixelCount) {
    throw new DomainError(
      'image_too_large',
      `image pixel count (${width * height}) exceeds ${LIMITS.imagePixelCount}`,
    );
  }
}

/** Decodes an uploaded photo to grayscale, with its EXIF orientation applied. */
export async function decodePhoto(image: Buffer): Promise<GrayscaleImage> {
  await assertSupportedPhoto(image);
  const pipeline = sharp(image, { failOn: 'error' })
    .rotate()
    .flatten({ background: 'white' })
    .grayscale()
    .resize(MAX_EDGE_PX, MAX_EDGE_PX, { fit: 'inside', withoutEnlargement: true });
  return renderPipeline(pipeline).catch(throwInvalidImage);
}
