import { SAME_FRAME, SAME_PICTURE, SAME_SCENE } from '../constants.js';
import { motionBetween, STILL_CAMERA } from './alignment.js';
import { colourChange } from './colourChange.js';
import { isDocument } from './documents.js';
import { hasSameFinePrint } from './finePrint.js';
import {
  areLegible,
  exposedAlike,
  fitResizing,
  hasMark,
  haveSameShape,
  overlay,
  toneGap,
} from './overlay.js';
import { patchesOf } from './patches.js';
import { pyramidOf } from './pyramid.js';
import { likenessInPlace, sharedDetail } from './sharedDetail.js';
import { hasSameWriting } from './writing.js';

/** The one with more writing first. The order depends on content alone, so the verdict is symmetric. */
function inOrder(a, b) {
  const [first, second] = [pyramidOf(a), pyramidOf(b)];
  const inkIn = ({ large }) => patchesOf(large).reduce((sum, { ink }) => sum + ink, 0);
  const differsAt = () =>
    first.medium.values.findIndex((value, i) => value !== second.medium.values[i]);
  const byLevel = (cell) => first.medium.values[cell] - second.medium.values[cell];
  const order =
    inkIn(first) - inkIn(second) ||
    a.width - b.width ||
    a.height - b.height ||
    byLevel(differsAt());
  return order < 0 ? [b, a] : [a, b];
}

/** Within one frame only exposure and focus may differ. Anything else could be someone's edit. */
function isUnedited(a, b, likeness) {
  const { tint, saturation } = colourChange(a, b, STILL_CAMERA);
  if (tint > SAME_FRAME.tint || saturation > SAME_FRAME.saturation) return false;
  const pair = exposedAlike(overlay(a, b));
  if (toneGap(pair) > SAME_FRAME.tone) return false;
  const fit = fitResizing(pair);
  const isRefocused = fit.softening > SAME_PICTURE.softening;
  // Exposure moves every tone one way. Contrast, an editor's tool, moves the shadows the other.
  const shadowsAgainst = pair.gain > 1 ? -pair.lift : pair.lift;
  if (!isRefocused && shadowsAgainst > SAME_FRAME.contrast) return false;
  const isNudged = likeness < SAME_FRAME.sureLikeness && fit.shift > SAME_FRAME.shift;
  if (hasMark(pair, fit, isRefocused || isNudged ? SAME_FRAME.slack : 1)) return false;
  return hasSameWriting(pyramidOf(a).large, pyramidOf(b).large, STILL_CAMERA, true);
}

function isRetake(a, b) {
  const [first, second] = [pyramidOf(a), pyramidOf(b)];
  const motion = motionBetween(first, second);
  if (!motion) return false;

  const { exposure, tint, saturation, changed } = colourChange(a, b, motion);
  const hasSameColours =
    exposure <= SAME_SCENE.exposure &&
    tint <= SAME_SCENE.tint &&
    saturation <= SAME_SCENE.saturation &&
    changed <= SAME_SCENE.changed;
  if (!hasSameColours) return false;

  const share = sharedDetail(first.medium, second.medium, motion);
  const needed = Math.min(
    SAME_SCENE.ampleDetail,
    SAME_SCENE.leastDetail + SAME_SCENE.detailPerChange * changed,
  );
  return (
    share >= needed &&
    hasSameWriting(first.large, second.large, motion, share >= SAME_SCENE.rigidDetail) &&
    hasSameFinePrint(a, b, motion)
  );
}

/** Whether two pictures show one moment, allowing for a hand-held shift, exposure, a blink or focus. */
export function isSameScene(one, other) {
  if (!areLegible(one, other) || !haveSameShape(one, other, SAME_SCENE.shape)) return false;
  if (isDocument(one) || isDocument(other)) return false;
  const [a, b] = inOrder(one, other);
  const likeness = likenessInPlace(pyramidOf(a).medium, pyramidOf(b).medium);
  // Few hands hold a camera this still: one picture was made from the other, or on a tripod.
  const isSameFrame = likeness >= SAME_FRAME.likeness && haveSameShape(a, b, 0);
  return isSameFrame ? isUnedited(a, b, likeness) : isRetake(a, b);
}
