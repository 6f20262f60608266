import { createPlane, remembered } from './planes.js';

// Detail of this many grey levels counts half as much as the strongest edge.
const HALF_STRENGTH = 4;

export const STILL = { dx: 0, dy: 0 };

/**
 * A plane's detail: each cell against its surroundings, pressed into -1 to 1. Exposure drops out, and
 * one strong edge, such as a horizon, cannot outvote the texture around it.
 */
export const detailOf = remembered(({ width, height, values: grey }) => {
  const plane = createPlane(width, height);
  const { values } = plane;
  const half = HALF_STRENGTH;
  for (let y = 0; y < height; y++) {
    const up = (y < 2 ? y : 2) * width;
    const down = (y + 2 < height ? 2 : height - 1 - y) * width;
    for (let i = y * width + 2, end = i + width - 4; i < end; i++) {
      const step = grey[i] - (grey[i - 2] + grey[i + 2] + grey[i - up] + grey[i + down]) * 0.25;
      values[i] = step / (half + (step < 0 ? -step : step));
    }
  }
  return plane;
});

/** The sum of products of `block` in `a` and of the same block in `b`, moved by `dx`, `dy`. */
export function product(a, b, { x, y, width, height }, dx, dy) {
  const { values: first, width: strideA } = a;
  const { values: second, width: strideB } = b;
  let sum = 0;
  for (let row = y, last = y + height; row < last; row++) {
    let i = row * strideA + x;
    let j = (row + dy) * strideB + x + dx;
    const end = i + width;
    // Four at a time: this is the scene look's hottest loop, and a turn of it costs as much as a product.
    for (const whole = end - 3; i < whole;) {
      sum +=
        first[i++] * second[j++] +
        first[i++] * second[j++] +
        first[i++] * second[j++] +
        first[i++] * second[j++];
    }
    while (i < end) sum += first[i++] * second[j++];
  }
  return sum;
}

export const energyOf = (plane, block, dx = 0, dy = 0) =>
  product(
    plane,
    plane,
    { x: block.x + dx, y: block.y + dy, width: block.width, height: block.height },
    0,
    0,
  );

/** From -1 to 1: how alike the block is in both. */
export const correlation = (a, b, block, dx, dy) =>
  product(a, b, block, dx, dy) / (Math.sqrt(energyOf(a, block) * energyOf(b, block, dx, dy)) || 1);

export const fits = (plane, { x, y, width, height }, dx, dy) =>
  x + dx >= 0 && y + dy >= 0 && x + dx + width <= plane.width && y + dy + height <= plane.height;

/** Squares of `side` cells that tile the middle of a plane. */
export function blocksOf({ width, height }, side) {
  const blocks = [];
  for (let y = (height % side) >> 1; y + side <= height; y += side) {
    for (let x = (width % side) >> 1; x + side <= width; x += side) {
      blocks.push({ x, y, width: side, height: side });
    }
  }
  return blocks;
}

export const scorerOf = (a, b, block) => (dx, dy) =>
  fits(b, block, dx, dy) ? product(a, b, block, dx, dy) : -Infinity;

/** The offset within `reach` of `from` at which `score` is highest. */
export function bestOffset(score, from, reach) {
  let best = { dx: from.dx, dy: from.dy, score: -Infinity };
  for (let dy = from.dy - reach; dy <= from.dy + reach; dy++) {
    for (let dx = from.dx - reach; dx <= from.dx + reach; dx++) {
      const found = score(dx, dy);
      if (found > best.score) best = { dx, dy, score: found };
    }
  }
  return best;
}

/** Where a parabola through three scores peaks, from the middle one. */
function peakOf(before, at, after) {
  const offset = (after - before) / (2 * (2 * at - before - after));
  return Math.abs(offset) <= 1 ? offset : 0;
}

/** A best offset to a fraction of a cell. */
export const refined = (score, { dx, dy, score: at }) => ({
  dx: dx + peakOf(score(dx - 1, dy), at, score(dx + 1, dy)),
  dy: dy + peakOf(score(dx, dy - 1), at, score(dx, dy + 1)),
});
