import { moved, movedBack } from './alignment.js';
import {
  bestOffset,
  blocksOf,
  correlation,
  detailOf,
  energyOf,
  fits,
  scorerOf,
  STILL,
} from './detail.js';

const SIDE = 12;
const REACH = 2;
const LEAST_ENERGY = 0.04 * SIDE ** 2;

// Correlations. Unrelated textures reach about 0.3 somewhere within reach.
const MATCH = 0.45;
const CLEAR_MATCH = 0.65;

// A few blocks can match by chance, so they are too little, and count for less than many.
const LEAST_MATCHES = 5;
const DOUBT = 2;

// A block this much like itself, three cells along, is a line. Any horizon matches any other.
const LINE_LIKENESS = 0.6;
const DIRECTIONS = [
  [3, 0],
  [0, 3],
  [3, 2],
  [3, -2],
];

function isLine(plane, block, energy) {
  const score = scorerOf(plane, plane, block);
  return DIRECTIONS.some(([dx, dy]) => {
    const way = fits(plane, block, dx, dy) ? 1 : -1;
    return score(dx * way, dy * way) > LINE_LIKENESS * energy;
  });
}

function isInBoth({ width, height }, { x, y }, motion) {
  const [u, v] = moved(motion, (x + SIDE / 2) / width, (y + SIDE / 2) / height);
  return Math.min(u, 1 - u) * width >= SIDE / 3 && Math.min(v, 1 - v) * height >= SIDE / 3;
}

/**
 * The share of the first plane's textured blocks that the second has too.
 * Near things move further than far ones, so each block is also sought where its neighbour was found.
 */
export function sharedDetail(first, second, motion) {
  const a = detailOf(first);
  const b = detailOf(movedBack(second, motion, { x: 0, y: 0, width: a.width, height: a.height }));
  const foundInColumn = new Map();
  let textured = 0;
  let matched = 0;
  for (const block of blocksOf(a, SIDE)) {
    if (!isInBoth(a, block, motion)) continue;
    const energy = energyOf(a, block);
    if (energy < LEAST_ENERGY || isLine(a, block, energy)) continue;
    textured++;
    if (correlation(a, b, block, 0, 0) < CLEAR_MATCH) {
      const score = scorerOf(a, b, block);
      const hints = [STILL, foundInColumn.get(block.x), foundInColumn.get(block.x - SIDE)].filter(
        Boolean,
      );
      const [from] = hints
        .map((hint) => bestOffset(score, hint, 0))
        .sort((p, q) => q.score - p.score);
      const best = bestOffset(score, from, REACH);
      if (correlation(a, b, block, best.dx, best.dy) < MATCH) continue;
      foundInColumn.set(block.x, best);
    }
    matched++;
  }
  return matched < LEAST_MATCHES ? 0 : matched / (textured + DOUBT);
}

/** How alike the typical textured block is in both planes, with neither moved. */
export function likenessInPlace(first, second) {
  const [a, b] = [detailOf(first), detailOf(second)];
  const likenesses = blocksOf(a, SIDE)
    .filter((block) => fits(b, block, 0, 0) && energyOf(a, block) >= LEAST_ENERGY)
    .map((block) => correlation(a, b, block, 0, 0))
    .sort((p, q) => p - q);
  return likenesses.length < LEAST_MATCHES ? 0 : likenesses[likenesses.length >> 1];
}
