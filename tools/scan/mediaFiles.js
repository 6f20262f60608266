import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { isMedia } from '../../src/library/folderFiles.js';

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
