import fc from 'fast-check';
import { proposalsOf } from '../../test/support/assets.js';
import { cleanScanOf, createDevice } from '../../test/support/device.js';
import { drawPictures } from '../../test/support/roll.js';
import * as draw from '../../tools/pictures/picturesApi.js';
import { BATCH_SIZE, ITEM_TIMEOUT_MS, SCAN_CONCURRENCY } from '../constants.js';

let roll;
beforeAll(async () => (roll = await drawPictures()));
afterEach(() => jest.useRealTimers());

const deviceWith = (items) => createDevice({ items, pixels: roll.pixels });
const scan = (device, options) => device.createScanner(options).scan();
const proposed = async (device) => proposalsOf((await scan(device)).groups);

test('a scan finds one group of each category', async () => {
  const { groups, skipped } = await scan(deviceWith(roll.everyCategory()));
  expect(skipped).toEqual([]);
  expect(proposalsOf(groups)).toEqual({
    identical: ['fieldCopy'],
    resaved: ['lakeFromChat'],
    similar: [expect.stringMatching(/^hill/), expect.stringMatching(/^hill/)],
    blurry: ['blurred'],
    screenshot: ['screenshot'],
  });
});

test('only files of equal size are hashed, and equal size alone is no match', async () => {
  const sameSize = [
    roll.item('x', 'hill1', 0, { byteSize: 7 }),
    roll.item('y', 'lake', 900, { byteSize: 7 }),
  ];
  const device = deviceWith([...sameSize, roll.item('z', 'field', 2000)]);
  expect(await proposed(device)).toEqual({});
  expect(device.idsRead('hash').sort()).toEqual(['x', 'y']);
});

test("a camera's photo in the folder of screenshots is no screenshot", async () => {
  const filed = { isScreenshot: true, isScreenshotByFolder: true };
  const items = [roll.item('photo', 'lake', 0, filed), roll.item('shot', 'screenshot', 0, filed)];
  expect(await proposed(deviceWith(items))).toEqual({ screenshot: ['shot'] });
});

test('an id listed twice is one asset', async () => {
  const device = deviceWith([roll.item('a', 'lake')]);
  const rows = await device.library.list();
  device.library.list = async () => [...rows, ...rows];
  expect(await scan(device)).toMatchObject({ groups: [], total: 1 });
  expect(device.idsRead('decode')).toEqual(['a']);
});

test('progress counts every item, and a few are read at a time', async () => {
  const device = deviceWith(roll.many(BATCH_SIZE + 10));
  const reports = [];
  let mostAtOnce = 0;
  device.beforeCall = () => {
    mostAtOnce = Math.max(mostAtOnce, device.idsRead('open').length - reports.at(-1).processed);
  };
  await scan(device, { onProgress: (progress) => reports.push(progress) });
  expect(reports.map(({ processed }) => processed)).toEqual([...Array(BATCH_SIZE + 11).keys()]);
  expect(reports.at(-1)).toEqual({ phase: 'reading', processed: 210, total: 210 });
  expect(mostAtOnce).toBe(SCAN_CONCURRENCY);
});

describe('the cache', () => {
  async function scanned() {
    const device = deviceWith(roll.everyCategory());
    const { groups } = await scan(device);
    device.calls.length = 0;
    return { device, groups };
  }

  test('a rescan of an unchanged library reads no file', async () => {
    const { device, groups } = await scanned();
    expect((await scan(device)).groups).toEqual(groups);
    expect(device.calls).toEqual([]);
  });

  test('one new photo costs one analysis and its own second look', async () => {
    const { device } = await scanned();
    const bytes = await draw.chatCopy(roll.pictures.lake.bytes, { side: 600, quality: 80 });
    device.library.put([
      roll.item('new', 'lakeFromChat', 9000, { bytes, width: 500, height: 375 }),
    ]);
    expect((await proposed(device)).resaved).toEqual(['lakeFromChat', 'new']);
    expect(device.idsRead('decode').sort()).toEqual(['lake', 'new', 'new']);
  });

  test('a favourite is read afresh, though its modification date stands', async () => {
    const { device } = await scanned();
    device.library.put([{ id: 'blurred', isFavorite: true }]);
    expect(await proposed(device)).not.toHaveProperty('blurry');
    expect(device.calls).toEqual([]);
  });

  test("a file's edit evidence is cached with it", async () => {
    const device = deviceWith([roll.item('a', 'blurred', 0, { hasEditEvidence: true })]);
    expect([await proposed(device), await proposed(device)]).toEqual([{}, {}]);
  });

  test('an edit that the app saw happen protects for good, even without the cache', async () => {
    const { device } = await scanned();
    device.library.put([{ id: 'blurred', modifiedAt: 2, byteSize: 5 }]);
    expect(await proposed(device)).not.toHaveProperty('blurry');
    for (const key of await device.storage.getAllKeys()) {
      if (key.startsWith('cache.')) await device.storage.removeItem(key);
    }
    expect(await proposed(device)).not.toHaveProperty('blurry');
  });

  test('a new modification date alone is no edit', async () => {
    const { device, groups } = await scanned();
    device.library.put([{ id: 'blurred', modifiedAt: 2 }]);
    expect((await scan(device)).groups).toEqual(groups);
    expect(device.idsRead('decode')).toEqual(['blurred']);
  });

  test('a verdict lapses when the keeper changes', async () => {
    const { device } = await scanned();
    device.library.put([
      { id: 'lake', modifiedAt: 2, bytes: await draw.captioned(roll.pictures.lake.bytes) },
    ]);
    expect(await proposed(device)).not.toHaveProperty('resaved');
  });

  test('items that left the library leave the groups and the cache', async () => {
    const { device } = await scanned();
    device.library.remove(['field']);
    expect(await proposed(device)).not.toHaveProperty('identical');
    expect(JSON.stringify(device.storage.entries())).not.toContain('field\\"');
  });

  test("another analysis's cache is removed", async () => {
    const device = deviceWith([]);
    await device.storage.setItem('cache.other/0', '{}');
    await scan(device);
    expect(await device.storage.getAllKeys()).toEqual([]);
  });
});

