import { addTo, filter, sort } from '../steps.js';
import { distanceBetween } from './hashes.js';
import { createGroup } from './proposal.js';

const mayMatch = (rule, item, keeper) =>
  rule.fits(item, keeper) &&
  distanceBetween(item[rule.hash], keeper[rule.hash]) <= rule.maxDistance;

/**
 * Gives each member of a neighbourhood to a keeper, best first, so that a keeper is never itself
 * proposed. Yields each second look that it needs, is sent the verdict, and returns item → keeper.
 */
export function* looksFor({ rule, members }) {
  const keeperOf = new Map();
  for (const { asset: item, shortlist } of members) {
    const asked = [];
    for (const candidate of shortlist ?? []) {
      // Matches do not chain: an item that resembles a proposed one must match that one's keeper.
      const keeper = keeperOf.get(candidate.keeper) ?? candidate.keeper;
      if (asked.includes(keeper)) continue;
      asked.push(keeper);
      if (keeper !== candidate.keeper && !mayMatch(rule, item, keeper)) continue;
      if (yield { category: rule.category, item, keeper }) {
        keeperOf.set(item, keeper);
        break;
      }
    }
  }
  return keeperOf;
}

/** The groups of one neighbourhood, or null while a verdict is missing. */
function* settle(neighbourhood, verdictOf) {
  const looks = looksFor(neighbourhood);
  let step = looks.next();
  for (let count = 1; !step.done; count++) {
    const verdict = verdictOf(step.value);
    if (verdict === undefined) return null;
    if (count % 256 === 0) yield;
    step = looks.next(verdict);
  }

  const byKeeper = new Map();
  step.value.forEach((keeper, item) => addTo(byKeeper, keeper, item));
  const { category, reasonFor } = neighbourhood.rule;
  const groups = [];
  for (const [keeper, items] of byKeeper) {
    const reason = reasonFor(keeper, items[0]);
    groups.push(
      createGroup({ category, members: [keeper].concat(items), hasKeeper: true, reason }),
    );
    yield;
  }
  return groups;
}

/** The groups of a category that a hash suggests and the second look confirms. */
export function* matchedGroups(rule, assets, { verdictOf }) {
  const shortlists = yield* rule.search(yield* filter(assets, rule.enters));

  const byRank = (a, b) => rule.byKeeperRank(a.asset, b.asset);
  const groups = [];
  const wanted = [];
  for (const unranked of yield* shortlists.neighbourhoods()) {
    const neighbourhood = { rule, members: yield* sort(unranked, byRank) };
    const settled = yield* settle(neighbourhood, verdictOf);
    if (settled) settled.forEach((group) => groups.push(group));
    else wanted.push(neighbourhood);
    yield;
  }
  return { groups, wanted };
}
