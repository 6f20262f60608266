import { FINE_PRINT, WRITING } from '../constants.js';
import { inkOf, SPOT_SIDE } from './ink.js';
import { PATCH_SIDE } from './patches.js';
import { pyramidOf } from './pyramid.js';
import { THUMBNAIL_CELLS, thumbnailOf } from './thumbnail.js';
import { readsAlike } from './writing.js';

const SPOTS = PATCH_SIDE / SPOT_SIDE;

/** The lightest and darkest ground of a patch that is pale and marked nearly all over, or else null. */
function groundOf({ columns, highs, lows }, start) {
  const { depth, darkestShare, blankSpots } = FINE_PRINT;
  let lightest = 0;
  let darkest = 255;
  let blank = 0;
  for (let row = start; row < start + SPOTS * columns; row += columns) {
    for (let spot = row; spot < row + SPOTS; spot++) {
      const ground = highs[spot];
      if (ground < WRITING.paperLevel || ground >= WRITING.burntOutLevel) return null;
      if (lows[spot] < darkestShare * ground) return null;
      if (ground - lows[spot] < depth && ++blank > blankSpots) return null;
      if (ground > lightest) lightest = ground;
      if (ground < darkest) darkest = ground;
    }
  }
  return { lightest, darkest };
}

const areEven = (a, b) =>
  b !== null &&
  Math.max(a.lightest, b.lightest) - Math.min(a.darkest, b.darkest) <= FINE_PRINT.unevenness;

function isColourless({ redness, blueness }, across, down) {
  const cell = ((down * THUMBNAIL_CELLS) | 0) * THUMBNAIL_CELLS + ((across * THUMBNAIL_CELLS) | 0);
  return Math.hypot(redness[cell], blueness[cell]) <= FINE_PRINT.tint;
}

/**
 * Patches in the middle of a picture that may be print too fine to show as ink, such as a small
 * receipt on a table. Its letters run together into a grey weave, at least two patches long.
 */
function finePrintIn(picture) {
  const ink = inkOf(pyramidOf(picture).large);
  const { columns, rows } = ink;
  const [left, top] = [Math.round(columns / 4), Math.round(rows / 5)];
  const patches = [];

  function add(column, row) {
    const [x, y] = [column * SPOT_SIDE, row * SPOT_SIDE];
    const overlaps = (patch) => Math.max(Math.abs(x - patch.x), Math.abs(y - patch.y)) < PATCH_SIDE;
    if (!patches.some(overlaps)) patches.push({ x, y });
  }

  function extend(ground, column, row, across, down) {
    if (!areEven(ground, groundOf(ink, (row + down) * columns + column + across))) return;
    add(column, row);
    add(column + across, row + down);
  }

  for (let row = top; row + SPOTS <= rows - top; row++) {
    for (let column = left; column + SPOTS <= columns - left; column++) {
      const ground = groundOf(ink, row * columns + column);
      if (!ground) continue;
      const centre = [(column + SPOTS / 2) / columns, (row + SPOTS / 2) / rows];
      if (!isColourless(thumbnailOf(picture), ...centre)) continue;
      extend(ground, column, row, SPOTS, 0);
      extend(ground, column, row, 0, SPOTS);
      if (patches.length >= FINE_PRINT.mostPatches) return patches;
    }
  }
  return patches;
}

export const hasSameFinePrint = (a, b, motion) =>
  finePrintIn(a).every((patch) =>
    readsAlike(pyramidOf(a).large, pyramidOf(b).large, motion, patch, WRITING.printLikeness),
  );
