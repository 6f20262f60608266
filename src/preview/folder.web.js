import ExifReader from 'exifreader';
import pLimit from 'p-limit';
import { SCAN_CONCURRENCY } from '../constants.js';
import { exifEvidence, pathEvidence } from '../library/evidence.js';
import { capturedAt, flatTags, foldPairs, isMedia, mediaTypeOf } from '../library/folderFiles.js';
import { measurePhoto, measureVideo } from '../pixels/browserMedia.web.js';

/** The browser's own folder picker. Resolves to every file under the folder, or null if cancelled. */
export const chooseFolder = () =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      webkitdirectory: true,
      onchange: () => resolve([...input.files]),
      oncancel: () => resolve(null),
    });
    input.click();
  });

// Hidden files include the "._" twins that macOS leaves beside photos.
const isListed = (file) => isMedia(file.name) && !file.webkitRelativePath.includes('/.');

// Reads only the bytes that hold tags. MPF's embedded previews lie at the far end of a file.
const TAGS_ONLY = {
  length: 'auto',
  expanded: true,
  includeOffsets: true,
  excludeTags: { mpf: true },
};

const readTags = (file) => ExifReader.load(file, TAGS_ONLY).then(flatTags, () => ({}));

async function itemOf(file) {
  const id = file.webkitRelativePath;
  const mediaType = mediaTypeOf(id);
  const isPhoto = mediaType === 'photo';
  // A file that cannot be measured is still listed, so that the scan counts it as skipped.
  const size = await (isPhoto ? measurePhoto(file) : measureVideo(file)).catch(() => ({}));
  const tags = isPhoto ? await readTags(file) : {};
  return {
    id,
    mediaType,
    blob: file,
    byteSize: file.size,
    modifiedAt: file.lastModified,
    createdAt: capturedAt(tags),
    ...size,
    ...pathEvidence(id, mediaType),
    ...exifEvidence(tags),
  };
}

/** Items for the stand-in library. Each keeps a handle to its file, and none of its bytes. */
export async function readFolder(files, onProgress) {
  const media = files.filter(isListed);
  const limit = pLimit(SCAN_CONCURRENCY);
  let done = 0;
  onProgress(done, media.length);
  const items = await Promise.all(
    media.map((file) => limit(itemOf, file).finally(() => onProgress(++done, media.length))),
  );
  return { name: items[0]?.id.split('/')[0], items: foldPairs(items) };
}
