import { THUMBNAIL_CELLS } from './thumbnail.js';

const TERMS = 8;
const SCENE_TERMS = 21;

// Where a scene term, scaled to unit energy, turns on each of its three bits.
const SCENE_STEPS = [-0.2, 0, 0.2];

const COSINES = Float64Array.from({ length: TERMS * THUMBNAIL_CELLS }, (_, i) => {
  const frequency = Math.floor(i / THUMBNAIL_CELLS);
  return Math.cos((Math.PI * frequency * ((i % THUMBNAIL_CELLS) + 0.5)) / THUMBNAIL_CELLS);
});

const ALL_TERMS = Array.from({ length: TERMS * TERMS }, (_, term) => term);
const orderOf = (term) => (term >> 3) + (term & 7);
const radiusOf = (term) => Math.hypot(term >> 3, term & 7);
const LOWEST_TERMS = ALL_TERMS.slice(1)
  .sort((a, b) => radiusOf(a) - radiusOf(b) || a - b)
  .slice(0, SCENE_TERMS);

// A symmetric picture zeroes whole rows or columns of terms. Dealing them out along diagonals gives
// each 16-bit part of the hash, which the search indexes, a share of every row and column.
const BIT_ORDER = [...ALL_TERMS].sort((a, b) => (orderOf(a) & 3) - (orderOf(b) & 3) || a - b);

/** Transforms each run of 32 values to its 8 lowest terms, and transposes the result. */
function transformRows(values) {
  const rows = values.length / THUMBNAIL_CELLS;
  const cosines = COSINES;
  const terms = new Float64Array(rows * TERMS);
  for (let frequency = 0; frequency < TERMS; frequency++) {
    for (let row = 0; row < rows; row++) {
      let sum = 0;
      let k = frequency * THUMBNAIL_CELLS;
      for (let i = row * THUMBNAIL_CELLS, end = i + THUMBNAIL_CELLS; i < end; i++) {
        sum += values[i] * cosines[k++];
      }
      terms[frequency * rows + row] = sum;
    }
  }
  return terms;
}

function hexOf(bits) {
  let hex = '';
  for (let i = 0; i < 64; i += 4) {
    hex += ((bits[i] << 3) | (bits[i + 1] << 2) | (bits[i + 2] << 1) | bits[i + 3]).toString(16);
  }
  return hex;
}

function perceptualBits(terms) {
  const median = terms.slice(1).sort()[31];
  return BIT_ORDER.map((term) => terms[term] > median);
}

function sceneBits(terms) {
  // Unweighted, one term (bright above, dark below) would be most of every landscape's hash.
  const lowest = LOWEST_TERMS.map((term) => terms[term] * radiusOf(term));
  const energy = Math.hypot(...lowest);
  return lowest.flatMap((value) => SCENE_STEPS.map((step) => value > step * energy));
}

/** Both 64-bit hashes of a 32 × 32 grey thumbnail, from the lowest terms of its cosine transform. */
export function hashesOf(thumbnail) {
  const terms = transformRows(transformRows(thumbnail));
  return { perceptualHash: hexOf(perceptualBits(terms)), sceneHash: hexOf(sceneBits(terms)) };
}
