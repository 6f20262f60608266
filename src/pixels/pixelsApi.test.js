import { createTestPixels } from '../../test/support/pixels.js';
import { loadTestSkia } from '../../test/support/skia.js';
import { flat } from '../../tools/pictures/picturesApi.js';
import { createPixels } from './pixelsApi.js';

const unreadable = expect.objectContaining({ kind: 'unreadable' });
const strongestChannel = ({ rgba }) => rgba.indexOf(Math.max(rgba[0], rgba[1], rgba[2]));

async function pixelsOver(downscaler) {
  return createPixels({ Skia: await loadTestSkia(), downscaler });
}

test('a photo becomes a picture of at most 512 px a side, in red, green, blue order', async () => {
  const pixels = await createTestPixels();
  const picture = await pixels.photo({ bytes: await flat('#f00', { width: 900, height: 1200 }) });
  expect(picture).toMatchObject({ width: 384, height: 512 });
  expect(picture.rgba).toHaveLength(384 * 512 * 4);
  expect(strongestChannel(picture)).toBe(0);
});

test('a small photo is not enlarged', async () => {
  const pixels = await createTestPixels();
  const picture = await pixels.photo({ bytes: await flat('#888', { width: 100, height: 40 }) });
  expect(picture).toMatchObject({ width: 100, height: 40 });
});

test('a stand-in video gives the frame at each time', async () => {
  const pixels = await createTestPixels();
  const frames = await Promise.all(['#f00', '#0f0', '#00f'].map((colour) => flat(colour)));
  const pictures = await pixels.frames({ frames, durationSec: 8 }, [2, 4, 6, 8]);
  expect(pictures.map(strongestChannel)).toEqual([0, 1, 2, 2]);
});

test.each([
  ['empty', Buffer.alloc(0)],
  ['not a picture', Buffer.from('not a picture')],
])('a file that is %s is unreadable', async (_, bytes) => {
  const pixels = await createTestPixels();
  await expect(pixels.photo({ bytes })).rejects.toEqual(unreadable);
});

test.each([undefined, '', 'bm90IGEgSlBFRw=='])(
  'a downscale of %p is unreadable',
  async (result) => {
    const pixels = await pixelsOver({ photo: async () => result });
    await expect(pixels.photo({})).rejects.toEqual(unreadable);
  },
);

test('a video that yields too few frames is unreadable', async () => {
  const pixels = await pixelsOver({ frames: async () => [] });
  await expect(pixels.frames({}, [1])).rejects.toEqual(unreadable);
});

test('a host that cannot read video gives no frames', async () => {
  const pixels = await pixelsOver({ frames: async () => null });
  expect(await pixels.frames({}, [1])).toBeNull();
});
