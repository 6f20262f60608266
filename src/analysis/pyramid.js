import { PICTURE_SIDE } from '../constants.js';
import { greyOf, halve, remembered, resampledGreyOf } from './planes.js';

function largeOf(picture) {
  const { width, height } = picture;
  const step = (2 * Math.max(width, height)) / PICTURE_SIDE;
  if (step === 2) return greyOf(picture);
  return resampledGreyOf(picture, Math.floor(width / step), Math.floor(height / step), step, step);
}

/** A picture in grey with 256, 128, 64 and 32 cells along its longer side, whatever its own size. */
export const pyramidOf = remembered((picture) => {
  const large = largeOf(picture);
  const medium = halve(large);
  const small = halve(medium);
  return { large, medium, small, tiny: halve(small) };
});
