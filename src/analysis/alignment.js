import {
  bestOffset,
  blocksOf,
  correlation,
  detailOf,
  energyOf,
  fits,
  product,
  refined,
  scorerOf,
  STILL,
} from './detail.js';
import { leastSquares } from './leastSquares.js';
import { createPlane } from './planes.js';

// In cells of a 32-cell plane: most re-takes move a little, and some by a fifth of the frame.
const NEAR = 2;
const FAR = 7;
const CLEARLY_ALIGNED = 0.7;

const BLOCK_SIDE = 8;
const BLOCK_REACH = 3;
const LEAST_ENERGY = 0.03 * BLOCK_SIDE ** 2;
const LEAST_MATCH = 0.5;
const LEAST_BLOCKS = 4;

// Each round of the fit drops the blocks that are further than this many cells from the last.
const TOLERANCES = [3, 2, 1.2, 0.8];

export const STILL_CAMERA = { x: [0, 0, 0], y: [0, 0, 0] };

function overlapOf(a, b, dx, dy) {
  const [x, y] = [dx < 0 ? -dx : 0, dy < 0 ? -dy : 0];
  return {
    x,
    y,
    width: Math.min(a.width, b.width - dx) - x,
    height: Math.min(a.height, b.height - dy) - y,
  };
}

function overallShift(a, b) {
  const score = (dx, dy) => product(a, b, overlapOf(a, b, dx, dy), dx, dy);
  const near = bestOffset(score, STILL, NEAR);
  const likeness = correlation(a, b, overlapOf(a, b, near.dx, near.dy), near.dx, near.dy);
  return likeness >= CLEARLY_ALIGNED ? near : bestOffset(score, STILL, FAR);
}

/** Where `block` of `a` lies in `b`, to a fraction of a cell, or null if it is not clearly there. */
function locate(a, b, block, from) {
  if (energyOf(a, block) < LEAST_ENERGY || !fits(b, block, from.dx, from.dy)) return null;
  const score = scorerOf(a, b, block);
  let best = bestOffset(score, from, 1);
  if (correlation(a, b, block, best.dx, best.dy) < CLEARLY_ALIGNED)
    best = bestOffset(score, from, BLOCK_REACH);
  if (correlation(a, b, block, best.dx, best.dy) < LEAST_MATCH) return null;
  return {
    u: (block.x + BLOCK_SIDE / 2) / a.width - 0.5,
    v: (block.y + BLOCK_SIDE / 2) / a.height - 0.5,
    ...refined(score, best),
  };
}

const along = ([shift, perU, perV], u, v) => shift + perU * u + perV * v;

function fitMotion(moves) {
  const fit = (kept, axis) =>
    leastSquares(
      kept.map((move) => [1, move.u, move.v, move[axis]]),
      3,
      0.01,
    );
  let motion = { x: fit(moves, 'dx'), y: fit(moves, 'dy') };
  for (const tolerance of TOLERANCES) {
    const { x, y } = motion;
    const kept = moves.filter(
      ({ u, v, dx, dy }) => Math.hypot(along(x, u, v) - dx, along(y, u, v) - dy) <= tolerance,
    );
    if (kept.length < LEAST_BLOCKS) return null;
    motion = { x: fit(kept, 'dx'), y: fit(kept, 'dy') };
  }
  return motion;
}

/**
 * How the camera moved between two pictures, given their 64- and 32-cell planes, or null if they do
 * not line up. A motion's `x` and `y` each hold the shift at the centre and its change across and
 * down the frame, as shares of the frame, which covers tilt and zoom.
 */
export function motionBetween(first, second) {
  const shift = overallShift(detailOf(first.tiny), detailOf(second.tiny));
  const from = { dx: shift.dx * 2, dy: shift.dy * 2 };
  const [a, b] = [detailOf(first.small), detailOf(second.small)];
  const motion = fitMotion(
    blocksOf(a, BLOCK_SIDE)
      .map((block) => locate(a, b, block, from))
      .filter(Boolean),
  );
  return (
    motion && {
      x: motion.x.map((term) => term / a.width),
      y: motion.y.map((term) => term / a.height),
    }
  );
}

/** Where the point at `x`, `y` went. All are shares of the frame, from 0 to 1. */
export const moved = (motion, x, y) => [
  x + along(motion.x, x - 0.5, y - 0.5),
  y + along(motion.y, x - 0.5, y - 0.5),
];

/** The part `area` of the first picture as the second one's `plane` shows it. Edges repeat outwards. */
export function movedBack(plane, motion, area) {
  const { width: stride, height: rows, values: source } = plane;
  const result = createPlane(area.width, area.height);
  const { width, height, values } = result;
  const stepX = 1 + motion.x[1];
  const stepY = (motion.y[1] * rows) / stride;
  const lastX = stride - 1.001;
  const lastY = rows - 1.001;
  for (let row = 0, cell = 0; row < height; row++) {
    const [startX, startY] = moved(motion, (area.x + 0.5) / stride, (area.y + row + 0.5) / rows);
    let atX = startX * stride - 0.5;
    let atY = startY * rows - 0.5;
    for (const end = cell + width; cell < end; atX += stepX, atY += stepY) {
      const x = atX < 0 ? 0 : atX > lastX ? lastX : atX;
      const y = atY < 0 ? 0 : atY > lastY ? lastY : atY;
      const left = x | 0;
      const top = y | 0;
      const across = x - left;
      const i = top * stride + left;
      const a = source[i];
      const c = source[i + stride];
      const upper = a + (source[i + 1] - a) * across;
      const lower = c + (source[i + stride + 1] - c) * across;
      values[cell++] = upper + (lower - upper) * (y - top);
    }
  }
  return result;
}
