import { DomainError } from '@tallygrove/core/errors';
import { LIMITS } from '@tallygrove/core/limits';
import sharp from 'sharp';

const SIGNATURE_BYTE_COUNT = 12;
/** The first bytes of a JPEG, PNG or WebP file, in hexadecimal. */
const SUPPORTED_SIGNATURE = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

export function throwInvalidImage(error: unknown): never {
  throw new DomainError('image_invalid', `image cannot be decoded: ${String(error)}`);
}

/** Checks the format and the size limits without decoding the pixels. */
export async function assertSupportedImage(image: Buffer): Promise<void> {
  if (image.length > LIMITS.imageUploadBytes) {
    throw new DomainError(
      'image_too_large',
      `image size (${image.length} bytes) exceeds ${LIMITS.imageUploadBytes}`,
    );
  }
  // Checked before sharp runs, so that its SVG, TIFF and other parsers never receive an upload.
  if (!SUPPORTED_SIGNATURE.test(image.toString('hex', 0, SIGNATURE_BYTE_COUNT))) {
    throw new DomainError('image_invalid', 'image format must be JPEG, PNG or WebP');
  }
  const { width, height } = await sharp(image, { limitInputPixels: false })
    .metadata()
    .catch(throwInvalidImage);
  if (width * height > LIMITS.imagePixelCount) {
    throw new DomainError(
      'image_too_large',
      `image pixel count (${width * height}) exceeds ${LIMITS.imagePixelCount}`,
    );
  }
}
