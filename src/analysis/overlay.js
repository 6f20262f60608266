// Two pictures laid over each other, cell on cell: how they differ all over, and in any one place.
import { MARK, SHORTEST_SIDE } from '../constants.js';
import { leastSquares } from './leastSquares.js';
import { greyOf, halve, resampledGreyOf } from './planes.js';

const MOST_SAMPLES = 500;
const EDGE_STEP = 5;
const TERMS = 6;

/** Whether their proportions agree to within `tolerance`, a share, and a pixel of rounding each. */
export function haveSameShape(a, b, tolerance) {
  const rounding = 2 / Math.min(a.width, a.height, b.width, b.height);
  return Math.abs(Math.log((a.width * b.height) / (a.height * b.width))) <= tolerance + rounding;
}

/** Whether both are large enough to tell two things apart. */
export const areLegible = (a, b) => Math.min(a.width, a.height, b.width, b.height) >= SHORTEST_SIDE;

/** Both pictures in grey, on the smaller one's cells. */
export function overlay(a, b) {
  const [small, large] = a.width * a.height <= b.width * b.height ? [a, b] : [b, a];
  const own = greyOf(small);
  const [stepX, stepY] = [(2 * large.width) / small.width, (2 * large.height) / small.height];
  const isSameSize = stepX === 2 && stepY === 2;
  const other = isSameSize
    ? greyOf(large)
    : resampledGreyOf(large, own.width, own.height, stepX, stepY);
  return { picture: small, own, other };
}

/**
 * What resizing alone could do to a cell, term by term, and last how much the cell did change.
 * Resamplers shift a picture by a fraction of a pixel, stretch it as little, and soften it.
 */
function termsAt({ picture: { rgba, width }, own, other }, x, y) {
  const line = width * 4;
  const i = y * 2 * line + x * 8 + 1;
  const j = i + line;
  const a = rgba[i];
  const b = rgba[i + 4];
  const c = rgba[j];
  const d = rgba[j + 4];
  const left = rgba[i - 4] + rgba[j - 4];
  const right = rgba[i + 8] + rgba[j + 8];
  const above = rgba[i - line] + rgba[i - line + 4];
  const below = rgba[j + line] + rgba[j + line + 4];
  const slopeX = (right - left + b + d - a - c) / 8;
  const slopeY = (below - above + c + d - a - b) / 8;
  const inside = a + b + c + d;
  const cell = y * own.width + x;
  return [
    slopeX,
    slopeX * (x / own.width - 0.5),
    slopeY,
    slopeY * (y / own.height - 0.5),
    (left + right - inside) / 4,
    (above + below - inside) / 4,
    own.values[cell] - other.values[cell],
  ];
}

function unexplained(terms, weights) {
  let change = terms[TERMS];
  for (let i = 0; i < TERMS; i++) change -= terms[i] * weights[i];
  return change < 0 ? -change : change;
}

function edgeSamples(pair) {
  const { width, height, values } = pair.own;
  const cells = [];
  for (let y = 1; y < height - 1; y += 3) {
    for (let i = y * width + 1 + (y & 3), end = (y + 1) * width - 1; i < end; i += 4) {
      const across = values[i + 1] - values[i - 1];
      const down = values[i + width] - values[i - width];
      if (across * across + down * down > EDGE_STEP * EDGE_STEP) cells.push(i);
    }
  }
  const every = Math.ceil(cells.length / MOST_SAMPLES);
  return cells
    .filter((_, i) => i % every === 0)
    .map((cell) => termsAt(pair, cell % width, (cell / width) | 0));
}

/** How the two differ all over: by `shift` pixels, by `softening`, and by `noise` beyond those. */
export function fitResizing(pair) {
  const samples = edgeSamples(pair);
  const weights = leastSquares(samples, TERMS, 500);
  const [shiftX, stretchX, shiftY, stretchY] = weights.map(Math.abs);
  const errors = Float32Array.from(samples, (terms) => unexplained(terms, weights)).sort();
  return {
    weights,
    shift: Math.max(shiftX + stretchX / 2, shiftY + stretchY / 2),
    softening: Math.abs(weights[4] + weights[5]) / 2,
    noise: errors[Math.floor(errors.length * 0.75)] ?? 0,
  };
}

function contrastAt({ width, values }, i) {
  const cross = [values[i], values[i - 1], values[i + 1], values[i - width], values[i + width]];
  return Math.max(...cross) - Math.min(...cross);
}

/** Whether any one cell changed by more than resizing and this pair's own noise explain. */
export function hasMark(pair, { weights, noise }, slack = 1) {
  const { own, other } = pair;
  const { width, height, values } = own;
  const others = other.values;
  const floor = slack * (MARK.floor + MARK.perNoise * noise);
  const floorSquared = floor * floor;
  for (let y = 1; y < height - 1; y++) {
    for (let i = y * width + 1, end = i + width - 2; i < end; i++) {
      const change = values[i] - others[i];
      if (change * change <= floorSquared) continue;
      // JPEG rings around edges that both pictures have. A mark is an edge that only one has.
      const contrast = Math.min(contrastAt(own, i), contrastAt(other, i));
      const allowed = floor + MARK.perContrast * contrast;
      if (
        Math.abs(change) > allowed &&
        unexplained(termsAt(pair, i - y * width, y), weights) > allowed
      )
        return true;
    }
  }
  return false;
}

const blocksIn = (plane) => halve(halve(halve(plane))).values;

/** The root mean square difference between 16 px blocks, which compression leaves alone. */
export function toneGap({ own, other }) {
  const [a, b] = [own, other].map(blocksIn);
  return Math.sqrt(a.reduce((sum, value, i) => sum + (value - b[i]) ** 2, 0) / a.length);
}

/** The pair with one picture's brightness and contrast brought to the other's, by `gain` and `lift`. */
export function exposedAlike({ picture, own, other }) {
  const [wanted, levels] = [own, other].map(blocksIn);
  const samples = Array.from(levels, (level, i) => [level, 1, wanted[i] - level]);
  const [extraGain, lift] = leastSquares(samples, 2, 1);
  const gain = 1 + extraGain;
  const values = other.values.slice();
  for (let i = 0, end = values.length; i < end; i++) {
    const level = values[i] * gain + lift;
    values[i] = level < 255 ? level : 255;
  }
  return { picture, own, other: { ...other, values }, gain, lift };
}
