import { inkOf, SPOT_SIDE } from './ink.js';
import { remembered } from './planes.js';

const SPOTS = 4;
const LEAST_INK = 6;

/** A patch is 4 × 4 spots, a word or two on a few lines. This is its side in cells. */
export const PATCH_SIDE = SPOTS * SPOT_SIDE;

/** The first spot of every patch with some ink, by how many of its 16 spots are ink. */
function startsByInk({ columns, rows, spots }) {
  const runs = new Uint8Array(spots.length);
  for (let i = 0, end = spots.length - SPOTS; i < end; i++)
    runs[i] = spots[i] + spots[i + 1] + spots[i + 2] + spots[i + 3];
  const starts = Array.from({ length: SPOTS * SPOTS + 1 }, () => []);
  for (let row = 0; row + SPOTS <= rows; row++) {
    for (let i = row * columns, end = i + columns - SPOTS, least = LEAST_INK; i <= end; i++) {
      const ink = runs[i] + runs[i + columns] + runs[i + 2 * columns] + runs[i + 3 * columns];
      if (ink >= least) starts[ink].push(i);
    }
  }
  return starts;
}

/**
 * The inkiest patches of a plane that do not overlap, inkiest first, each with the level of its
 * lighter `ground` and that ground's `unevenness`.
 */
export const patchesOf = remembered((plane) => {
  const { columns, highs } = inkOf(plane);
  const starts = startsByInk(inkOf(plane));
  const taken = new Uint8Array(highs.length);
  const [across, down] = [SPOTS - 1, (SPOTS - 1) * columns];
  const patches = [];
  for (let ink = starts.length - 1; ink >= LEAST_INK; ink--) {
    for (const start of starts[ink]) {
      if (
        taken[start] ||
        taken[start + across] ||
        taken[start + down] ||
        taken[start + down + across]
      )
        continue;
      const levels = [];
      for (let i = start; i <= start + down; i += columns) {
        taken.fill(1, i, i + SPOTS);
        levels.push(highs[i], highs[i + 1], highs[i + 2], highs[i + 3]);
      }
      const [low, high] = [Math.min(...levels), Math.max(...levels)];
      const [x, y] = [(start % columns) * SPOT_SIDE, Math.floor(start / columns) * SPOT_SIDE];
      patches.push({ x, y, ink, ground: (low + high) / 2, unevenness: high - low });
    }
  }
  return patches;
});
