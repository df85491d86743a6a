export const IMAGE_URL_PREFIX = '/images/';

export function toImageUrl(imageId: string): string {
  return IMAGE_URL_PREFIX + imageId;
}

export function toImageId(imageUrl: string): string {
  return imageUrl.slice(IMAGE_URL_PREFIX.length);
}
