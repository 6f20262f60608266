import { DAY_MS, DEFAULT_SETTINGS } from '../constants.js';
import { each, filter, map, sort } from '../steps.js';
import { identicalGroups } from './identical.js';
import { resavedGroups } from './resaved.js';
import { similarGroups } from './similar.js';
import { blurryGroups, screenshotGroups } from './singles.js';
import { totalsOf } from './totals.js';
import { byId } from './traits.js';

// An asset goes to the first of these that has something to propose.
const OVERLAP_ORDER = [
  identicalGroups,
  resavedGroups,
  similarGroups,
  blurryGroups,
  screenshotGroups,
];

const bySaving = (a, b) => b.proposedBytes - a.proposedBytes || byId(a, b);
const bySize = (a, b) => b.byteSize - a.byteSize || byId(a, b);

/**
 * Groups assets, each listed once, as a generator to be run in slices.
 *
 * `verdictOf({ category, item, keeper })` gives a second look's verdict, or undefined if there is none
 * yet. Whatever depends on a missing verdict is withheld and comes back in `wanted`, for `looksFor`.
 */
export function* groupAssets(assets, { now, verdictOf, settings = DEFAULT_SETTINGS }) {
  const oldBefore = now - settings.screenshotAgeDays * DAY_MS;
  const isOld = (asset) => asset.createdAt !== null && asset.createdAt < oldBefore;

  let free = yield* filter(assets, (asset) => !asset.isSkipped);
  let groups = [];
  let wanted = [];
  for (const findGroups of OVERLAP_ORDER) {
    const found = yield* findGroups(free, { isOld, verdictOf });
    const proposing = yield* filter(found.groups, (group) => group.proposedIds.length > 0);
    const unsettled = found.wanted ?? [];

    const taken = new Set();
    yield* each(proposing, (group) => group.memberIds.forEach((id) => taken.add(id)));
    yield* each(unsettled, ({ members }) => members.forEach(({ asset }) => taken.add(asset.id)));
    free = yield* filter(free, (asset) => !taken.has(asset.id));
    groups = groups.concat(yield* sort(proposing, bySaving));
    wanted = wanted.concat(unsettled);
  }

  const large = yield* filter(assets, (asset) => asset.byteSize >= settings.largeThresholdBytes);
  return {
    groups,
    wanted,
    large: yield* map(yield* sort(large, bySize), (asset) => asset.id),
    headline: totalsOf(groups).headline,
  };
}
