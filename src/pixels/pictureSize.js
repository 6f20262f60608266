import { PICTURE_SIDE } from '../constants.js';

/** The size of an upright image's picture. A small image is not enlarged. */
export function pictureSize({ width, height }, side = PICTURE_SIDE) {
  const scale = Math.min(1, side / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
