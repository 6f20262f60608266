import { moved } from './alignment.js';
import { THUMBNAIL_CELLS, thumbnailOf } from './thumbnail.js';

// The sum of the differences in grey, red and blue at which a cell shows something else.
const CHANGED = 30;
const NEIGHBOURS = [-1, 0, 1].flatMap((down) =>
  [-1, 0, 1].map((across) => down * THUMBNAIL_CELLS + across),
);

// Cells at each side that are left out of the middle. Passers-by come and go there.
const RIM = 4;

/** The cells of the first picture that the second shows too, each with its cell there. */
function sharedCells(motion) {
  const side = THUMBNAIL_CELLS;
  const cells = [];
  for (let y = 1; y < side - 1; y++) {
    const [startX, startY] = moved(motion, 0.5 / side, (y + 0.5) / side);
    for (let x = 1; x < side - 1; x++) {
      const toX = (startX * side + x * (1 + motion.x[1])) | 0;
      const toY = (startY * side + x * motion.y[1]) | 0;
      if (toX < 1 || toY < 1 || toX > side - 2 || toY > side - 2) continue;
      const isMiddle = x >= RIM && y >= RIM && x < side - RIM && y < side - RIM;
      cells.push({ from: y * side + x, to: toY * side + toX, isMiddle });
    }
  }
  return cells;
}

function statisticsOf({ grey, redness, blueness }, cells) {
  const { sqrt } = Math;
  const count = cells.length;
  let [level, squares, red, blue, strength] = [0, 0, 0, 0, 0];
  for (let i = 0; i < count; i++) {
    const cell = cells[i];
    level += grey[cell];
    squares += grey[cell] * grey[cell];
    red += redness[cell];
    blue += blueness[cell];
    strength += sqrt(redness[cell] * redness[cell] + blueness[cell] * blueness[cell]);
  }
  return {
    level: level / count,
    red: red / count,
    blue: blue / count,
    strength: strength / count,
    contrast: sqrt(Math.max(0, squares / count - (level / count) ** 2)),
  };
}

function rescaled(levels, from, to, gain) {
  const result = new Float32Array(levels.length);
  for (let i = 0, end = levels.length; i < end; i++) result[i] = (levels[i] - from) * gain + to;
  return result;
}

/** A thumbnail with the exposure, contrast and white balance of the other shot. */
function balanced({ grey, redness, blueness }, own, wanted) {
  const colourGain = (wanted.strength + 2) / (own.strength + 2);
  return {
    grey: rescaled(grey, own.level, wanted.level, (wanted.contrast + 2) / (own.contrast + 2)),
    redness: rescaled(redness, own.red, wanted.red, colourGain),
    blueness: rescaled(blueness, own.blue, wanted.blue, colourGain),
  };
}

/** How far `level` lies outside the range of a cell and its neighbours. */
function beyond(level, levels, cell) {
  let low = levels[cell];
  let high = low;
  for (let i = 0; i < NEIGHBOURS.length; i++) {
    const other = levels[cell + NEIGHBOURS[i]];
    if (other < low) low = other;
    else if (other > high) high = other;
  }
  return level < low ? low - level : level > high ? level - high : 0;
}

/** How far the colour of `from` in `a` is from any mix of those at and beside `to` in `b`. */
const novelty = (a, from, b, to) =>
  beyond(a.grey[from], b.grey, to) +
  beyond(a.redness[from], b.redness, to) +
  beyond(a.blueness[from], b.blueness, to);

function changedShare(a, b, cells) {
  const { abs } = Math;
  const changed = cells.filter(({ from, to }) => {
    const gap =
      abs(a.grey[from] - b.grey[to]) +
      abs(a.redness[from] - b.redness[to]) +
      abs(a.blueness[from] - b.blueness[to]);
    return (
      gap > CHANGED && (novelty(a, from, b, to) > CHANGED || novelty(b, to, a, from) > CHANGED)
    );
  });
  return changed.length / cells.length;
}

/**
 * How the colours of what both pictures show differ: `exposure` as a ratio, `tint` in levels,
 * `saturation` as a share, and the share of the middle that has `changed` to something else.
 */
export function colourChange(first, second, motion) {
  const [a, b] = [thumbnailOf(first), thumbnailOf(second)];
  const cells = sharedCells(motion);
  const [ownCells, otherCells] = [cells.map(({ from }) => from), cells.map(({ to }) => to)];
  const [before, after] = [statisticsOf(a, ownCells), statisticsOf(b, otherCells)];
  const middle = cells.filter(({ isMiddle }) => isMiddle);
  const gain = (before.level + 1) / (after.level + 1);
  const strength = after.strength * gain;
  return {
    exposure: Math.max(gain, 1 / gain),
    tint: Math.hypot(before.red - after.red * gain, before.blue - after.blue * gain),
    saturation: Math.abs(before.strength - strength) / (Math.max(before.strength, strength) + 2),
    changed: changedShare(a, balanced(b, after, before), middle),
  };
}
