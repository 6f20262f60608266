import { THUMBNAIL_CELLS } from './thumbnail.js';

const TERMS = 8;
const SCENE_TERMS = 10;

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

/** `count` bits that turn on one by one as `value` rises past steps centred on zero. */
const steps = (value, count, step) =>
  Array.from({ length: count }, (_, i) => value > (i - (count - 1) / 2) * step);

/** A colour's average, and how far the top half stands from the bottom, as shares of `level`. */
function colourBits(cells, level) {
  const half = cells.length / 2;
  let top = 0;
  let bottom = 0;
  for (let i = 0; i < half; i++) {
    top += cells[i];
    bottom += cells[i + half];
  }
  const scale = cells.length * (level + 20);
  return [...steps((top + bottom) / scale, 6, 0.06), ...steps((top - bottom) / scale, 3, 0.03)];
}

/**
 * Layout in 40 bits, colour in 18 and brightness in 6. A small change turns few bits, and only the
 * coarsest layout is used, so a re-take stays near while colour keeps other scenes away.
 */
function sceneBits(terms, { grey, redness, blueness }) {
  // Unweighted, one term (bright above, dark below) would be most of every landscape's layout.
  const lowest = LOWEST_TERMS.map((term) => terms[term] * radiusOf(term));
  const energy = Math.hypot(...lowest);
  const level = terms[0] / grey.length;
  return [
    ...lowest.flatMap((value) => steps(value / energy, 4, 0.18)),
    ...colourBits(redness, level),
    ...colourBits(blueness, level),
    ...steps(Math.log(level / 105), 6, 0.2),
  ];
}

/** Both 64-bit hashes of a thumbnail, from the lowest terms of its cosine transform. */
export function hashesOf(thumbnail) {
  const terms = transformRows(transformRows(thumbnail.grey));
  return {
    perceptualHash: hexOf(perceptualBits(terms)),
    sceneHash: hexOf(sceneBits(terms, thumbnail)),
  };
}
