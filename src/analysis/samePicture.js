import { SAME_PICTURE, SHAPE_TOLERANCE } from '../constants.js';
import { colourGap } from './colourGap.js';
import { areLegible, fitResizing, hasMark, haveSameShape, overlay, toneGap } from './overlay.js';

function hasSameColours(a, b) {
  const { typical, worst, saturation } = colourGap(a, b);
  return (
    typical <= SAME_PICTURE.colour &&
    worst <= SAME_PICTURE.worstColour &&
    saturation <= SAME_PICTURE.saturation
  );
}

const isOnlyResized = ({ shift, softening, noise }) =>
  shift <= SAME_PICTURE.shift && softening <= SAME_PICTURE.softening && noise <= SAME_PICTURE.noise;

/** Whether one picture is the other, resized and compressed and nothing more. */
export function isSamePicture(copy, keeper) {
  if (!areLegible(copy, keeper) || !haveSameShape(copy, keeper, SHAPE_TOLERANCE)) return false;
  if (!hasSameColours(copy, keeper)) return false;
  const pair = overlay(copy, keeper);
  if (toneGap(pair) > SAME_PICTURE.tone) return false;
  const fit = fitResizing(pair);
  return isOnlyResized(fit) && !hasMark(pair, fit);
}
