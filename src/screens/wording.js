// The words for the kinds that the store reports.
import { DEFAULT_SETTINGS } from '../constants.js';
import { countOf, formatNumber } from './format.js';

const SCREENSHOT_AGE = `${DEFAULT_SETTINGS.screenshotAgeDays} days`;

export const CATEGORY_NAMES = {
  identical: 'Identical copies',
  resaved: 'Re-saved copies',
  similar: 'Similar shots',
  blurry: 'Blurry shots',
  screenshot: 'Old screenshots',
};

export const CATEGORY_MEANINGS = {
  identical: 'The very same file',
  resaved: 'Sent back through a chat app',
  similar: 'The same moment, taken again',
  blurry: 'Out of focus or shaken',
  screenshot: `Older than ${SCREENSHOT_AGE}`,
};

export const REASONS = {
  protected: 'a favourite or edited copy',
  richer: 'the Live Photo or RAW copy',
  notFromChat: 'the copy not from a chat',
  oldest: 'the oldest copy',
  sameFile: 'every copy is the same',
  cameraOriginal: 'the camera’s original',
  mostPixels: 'the highest resolution',
  largestFile: 'the largest file',
  sharpest: 'the sharpest',
  blurry: 'looks blurry',
  screenshot: `older than ${SCREENSHOT_AGE}`,
};

export const PROTECTIONS = { favorite: 'Favourite', edited: 'Edited' };

export const SCAN_PHASES = {
  listing: 'Listing photos and videos…',
  reading: 'Scanning',
  hashing: 'Finding identical files',
  comparing: 'Comparing look-alikes',
};

export const SCAN_FAILURES = {
  noAccess: 'The scan stopped because it lost access to your photos.',
  unpatched:
    'This build of the app cannot tell which photos are edited, so it proposes nothing. Install a complete build.',
  failed: 'The scan could not finish. Nothing was changed.',
};

export const SKIP_CAUSES = {
  cloudOnly: 'stored only in the cloud',
  missing: 'no longer in the library',
  empty: 'empty',
  unreadable: 'damaged, or in a format that cannot be read',
  tooLarge: 'too large to open',
  timedOut: 'took too long to open',
};

export const TROUBLES = {
  storageFull:
    'Your choices could not be saved, and may be lost when the app closes. Make a little room on this phone.',
  damagedData: 'Some saved data could not be read, so groups that you reviewed may come back.',
};

const STORE_UNAVAILABLE = 'Store unavailable, try again.';

export const STORE_OUTCOMES = {
  unlocked: 'Purchase restored.',
  notOwned: 'No earlier purchase was found.',
  cancelled: STORE_UNAVAILABLE,
  unavailable: STORE_UNAVAILABLE,
};

const SPARE_REASONS = {
  gone: 'already gone',
  protected: 'now a favourite or edited',
  changed: 'changed since you chose',
  keeperGone: 'the copy you kept is gone',
  keeperChanged: 'the copy you kept has changed',
  keeperPending: 'the copy you kept was on the list too',
};

const DELETION_FAILURES = {
  declined: 'Deletion was not allowed.',
  failed: 'Deletion failed.',
  noAccess: 'Deletion needs full access to your photos.',
  unpatched: 'This build of the app cannot delete safely. Install a complete build.',
};

/** The kinds in `counts` as words, each with its count when there are several. */
export function tally(counts, words) {
  const entries = Object.entries(counts);
  if (entries.length === 1) return words[entries[0][0]];
  return entries.map(([kind, count]) => `${words[kind]} (${formatNumber(count)})`).join('; ');
}

const describeSpared = ({ count, reasons }) =>
  `${countOf(count, 'item')} taken off the list: ${tally(reasons, SPARE_REASONS)}.`;

export function describeNotice(notice) {
  if (notice.kind === 'spared') return describeSpared(notice);
  const refusal = `${DELETION_FAILURES[notice.failure]} Items not deleted are still pending.`;
  return notice.spared.count > 0 ? `${refusal} ${describeSpared(notice.spared)}` : refusal;
}

export const describeDecision = ({ deleteIds }) =>
  deleteIds.length > 0
    ? `${countOf(deleteIds.length, 'item')} marked to delete`
    : 'Kept everything';

/** What differs between the two systems. */
export const SYSTEMS = {
  ios: {
    trash: 'Recently Deleted',
    caution: 'With iCloud Photos on, they are deleted on all your devices.',
    steps: [
      'Open Photos and find Recently Deleted, under Utilities.',
      'Unlock the album, and check that you want nothing back.',
      'Tap Select, then the ··· button, then Delete All.',
    ],
  },
  android: {
    trash: 'the trash',
    caution:
      'Stars and edits that a gallery app keeps to itself may be invisible to this app. Check the list.',
    steps: [
      'Open Photos or your gallery app, and find Trash or Bin under Collections or the menu.',
      'Check that you want nothing back. If the items are not there, look in the Files app’s Trash.',
      'Tap the ⋮ button, then Empty trash.',
    ],
  },
};
