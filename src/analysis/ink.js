import { remembered } from './planes.js';

// A spot is 4 × 4 cells of the large plane: 8 px, about one line of a page.
export const SPOT_SIDE = 4;

// Grey levels between ink and its ground. Light specks on dark are common in nature, so need more.
const DARK_INK_DEPTH = 7;
const LIGHT_INK_DEPTH = 40;

// A spot has contrast from this depth on.
export const BUSY_DEPTH = 16;

// Spots added below the line of every share, so that a few marks in an empty sky are a small one.
export const DOUBT = 10;

// How far the ground may vary around a spot: a few levels, and a share of the ink's depth.
const GROUND_LEVELS = 1.5;
const GROUND_SHARE = 0.18;

function extremesOf({ width, height, values }) {
  const columns = Math.floor(width / SPOT_SIDE);
  const rows = Math.floor(height / SPOT_SIDE);
  const highs = new Float32Array(columns * rows);
  const lows = new Float32Array(columns * rows);
  const side = SPOT_SIDE;
  for (let row = 0, spot = 0; row < rows; row++) {
    for (let column = 0; column < columns; column++, spot++) {
      let high = 0;
      let low = 255;
      let i = (row * width + column) * side;
      for (const last = i + side * width; i < last; i += width - side) {
        for (const end = i + side; i < end; i++) {
          const value = values[i];
          if (value > high) high = value;
          if (value < low) low = value;
        }
      }
      highs[spot] = high;
      lows[spot] = low;
    }
  }
  return { columns, rows, highs, lows };
}

function isEvenAround(levels, columns, spot, spread) {
  let high = levels[spot];
  let low = high;
  for (let start = spot - columns - 1; start < spot + columns; start += columns) {
    for (let i = start; i < start + 3; i++) {
      const level = levels[i];
      if (level > high) high = level;
      else if (level < low) low = level;
    }
    if (high - low > spread) return false;
  }
  return true;
}

/**
 * Where a plane has thin marks on an even ground, as writing is. Between the marks the ground shows
 * at the same level in every spot, which is seldom so in foliage, stone or water.
 * `spots` is 1 at each such spot, and `share` is their share of the spots that have any contrast.
 */
export const inkOf = remembered((plane) => {
  const { columns, rows, highs, lows } = extremesOf(plane);
  const spots = new Uint8Array(columns * rows);
  let busy = 0;
  let dark = 0;
  let light = 0;
  for (let row = 1; row < rows - 1; row++) {
    for (let spot = row * columns + 1, end = spot + columns - 2; spot < end; spot++) {
      const depth = highs[spot] - lows[spot];
      if (depth < DARK_INK_DEPTH) continue;
      const spread = GROUND_LEVELS + GROUND_SHARE * depth;
      if (isEvenAround(highs, columns, spot, spread)) dark += spots[spot] = 1;
      else if (depth >= LIGHT_INK_DEPTH && isEvenAround(lows, columns, spot, spread))
        light += spots[spot] = 1;
      if (depth >= BUSY_DEPTH || spots[spot]) busy++;
    }
  }
  return { columns, rows, spots, highs, lows, share: Math.max(dark, light) / (busy + DOUBT) };
});
