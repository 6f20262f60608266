// What the owner decided is remembered by asset, since groups change with the library.
// A mark is KEPT, or a pending deletion:
//   { id, modifiedAt, byteSize, category, keeper: { id, modifiedAt, byteSize } | null, wasKept }
import { proposalOf } from './proposal.js';

export const KEPT = 'kept';

export const isPendingMark = (mark) => mark !== undefined && mark !== KEPT;

// Choosing an item in the Large list decides nothing about its group.
const isChosen = (mark) => isPendingMark(mark) && mark.category !== 'large';
const isKept = (mark) => mark === KEPT || mark?.wasKept === true;
const isDecided = (mark) => isKept(mark) || isChosen(mark);

const stateOf = ({ id, modifiedAt, byteSize }) => ({ id, modifiedAt, byteSize });

export const pendingMark = (asset, { category, keeper = null, wasKept = false }) => ({
  id: asset.id,
  modifiedAt: asset.modifiedAt,
  byteSize: asset.byteSize,
  category,
  keeper: keeper && stateOf(keeper),
  wasKept,
});

/** The mark of every member once `wantedIds` are to go, or null if that would leave no copy. */
export function marksFor(group, wantedIds, assets) {
  const wanted = new Set(wantedIds);
  const members = group.memberIds.map((id) => assets.get(id));
  const picked = members.filter(({ id }) => wanted.has(id));
  const going = new Set(proposalOf(picked, null).proposedIds);
  const keeper = members.find(({ id }) => !going.has(id));
  if (!keeper && members.length > 1) return null;

  const details = { category: group.category, keeper };
  return members.map((asset) => [
    asset.id,
    going.has(asset.id) ? pendingMark(asset, details) : KEPT,
  ]);
}

/** A suggested group as it stands after the owner's decisions. */
export function withMarks(group, marks, assets) {
  if (!group.memberIds.some((id) => marks.has(id))) return group;
  const restate = (status, ids, keeperId) => ({
    ...group,
    ...proposalOf(
      ids.map((id) => assets.get(id)),
      keeperId,
    ),
    status,
  });

  // A new keeper is a new match for every member. Any other newcomer leaves the kept ones kept.
  if (group.keeperId !== null && !isDecided(marks.get(group.keeperId))) return group;
  if (group.proposedIds.some((id) => !isDecided(marks.get(id)))) {
    const open = group.proposedIds.filter((id) => !isKept(marks.get(id)));
    return restate('pending', open, group.keeperId);
  }

  const chosen = group.memberIds.filter((id) => isChosen(marks.get(id)));
  if (chosen.length === 0) return restate('keptAll', [], group.keeperId);
  const isAsSuggested = String(chosen) === String(group.proposedIds);
  const keeperId = group.memberIds.find((id) => !isChosen(marks.get(id))) ?? group.keeperId;
  return restate(isAsSuggested ? 'accepted' : 'manual', chosen, keeperId);
}
