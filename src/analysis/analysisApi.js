import { BLURRY_BELOW, FLAT_BELOW } from '../constants.js';
import { hashesOf } from './hashes.js';
import { sharpnessOf } from './sharpness.js';
import { isSoft } from './softness.js';
import { thumbnailOf } from './thumbnail.js';

export { hasPrint } from './documents.js';
export { isSamePicture } from './samePicture.js';
export { isSameScene } from './sameScene.js';

// Part of the cache's name. Change it whenever a measurement or a verdict could come out differently.
export const ANALYSIS_VERSION = '1';

/** What is measured of every picture, and cached. */
export function firstLook(picture) {
  const thumbnail = thumbnailOf(picture);
  const sharpness = Math.round(sharpnessOf(picture) * 10) / 10;
  const isFlat = Math.max(...thumbnail.grey) - Math.min(...thumbnail.grey) < FLAT_BELOW;
  return {
    ...hashesOf(thumbnail),
    sharpness,
    isSoft: sharpness < BLURRY_BELOW && isSoft(picture),
    isFlat,
  };
}
