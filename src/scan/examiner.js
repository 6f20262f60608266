import { hasPrint, isSamePicture, isSameScene } from '../analysis/analysisApi.js';
import { BATCH_SIZE, PICTURES_KEPT } from '../constants.js';
import { looksFor } from '../grouping/groupingApi.js';
import { keepRecent } from '../recent.js';
import { inSlice } from '../slices.js';

// No two exposures line up to the pixel, so what lines up with a camera's photo was made from it.
// Two pictures drawn from one template line up too, and may differ in a digit too small to see.
const mayBeDrawn = (asset) => asset.mediaType === 'photo' && !asset.hasCameraMetadata;

// Every test must pass. Each gets a slice of its own.
function testsFor({ category, keeper }) {
  if (category === 'resaved') {
    return mayBeDrawn(keeper) ? [(_, kept) => !hasPrint(kept), isSamePicture] : [isSamePicture];
  }
  return mayBeDrawn(keeper) ? [isSameScene, (a, b) => !isSamePicture(a, b)] : [isSameScene];
}

async function agree(look, ours, theirs) {
  for (const [index, picture] of ours.entries()) {
    for (const passes of testsFor(look)) {
      if (!(await inSlice(() => passes(picture, theirs[index])))) return false;
    }
  }
  return true;
}

/** Returns the function that takes every second look which a neighbourhood still wants. */
export function createExaminer({ reader, cache, run }) {
  const recent = keepRecent(PICTURES_KEPT);
  const picturesOf = (asset) => recent(asset.id, () => reader.pictures(asset));
  let lookCount = 0;

  async function take(look) {
    const [ours, theirs] = await Promise.all([picturesOf(look.item), picturesOf(look.keeper)]);
    if (!ours || !theirs) return false;
    const verdict = await agree(look, ours, theirs);
    cache.putVerdict(look, verdict);
    // One neighbourhood can be a whole burst, and a kill must not lose more than a batch of it.
    if (++lookCount % BATCH_SIZE === 0) await cache.save();
    return verdict;
  }

  return async function examine(neighbourhood) {
    const looks = looksFor(neighbourhood);
    let step = looks.next();
    while (!step.done && !run.isStopped) {
      const look = step.value;
      step = looks.next((await inSlice(() => cache.verdictOf(look))) ?? (await take(look)));
    }
  };
}
