export type PhotoPurpose = 'avatar' | 'cover' | 'receipt';

/** The longest edge of a stored photo. The app resizes to it, and the server enforces it. */
export const PHOTO_MAX_EDGE_PX: Record<PhotoPurpose, number> = {
  avatar: 512,
  cover: 1600,
  receipt: 3000,
};

export const PHOTO_JPEG_QUALITY_PERCENT = 85;
