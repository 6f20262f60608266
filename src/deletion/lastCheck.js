import { isProtected } from '../grouping/groupingApi.js';

const hasChanged = (then, now) =>
  now.modifiedAt !== then.modifiedAt || now.byteSize !== then.byteSize;

/**
 * Why a pending item must stay after all, or null if it may go. `record` is the item and its keeper
 * as they were at the decision, and `current` holds both as they are now, by id.
 */
export function reasonToSpare(record, current, isGoing) {
  const item = current.get(record.id);
  if (!item) return 'gone';
  if (isProtected(item)) return 'protected';
  if (hasChanged(record, item)) return 'changed';
  if (!record.keeper) return null;

  const keeper = current.get(record.keeper.id);
  if (!keeper) return 'keeperGone';
  if (hasChanged(record.keeper, keeper)) return 'keeperChanged';
  return isGoing(keeper.id) ? 'keeperPending' : null;
}
