import { each } from '../steps.js';

const highOf = (hash) => parseInt(hash.slice(0, 8), 16);
const lowOf = (hash) => parseInt(hash.slice(8), 16);

// On Hermes a table look-up is several times faster than counting bits by arithmetic.
export const BITS = new Uint8Array(1 << 16);
for (let value = 1; value < BITS.length; value++) BITS[value] = BITS[value >> 1] + (value & 1);

/** The Hamming distance, given the XOR of each half of two hashes. */
export const countBits = (high, low) =>
  BITS[high >>> 16] + BITS[high & 0xffff] + BITS[low >>> 16] + BITS[low & 0xffff];

export const distanceBetween = (a, b) => countBits(highOf(a) ^ highOf(b), lowOf(a) ^ lowOf(b));

/** One hash of each asset, as two 32-bit halves. */
export function* readHashes(assets, field) {
  const high = new Int32Array(assets.length);
  const low = new Int32Array(assets.length);
  yield* each(assets, (asset, index) => {
    high[index] = highOf(asset[field]);
    low[index] = lowOf(asset[field]);
  });
  return { high, low };
}
