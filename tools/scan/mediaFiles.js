import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { pathEvidence } from '../../src/library/evidence.js';

const PHOTO = /\.(jpe?g|jpe|jfif|png|webp|gif|tiff?|avif|heic|heif|hif|bmp)$/i;
const VIDEO = /\.(mp4|m4v|mov|3gp|3g2|mkv|webm|avi|mts|m2ts|mpe?g)$/i;

export const isRaw = (name) => pathEvidence(name).richness === 'raw';
export const mediaTypeOf = (name) => (VIDEO.test(name) ? 'video' : 'photo');
const isMedia = (name) => PHOTO.test(name) || VIDEO.test(name) || isRaw(name);

/**
 * The ids of the photos and videos under `folder`, and of the subfolders that cannot be opened.
 *
 * Links are not followed. A link and its target would look like two copies, and deleting the target
 * would lose both.
 */
export async function findMedia(folder) {
  const ids = [];
  const closed = [];

  async function visit(parent) {
    for (const entry of await readdir(path.join(folder, parent), { withFileTypes: true })) {
      if (entry.name.startsWith('.')) continue;
      const id = path.posix.join(parent, entry.name);
      if (entry.isDirectory()) await visit(id).catch(() => closed.push(id));
      else if (entry.isFile() && isMedia(entry.name)) ids.push(id);
    }
  }

  await visit('');
  return { ids, closed };
}
