import { DOCUMENT } from '../constants.js';
import { BUSY_DEPTH, DOUBT, inkOf } from './ink.js';
import { patchesOf } from './patches.js';
import { remembered } from './planes.js';
import { pyramidOf } from './pyramid.js';
import { THUMBNAIL_CELLS, thumbnailOf } from './thumbnail.js';

const DARKEST_PAPER = 110;

// How far creases and shadows take paper from its usual tone: in levels of colour, and as ratios.
const TINT = 10;
const DARKEST_CELL = 0.65;
const DARKEST_GROUND = 0.8;
const LIGHTEST_GROUND = 1.3;

const quantile = (levels, share) => levels.slice().sort()[Math.floor(levels.length * share)];

/**
 * The share of a picture's contrast that lies on its one pale, prevailing tone. It finds paper that
 * is too creased, or too soft, for its ink to be seen as ink.
 */
function shareOnPaper(picture) {
  const { grey, redness, blueness } = thumbnailOf(picture);
  const paper = quantile(grey, 0.6);
  if (paper < DARKEST_PAPER) return 0;
  const [red, blue] = [quantile(redness, 0.5), quantile(blueness, 0.5)];
  const { columns, rows, highs, lows } = inkOf(pyramidOf(picture).large);
  const side = THUMBNAIL_CELLS;
  let busy = 0;
  let onPaper = 0;
  for (let row = 0, spot = 0; row < rows; row++) {
    const firstCell = (((row * side) / rows) | 0) * side;
    for (let column = 0; column < columns; column++, spot++) {
      const ground = highs[spot];
      if (ground - lows[spot] < BUSY_DEPTH) continue;
      busy++;
      if (ground < DARKEST_GROUND * paper || ground > LIGHTEST_GROUND * paper) continue;
      const cell = firstCell + (((column * side) / columns) | 0);
      const redder = redness[cell] - red;
      const bluer = blueness[cell] - blue;
      if (grey[cell] > DARKEST_CELL * paper && redder * redder + bluer * bluer < TINT * TINT)
        onPaper++;
    }
  }
  return onPaper / (busy + DOUBT);
}

/** The share of the contrast in the middle third that is ink on paper. People aim at what they photograph. */
function inkInMiddle({ columns, rows, spots, highs, lows }) {
  const middle = [];
  const [left, top] = [Math.round(columns / 3), Math.round(rows / 3)];
  for (let row = top; row < rows - top; row++) {
    for (let column = left; column < columns - left; column++) middle.push(row * columns + column);
  }
  const paper = quantile(
    Float32Array.from(middle, (spot) => highs[spot]),
    0.5,
  );
  if (paper < DARKEST_PAPER) return 0;
  const busy = middle.filter((spot) => spots[spot] || highs[spot] - lows[spot] >= BUSY_DEPTH);
  return (
    busy.filter((spot) => spots[spot] && highs[spot] > DARKEST_GROUND * paper).length /
    (busy.length + DOUBT)
  );
}

/**
 * Whether a picture is a page, receipt, slide or board. At this size another total cannot be told from
 * a shifted camera, so a document is never the same scene as anything.
 */
export const isDocument = remembered((picture) => {
  const ink = inkOf(pyramidOf(picture).large);
  const isWritten = ink.share > DOCUMENT.inkShare || inkInMiddle(ink) > DOCUMENT.inkShare;
  return isWritten || shareOnPaper(picture) > DOCUMENT.paperShare;
});

/** Whether it is a document, or has lines of print on a ground more even than a photo's, as a ticket does. */
export function hasPrint(picture) {
  const patches = patchesOf(pyramidOf(picture).large);
  const typeset = patches.filter(({ unevenness }) => unevenness <= DOCUMENT.typesetUnevenness);
  return typeset.length >= DOCUMENT.typesetPatches || isDocument(picture);
}
