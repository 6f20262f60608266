import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { encodeWebm } from '../tools/demo/webm.js';
import { chatCopy, scene, withCamera } from '../tools/pictures/picturesApi.js';
import { expect, test } from './app.js';

async function writeFolder(path, files) {
  await mkdir(path, { recursive: true });
  for (const [name, bytes] of Object.entries(files)) await writeFile(join(path, name), await bytes);
  return path;
}

// Stored on its side, with the EXIF tag that turns it upright.
const onItsSide = (bytes) =>
  sharp(bytes)
    .rotate(270)
    .withMetadata({ orientation: 6 })
    .keepExif()
    .jpeg({ quality: 95 })
    .toBuffer();

test('a folder with odd names, a rotated photo, videos and broken files is scanned and left as it was', async ({
  app,
  page,
}, testInfo) => {
  const [lake, ridge] = await Promise.all([scene('lake'), scene('ridge')]);
  const clip = encodeWebm([lake, ridge], 2);
  const files = {
    'A.JPG': lake,
    '100% #1 <b>é.jpeg': lake,
    'clip.WEBM': clip,
    'clip again.webm': clip,
    'rotated.jpg': withCamera(ridge, Date.UTC(2026, 0, 1)).then(onItsSide),
    'IMG-20260102-WA0001.jpg': chatCopy(ridge),
    'broken.jpg': 'not a photo',
    'empty.png': '',
    '._A.JPG': 'a macOS twin',
    'notes.txt': 'not media',
  };
  const folder = await writeFolder(testInfo.outputPath('holiday'), files);

  await page.goto('/');
  await app.openFolder(folder);
  await expect(app.text('Browser preview: holiday')).toBeVisible();
  await app.scan();
  await expect(app.button(/^Identical copies, 2 items/)).toBeVisible();
  await expect(app.button(/^Re-saved copies, 1 item/)).toBeVisible();
  await expect(app.text(/^2 items skipped/)).toBeVisible();

  await app.tap(/^Identical copies/);
  await app.tap('Accept all (2 groups)');
  await app.tap('Review deletions');
  await app.tap('Delete 2 items');
  await app.tap('Delete');
  await expect(app.text('2 items moved to Recently Deleted')).toBeVisible();
  expect((await readdir(folder)).sort()).toEqual(Object.keys(files).sort());
});

test('a decision about one folder does not reach another with the same names', async ({
  app,
  page,
}, testInfo) => {
  const lake = scene('lake');
  const files = { 'a.jpg': lake, 'b.jpg': lake };
  await page.goto('/');
  await app.openFolder(await writeFolder(testInfo.outputPath('first', 'photos'), files));
  await app.scan();
  await app.tap(/^Identical copies/);
  await app.swipe('left');
  await expect(app.text('1 pending deletion')).toBeVisible();

  await app.openFolder(await writeFolder(testInfo.outputPath('second', 'photos'), files));
  await app.scan();
  await app.tap(/^Identical copies/);
  await expect(app.text('Group 1 of 1')).toBeVisible();
  await expect(app.text('0 pending deletions')).toBeVisible();
});

test('a folder with no photos says what to do next', async ({ app, page }, testInfo) => {
  await page.goto('/');
  await app.openFolder(await writeFolder(testInfo.outputPath('notes'), { 'notes.txt': 'words' }));
  await expect(app.text('That folder has no photos or videos')).toBeVisible();
  await expect(app.button('Open folder')).toBeEnabled();
});
