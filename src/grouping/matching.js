import { addTo, sort } from '../steps.js';
import { distanceBetween } from './hashes.js';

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

/** Makes the groups of one neighbourhood, or withholds it while a verdict is missing. */
function* settle(neighbourhood, { verdictOf, addGroup, withhold }) {
  const looks = looksFor(neighbourhood);
  let step = looks.next();
  for (let count = 1; !step.done; count++) {
    const verdict = verdictOf(step.value);
    if (verdict === undefined) return withhold(neighbourhood);
    if (count % 256 === 0) yield;
    step = looks.next(verdict);
  }

  const byKeeper = new Map();
  step.value.forEach((keeper, item) => addTo(byKeeper, keeper, item));
  const { category, reasonFor } = neighbourhood.rule;
  for (const [keeper, items] of byKeeper) {
    const reason = reasonFor(keeper, items[0]);
    addGroup({ category, members: [keeper].concat(items), hasKeeper: true, reason });
    yield;
  }
}

/** The groups of a category that a hash suggests and the second look confirms. */
export function* matchedGroups(rule, context) {
  const shortlists = yield* rule.search(yield* context.freeAssets(rule.enters));
  const byRank = (a, b) => rule.byKeeperRank(a.asset, b.asset);
  for (const members of yield* shortlists.neighbourhoods()) {
    yield* settle({ rule, members: yield* sort(members, byRank) }, context);
    yield;
  }
}