describe('a bad item', () => {
  const causesOf = ({ skipped }) => Object.fromEntries(skipped.map(({ id, cause }) => [id, cause]));

  test('is skipped with its cause, and the scan goes on', async () => {
    const device = deviceWith([
      roll.item('empty1', 'empty'),
      roll.item('empty2', 'empty'),
      roll.item('broken', 'broken'),
      roll.item('cloud', 'lake', 0, { isCloudOnly: true }),
      roll.item('frameless', 'lake', 0, { mediaType: 'video', durationSec: 3 }),
      roll.item('vast', 'lake', 0, { width: 30_000, height: 10_000, byteSize: 90e6 }),
      roll.item('blurred', 'blurred'),
    ]);
    const results = await scan(device);
    expect(causesOf(results)).toEqual({
      empty1: 'empty',
      empty2: 'empty',
      broken: 'unreadable',
      cloud: 'cloudOnly',
      frameless: 'unreadable',
      vast: 'tooLarge',
    });
    expect(proposalsOf(results.groups)).toEqual({ blurry: ['blurred'] });
    expect(results.large).toEqual(['vast']);
    expect(device.idsRead('decode')).not.toContain('vast');
  });

  test.each(['open', 'decode', 'hash'])('that hangs in %s is skipped', async (hangingCall) => {
    jest.useFakeTimers();
    const device = deviceWith([
      roll.item('a', 'lake'),
      roll.item('b', 'lake'),
      roll.item('c', 'lake'),
    ]);
    device.beforeCall = (name, id) => name === hangingCall && id === 'a' && new Promise(() => {});
    let results;
    scan(device).then((found) => (results = found));
    while (!results) await jest.advanceTimersByTimeAsync(ITEM_TIMEOUT_MS / 1000);
    expect(causesOf(results)).toEqual({ a: 'timedOut' });
    expect(proposalsOf(results.groups)).toEqual({ identical: ['c'] });
  });

  test('that fails only at its second look is withheld, and found on Rescan', async () => {
    const device = deviceWith([roll.item('a', 'lake'), roll.item('b', 'lakeFromChat')]);
    const scanner = device.createScanner();
    device.beforeCall = (_, id) => {
      if (id === 'a' && device.idsRead('decode').length > 2) throw new Error('out of memory');
    };
    expect(await scanner.scan()).toMatchObject({ groups: [], skipped: [{ id: 'a' }] });
    device.beforeCall = () => {};
    expect((await scanner.scan({ retriesSkipped: true })).headline.count).toBe(1);
  });
});

describe('videos', () => {
  const clip = (id, seconds, ...names) => {
    const frames = names.map((name) => roll.pictures[name]?.bytes ?? name);
    const bytes = Buffer.from(id.repeat(seconds + 1));
    return roll.item(id, 'empty', seconds, { mediaType: 'video', durationSec: 6, bytes, frames });
  };

  test('a re-take of a clip is similar', async () => {
    const clips = [clip('a', 0, 'lake', 'hill1', 'field'), clip('b', 20, 'lake', 'hill2', 'field')];
    expect((await proposed(deviceWith(clips))).similar).toHaveLength(1);
  });

  test('clips that agree only in the middle are not', async () => {
    const clips = [clip('a', 0, 'lake', 'hill1', 'field'), clip('b', 20, 'lake', 'hill2', 'lake')];
    expect(await proposed(deviceWith(clips))).toEqual({});
  });

  test('different clips with black middle frames are not', async () => {
    const black = await draw.flat('#000');
    const clips = [clip('a', 0, 'lake', black, 'lake'), clip('b', 20, 'field', black, 'field')];
    expect(await proposed(deviceWith(clips))).toEqual({});
  });
});

test('a scan stopped at any point and resumed equals an unbroken one', async () => {
  const property = fc.asyncProperty(
    roll.anyItems,
    fc.nat(60),
    fc.boolean(),
    async (items, stopAt, restarts) => {
      const device = deviceWith(items);
      const scanner = device.createScanner();
      device.beforeCall = () => device.calls.length === stopAt && scanner.pause();
      const first = await scanner.scan();
      expect(first === null).toBe(stopAt > 0 && device.calls.length >= stopAt);

      device.beforeCall = () => {};
      const resumed = await (restarts ? scan(device) : scanner.scan());
      expect(resumed).toEqual(await cleanScanOf(device, roll.pixels));
    },
  );
  await fc.assert(property, { numRuns: 40 });
});
