import { DomainError } from '@tallygrove/core/errors';
import {
  PHOTO_JPEG_QUALITY_PERCENT,
  PHOTO_MAX_EDGE_PX,
  type PhotoPurpose,
} from '@tallygrove/core/receipts/photoFormat';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getCameraPermissionsAsync,
  type ImagePickerAsset,
  type ImagePickerOptions,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

// Both libraries also run on the web, where the picker is a file input that needs no permission.

/** `library` needs no permission: the system's picker gives the app only the chosen photo. */
export type PhotoSource = 'camera' | 'library';

export async function hasCameraPermission(): Promise<boolean> {
  return (await getCameraPermissionsAsync()).granted;
}

export async function requestCameraPermission(): Promise<boolean> {
  return (await requestCameraPermissionsAsync()).granted;
}

function throwInvalidImage(error: unknown): never {
  throw new DomainError('image_invalid', `the picked file cannot be decoded: ${String(error)}`);
}

/** Re-encodes even a small photo, because the server cannot decode HEIC. */
async function saveResizedJpeg(
  { uri, width, height }: ImagePickerAsset,
  maxEdgePx: number,
): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > maxEdgePx) {
    context.resize(width > height ? { width: maxEdgePx } : { height: maxEdgePx });
  }
  const image = await context.renderAsync().catch(throwInvalidImage);
  const file = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: PHOTO_JPEG_QUALITY_PERCENT / 100,
  });
  // The bitmaps take tens of megabytes of native memory until they are released.
  context.release();
  image.release();
  return file.uri;
}

/** Returns the URI of a local JPEG that is resized for `purpose`, or null when the user cancels. */
export async function pickPhoto(
  source: PhotoSource,
  purpose: PhotoPurpose,
): Promise<string | null> {
  const options: ImagePickerOptions = {
    mediaTypes: 'images',
    // The iOS editor crops only to a square, which suits no cover or receipt.
    allowsEditing: purpose === 'avatar',
    aspect: [1, 1],
  };
  const { assets } =
    source === 'camera'
      ? await launchCameraAsync(options)
      : await launchImageLibraryAsync(options).catch(throwInvalidImage);
  const asset = assets?.[0];
  return asset ? saveResizedJpeg(asset, PHOTO_MAX_EDGE_PX[purpose]) : null;
}
