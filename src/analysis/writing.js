import { WRITING } from '../constants.js';
import { moved, movedBack, STILL_CAMERA } from './alignment.js';
import { bestOffset, detailOf, refined, scorerOf, STILL } from './detail.js';
import { PATCH_SIDE, patchesOf } from './patches.js';

// In cells. Most patches are found close to where the camera's motion puts them.
const REACHES = [1, 4];

// Bounds the time that one look takes.
const MOST_PATCHES = 30;

// Slope that is taken for noise: in squared levels, and as a share of the stronger direction, since
// along a plank or a wire there is nothing else.
const NOISE = 1.5;
const NOISE_SHARE = 0.04;

const around = ({ x, y }, margin) => ({
  x: x - margin,
  y: y - margin,
  width: PATCH_SIDE + 2 * margin,
  height: PATCH_SIDE + 2 * margin,
});

/** Sums over two planes' slopes between cells `step` apart: their product, and their joint strength. */
function slopesOf({ width, height, values: a }, { values: b }, step) {
  let both = 0;
  let first = 0;
  let second = 0;
  for (let y = 1; y < height - 1; y++) {
    for (let i = y * width + 1, end = i + width - 2; i < end; i++) {
      const slopeA = a[i + step] - a[i - step];
      const slopeB = b[i + step] - b[i - step];
      both += slopeA * slopeB;
      first += slopeA * slopeA;
      second += slopeB * slopeB;
    }
  }
  return { both, strength: Math.sqrt(first * second) };
}

/**
 * How alike a patch is in both planes, from -1 to 1, or null if it left the frame. Two pages have the
 * same lines, so slopes across and down are judged apart and the worse counts: it runs along the words.
 */
function patchLikeness(a, b, motion, patch, reach) {
  const corners = [0, PATCH_SIDE].flatMap((side) =>
    moved(motion, (patch.x + side) / a.width, (patch.y + side) / a.height),
  );
  if (corners.some((share) => share < 0 || share > 1)) return null;

  const margin = reach + 2;
  const wide = around(patch, margin);
  const [own, other] = [movedBack(a, STILL_CAMERA, wide), movedBack(b, motion, wide)].map(detailOf);
  const score = scorerOf(own, other, around({ x: margin, y: margin }, 0));
  const { dx, dy } = refined(score, bestOffset(score, STILL, reach));
  const first = movedBack(a, STILL_CAMERA, around(patch, 1));
  const second = movedBack(b, motion, around({ x: patch.x + dx, y: patch.y + dy }, 1));
  const directions = [1, first.width].map((step) => slopesOf(first, second, step));
  const noise =
    NOISE * PATCH_SIDE ** 2 + NOISE_SHARE * Math.max(...directions.map(({ strength }) => strength));
  return Math.min(...directions.map(({ both, strength }) => (both + noise) / (strength + noise)));
}

export const readsAlike = (a, b, motion, patch, needed) =>
  REACHES.some((reach) => (patchLikeness(a, b, motion, patch, reach) ?? 1) >= needed);

const isDense = ({ ink }) => ink >= WRITING.denseInk;
const isOnPaper = ({ ground, unevenness }) =>
  ground >= WRITING.paperLevel && unevenness <= WRITING.paperUnevenness;

// A burnt-out sky behind branches is even too. A photo of paper is exposed for the paper.
const isPrint = ({ ink, ground, unevenness }) =>
  ink >= WRITING.printInk &&
  ground >= WRITING.paperLevel &&
  ground < WRITING.burntOutLevel &&
  unevenness <= WRITING.printUnevenness;

/**
 * Whether what looks like writing in `a` reads the same in `b`. Wires and railings look like writing
 * and move against their background, so a few patches may differ, but none on paper that holds print
 * or lies in a scene that otherwise `isRigid`.
 */
export function hasSameWriting(a, b, motion, isRigid) {
  const hasPrint = patchesOf(a).filter(isPrint).length >= WRITING.printPatches;
  const mustMatch = (patch) => (isRigid || hasPrint) && isOnPaper(patch);
  const examined = patchesOf(a)
    .filter((patch) => isDense(patch) || mustMatch(patch))
    .slice(0, MOST_PATCHES);
  let differing = 0;
  for (const patch of examined) {
    const needed = hasPrint && isOnPaper(patch) ? WRITING.printLikeness : WRITING.likeness;
    if (readsAlike(a, b, motion, patch, needed)) continue;
    if (mustMatch(patch) || ++differing > WRITING.mayDiffer) return false;
  }
  return true;
}
