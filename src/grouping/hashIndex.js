import { SEARCH_REACH } from '../constants.js';
import { each, sort } from '../steps.js';
import { BITS, countBits, readHashes } from './hashes.js';

const PARTS = 4;
const PART_BITS = 16;
const BUCKETS = 1 << PART_BITS;
const CROWDED = 2 * SEARCH_REACH;

/** Sorts indices into buckets by `keys`: bucket k is `entries[starts[k]]` to `entries[starts[k + 1]]`. */
function* fillBuckets(keys) {
  const starts = new Int32Array(BUCKETS + 1);
  const entries = new Int32Array(keys.length);
  yield* each(keys, (key) => starts[key]++);
  const crowded = [];
  for (let key = 0, end = 0; key <= BUCKETS; key++) {
    if (starts[key] > CROWDED) crowded.push(key);
    starts[key] = end += starts[key];
  }
  yield* each(keys, (key, index) => (entries[--starts[key]] = index));
  return { keys, starts, entries, crowded, places: new Int32Array(keys.length) };
}

/** In a crowded bucket only near neighbours are compared, so the closest hashes must lie together. */
function* orderCrowds({ starts, entries, crowded, places }, compare) {
  for (const key of crowded) {
    const start = starts[key];
    const ordered = yield* sort(Array.from(entries.subarray(start, starts[key + 1])), compare);
    yield* each(ordered, (index, offset) => {
      entries[start + offset] = index;
      places[index] = start + offset;
    });
  }
}

/**
 * A multi-index over the assets' perceptual hashes. Two hashes within 3 bits share one of their four
 * 16-bit parts. Two within 6 share a part, or differ by one bit in one of the first three.
 */
export function* createHashIndex(assets, maxDistance, breakTie) {
  const { high, low } = yield* readHashes(assets, 'perceptualHash');
  const byHash = (a, b) => high[a] - high[b] || low[a] - low[b] || breakTie(assets[a], assets[b]);

  const parts = [];
  for (let part = 0; part < PARTS; part++) {
    const half = part < 2 ? high : low;
    const shift = part % 2 ? 0 : PART_BITS;
    const keys = new Uint16Array(assets.length);
    yield* each(half, (bits, index) => (keys[index] = bits >>> shift));
    parts.push(yield* fillBuckets(keys));
    yield* orderCrowds(parts[part], byHash);
  }

  const lastSeenBy = new Int32Array(assets.length).fill(-1);

  function compare(index, entries, from, to, visit) {
    const ownHigh = high[index];
    const ownLow = low[index];
    for (let place = from; place < to; place++) {
      const other = entries[place];
      const upper = ownHigh ^ high[other];
      // Nearly all fail on the first half alone, which saves a call.
      if (BITS[upper >>> 16] + BITS[upper & 0xffff] > maxDistance) continue;
      if (lastSeenBy[other] === index) continue;
      lastSeenBy[other] = index;
      const distance = countBits(upper, ownLow ^ low[other]);
      if (distance <= maxDistance && other !== index) visit(index, other, distance);
    }
  }

  return {
    sureWithin: PARTS - 1,

    /** Visits those that share a part, which includes all within `sureWithin`. */
    visitNearest(index, visit) {
      for (let part = 0; part < PARTS; part++) {
        const { keys, starts, entries, places } = parts[part];
        let from = starts[keys[index]];
        let to = starts[keys[index] + 1];
        if (to - from > CROWDED) {
          from = Math.max(from, places[index] - SEARCH_REACH);
          to = Math.min(to, places[index] + SEARCH_REACH + 1);
        }
        if (to - from > 1) compare(index, entries, from, to, visit);
      }
    },

    visitRest(index, visit) {
      for (let part = 0; part < PARTS - 1; part++) {
        const { keys, starts, entries } = parts[part];
        const key = keys[index];
        for (let bit = 1; bit < BUCKETS; bit <<= 1) {
          const from = starts[key ^ bit];
          const to = starts[(key ^ bit) + 1];
          if (to > from && to - from <= CROWDED) compare(index, entries, from, to, visit);
        }
      }
    },
  };
}
