/** The longer edge of a stored photo; enough to read a type plate. */
export const MAX_PHOTO_EDGE_PIXELS = 2048;

export const PHOTO_JPEG_QUALITY = 0.8;
