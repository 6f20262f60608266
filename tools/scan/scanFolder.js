import { readdir, realpath } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { mediaTypeOf } from '../../src/library/folderFiles.js';
import { createPixels } from '../../src/pixels/pixelsApi.js';
import { createScanner } from '../../src/scan/scanApi.js';
import { createMemoryStorage } from '../../src/storage/memoryStorage.js';
import { createFolderLibrary } from './folderLibrary.js';
import { InputError } from './inputError.js';
import { findMedia } from './mediaFiles.js';
import { downscalePhoto } from './photos.js';
import { loadSkia } from './skia.js';
import { downscaleFrames, hasFfmpeg } from './videos.js';

const MANIFEST = 'library.json';
const FOLDER_FAULTS = { ENOENT: 'does not exist', ENOTDIR: 'is not a folder' };

async function contentsOf(folder) {
  const names = await readdir(folder).catch(({ code }) => {
    throw new InputError(`${folder} ${FOLDER_FAULTS[code] ?? `cannot be opened (${code})`}`);
  });
  const manifest = names.find((name) => name.toLowerCase() === MANIFEST);
  if (!manifest) {
    const { ids, closed } = await findMedia(folder);
    return { entries: ids.map((file) => ({ file })), isDescribed: false, closed };
  }
  // Loading the validator takes as long as scanning a few photos, and most folders do not need it.
  const { readManifest } = await import('./manifest.js');
  const { now, assets } = await readManifest(path.join(folder, manifest));
  return { entries: assets, isDescribed: true, closed: [], now };
}

/** The app's own scan over a folder. `notes` say what it could not look at. */
export async function scanFolder(folder, onProgress) {
  const { entries, isDescribed, closed, now = Date.now() } = await contentsOf(folder);
  const hasVideo = entries.some(({ file }) => mediaTypeOf(file) === 'video');
  const readsVideo = hasVideo && hasFfmpeg();
  // More files in flight than cores, so that no core waits while this thread analyses a picture.
  const concurrency = availableParallelism() + 2;

  const library = createFolderLibrary({
    folder: await realpath(folder),
    ...{ entries, isDescribed, readsVideo, concurrency },
  });
  const downscaler = { photo: downscalePhoto, frames: downscaleFrames };
  const pixels = createPixels({ Skia: await loadSkia(), downscaler });
  const storage = createMemoryStorage();
  const clock = { now: () => now };
  const results = await createScanner({
    library,
    pixels,
    storage,
    clock,
    onProgress,
    concurrency,
  }).scan();

  const notes = closed.map((id) => `The folder ${id} cannot be opened, and was left out.`);
  if (hasVideo && !readsVideo) {
    notes.push('ffmpeg is not installed, so videos were compared by their bytes alone.');
  }
  return { ...results, notes };
}
