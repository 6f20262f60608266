import { TRASH_REQUEST_LIMIT } from '../constants.js';
import { kindOf } from '../failure.js';
import { chunks } from '../steps.js';
import { reasonToSpare } from './lastCheck.js';

export { reasonToSpare };

const failureIn = (error) => kindOf(error, ['failed', 'declined', 'noAccess', 'unpatched']);

async function readNow(library, ids) {
  const rows = await library.readFresh([...new Set(ids)]);
  return new Map(rows.map((row) => [row.id, row]));
}

/**
 * Moves pending items to the system's trash, one prompt for each request, each after a last check.
 * Never rejects. `failure` is null, or the kind of what stopped it; what is in neither list is untouched.
 */
export async function deleteItems(library, records) {
  const going = new Set(records.map(({ id }) => id));
  const outcome = { deletedIds: [], spared: [], failure: null };

  async function clear(batch) {
    const involved = batch.flatMap(({ id, keeper }) => (keeper ? [id, keeper.id] : id));
    const current = await readNow(library, involved);
    const cleared = [];
    for (const record of batch) {
      const reason = reasonToSpare(record, current, (id) => going.has(id));
      if (reason) outcome.spared.push({ id: record.id, reason });
      else cleared.push(record.id);
    }
    return cleared;
  }

  async function request(ids) {
    const refusal = await library.trash(ids).then(() => null, failureIn);
    // Either system can report success with nothing gone, or failure with some gone.
    const remaining = await readNow(library, ids);
    outcome.deletedIds.push(...ids.filter((id) => !remaining.has(id)));
    if (remaining.size > 0) outcome.failure = refusal ?? 'failed';
  }

  try {
    for (const batch of chunks(records, TRASH_REQUEST_LIMIT)) {
      const ids = await clear(batch);
      if (ids.length > 0) await request(ids);
      if (outcome.failure) break;
    }
  } catch (error) {
    outcome.failure = failureIn(error);
  }
  return outcome;
}
