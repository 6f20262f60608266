import { isRaw } from './mediaFiles.js';

// A Live Photo's clip lasts about three seconds. A longer video with a photo's name is its own item.
const LONGEST_LIVE_CLIP_SEC = 5;

const stemOf = ({ id }) => id.replace(/\.[^.]*$/, '').toLowerCase();
const isStill = (row) => row.mediaType === 'photo' && !isRaw(row.id);
const isShortClip = (row) =>
  row.mediaType === 'video' && !(row.durationSec > LONGEST_LIVE_CLIP_SEC);

/** Folds a RAW file or a Live Photo's clip into the still of the same name, as a phone's library does. */
export function foldPairs(rows) {
  const stills = new Set(rows.filter(isStill).map(stemOf));
  const isCompanion = (row) => stills.has(stemOf(row)) && (isRaw(row.id) || isShortClip(row));
  const richness = new Map(
    rows.filter(isCompanion).map((row) => [stemOf(row), isRaw(row.id) ? 'raw' : 'live']),
  );
  return rows
    .filter((row) => !isCompanion(row))
    .map((row) =>
      isStill(row) ? { ...row, richness: richness.get(stemOf(row)) ?? row.richness } : row,
    );
}
