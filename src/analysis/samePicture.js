import { SAME_PICTURE } from '../constants.js';
import { colourGap } from './colour.js';
import { fitResizing, hasMark, haveSameShape, overlay, toneGap } from './overlay.js';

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
  if (Math.min(copy.width, copy.height, keeper.width, keeper.height) < SAME_PICTURE.shortestSide)
    return false;
  if (!haveSameShape(copy, keeper) || !hasSameColours(copy, keeper)) return false;
  const pair = overlay(copy, keeper);
  if (toneGap(pair) > SAME_PICTURE.tone) return false;
  const fit = fitResizing(pair);
  return isOnlyResized(fit) && !hasMark(pair, fit);
}
