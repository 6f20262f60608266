import fc from 'fast-check';
import { BATCH_SIZE, CHANGE_SETTLE_MS } from '../src/constants.js';
import * as app from '../src/state/stateApi.js';
import { createMemoryStorage } from '../src/storage/memoryStorage.js';
import { cleanScanOf, createDevice } from './support/device.js';
import { drawPictures } from './support/roll.js';

let roll;
beforeAll(async () => (roll = await drawPictures()));
afterEach(() => jest.useRealTimers());

const deviceWith = (items, storage) => createDevice({ items, storage, pixels: roll.pixels });
const keysOf = async (device, prefix) =>
  (await device.storage.getAllKeys()).filter((key) => key.startsWith(prefix));

async function expectCleanEnd(device) {
  expect(device.select(app.selectScanStatus)).toBe('done');
  expect(device.groups()).toEqual((await cleanScanOf(device, roll.pixels)).groups);
}

async function withDecisions() {
  const device = await deviceWith(roll.everyCategory()).launchAndScan();
  device.accept('identical');
  device.dispatch(app.keepGroup(device.nextGroup('blurry')));
  await device.writesDone();
  return device;
}

function expectDecisionsKept(device) {
  expect(device.select(app.selectIsPro)).toBe(true);
  expect(device.pendingIds()).toContain('fieldCopy');
  expect(device.select(app.selectGroups, 'blurry')).toMatchObject([{ status: 'keptAll' }]);
}

test('killed at any storage write, the app loses at most a batch and no decision', async () => {
  const device = await withDecisions();
  const items = [...roll.everyCategory(), ...roll.many(2 * BATCH_SIZE + 20)];
  device.library.put(items);
  device.calls.length = 0;

  // What a kill just before each write would leave behind, and how much had been read by then.
  const kills = [];
  let decided = [];
  const { setItem } = device.storage;
  device.storage.setItem = (...args) => {
    kills.push({
      saved: device.storage.entries(),
      read: new Set(device.idsRead('decode')),
      decided,
    });
    return setItem(...args);
  };
  await device.dispatch(app.startScan());
  for (const category of ['resaved', 'screenshot']) {
    device.accept(category);
    await device.writesDone();
    decided = device.pendingIds();
  }
  expect(kills.length).toBeGreaterThan(8);

  for (const { saved, read, decided } of kills) {
    const next = deviceWith(items, createMemoryStorage(saved));
    await next.launch();
    expectDecisionsKept(next);
    expect(next.pendingIds()).toEqual(expect.arrayContaining(decided));
    expect(next.idsRead('decode').filter((id) => read.has(id)).length).toBeLessThanOrEqual(
      BATCH_SIZE,
    );
    expect(next.select(app.selectSummary)).toEqual(device.select(app.selectSummary));
  }
});

test('a first scan that was killed resumes by itself', async () => {
  const device = deviceWith(roll.many(BATCH_SIZE + 20));
  let saved;
  device.beforeCall = (_, id) =>
    id === `shot${BATCH_SIZE + 5}` && (saved ??= device.storage.entries());
  await device.launchAndScan();

  const next = deviceWith(roll.many(BATCH_SIZE + 20), createMemoryStorage(saved));
  await next.launch();
  expect(next.idsRead('decode')).toHaveLength(20);
  await expectCleanEnd(next);
});

test('a launch shows the last counts before the library is listed, and decodes nothing', async () => {
  const device = await withDecisions();
  const summary = device.select(app.selectSummary);
  const { list } = device.library;
  let shown;
  device.library.list = () => {
    shown = [device.select(app.selectSummary), device.select(app.selectHasResults)];
    return list();
  };
  device.calls.length = 0;
  await device.launch();
  expect([shown, device.calls]).toEqual([[summary, false], []]);
});

test('with storage full the scan finishes in memory, says so, and saves once there is room', async () => {
  const device = deviceWith(roll.everyCategory());
  const { setItem } = device.storage;
  device.storage.setItem = () => Promise.reject(new Error('database or disk is full'));
  await device.launchAndScan();
  await expectCleanEnd(device);
  expect(device.select(app.selectTrouble)).toBe('storageFull');
  device.accept('identical');
  await device.writesDone();

  device.storage.setItem = setItem;
  await device.dispatch(app.startScan());
  expect(device.select(app.selectTrouble)).toBe(null);
  device.calls.length = 0;
  await device.launch();
  expect([device.calls, device.pendingIds(), device.select(app.selectIsPro)]).toEqual([
    [],
    ['fieldCopy'],
    true,
  ]);
});

describe('damaged data', () => {
  const DAMAGE = [
    '',
    '{"version":1,"data":[["field",1',
    'null',
    '{"version":1,"data":[["field",1]]}',
    '{"version":9,"data":[]}',
  ];

  test.each(DAMAGE)(
    'a cache shard that reads %j is rebuilt, and costs nothing else',
    async (text) => {
      const device = await withDecisions();
      const groups = device.groups();
      await device.storage.setItem((await keysOf(device, 'cache.'))[0], text);
      await device.launch();
      expectDecisionsKept(device);
      expect([device.groups(), device.select(app.selectTrouble)]).toEqual([groups, null]);

      device.calls.length = 0;
      await device.launch();
      expect(device.calls).toEqual([]);
    },
  );

  test.each(DAMAGE)(
    'a shard of decisions that reads %j is reported and never overwritten',
    async (text) => {
      const device = await withDecisions();
      const [key] = await keysOf(device, 'decisions');
      await device.storage.setItem(key, text);
      await device.launch();
      device.accept('identical');
      await device.writesDone();
      expect([device.select(app.selectTrouble), await device.storage.getItem(key)]).toEqual([
        'damagedData',
        text,
      ]);
    },
  );

  test('storage that cannot be listed for one launch costs no decision', async () => {
    const device = await withDecisions();
    const { getAllKeys } = device.storage;
    device.storage.getAllKeys = () => Promise.reject(new Error('database is locked'));
    await device.launch();
    expect(device.select(app.selectTrouble)).toBe('damagedData');
    device.accept('screenshot');
    await device.writesDone();

    device.storage.getAllKeys = getAllKeys;
    await device.launch();
    expectDecisionsKept(device);
    expect(device.pendingIds()).toEqual(['fieldCopy', 'screenshot']);
  });

  test.each(['settings', 'scanState', 'summary'])(
    'a damaged %s record costs no decision',
    async (key) => {
      const device = await withDecisions();
      await device.storage.setItem(key, '{"version":1,"da');
      await device.launch();
      await device.dispatch(app.startScan());
      expectDecisionsKept(device);
    },
  );
});

describe('in the middle of a scan', () => {
  const EVENTS = {
    added: ({ library }) => library.put([roll.item('new', 'lake', 77)]),
    removed: ({ library }) => library.remove(['id0']),
    edited: ({ library }) =>
      library.put([roll.item('id1', 'field', 5, { modifiedAt: 2, isEdited: true })]),
    favourited: ({ library }) => library.put([{ id: 'id1', isFavorite: true }]),
    rescanned: (device) => device.dispatch(app.startScan()),
    backgrounded(device) {
      device.dispatch(app.enterBackground());
      return device.dispatch(app.enterForeground());
    },
  };

  test.each(Object.keys(EVENTS))('%s: the end state equals a clean scan’s', (name) =>
    fc.assert(
      fc.asyncProperty(roll.anyItems, fc.integer({ min: 1, max: 40 }), async (items, at) => {
        const device = deviceWith(items);
        let event;
        device.beforeCall = () => {
          if (device.calls.length === at) event = EVENTS[name](device);
        };
        await device.launchAndScan();
        await event;
        await expectCleanEnd(device);
      }),
      { numRuns: 15 },
    ),
  );

  test.each([1, 9, 19, 24])(
    'access withdrawn at read %i fails clearly, and can be retried',
    async (at) => {
      const device = deviceWith(roll.everyCategory());
      device.beforeCall = () => device.calls.length === at && device.library.setAccess('denied');
      await device.launchAndScan();
      expect(device.select(app.selectScan)).toMatchObject({
        status: 'failed',
        failure: 'noAccess',
      });
      expect(device.select(app.selectAccess)).toBe('denied');

      device.library.setAccess('full');
      await device.dispatch(app.enterForeground());
      await expectCleanEnd(device);
    },
  );

  test('a library that never stops changing does not keep the scan going for ever', async () => {
    const device = deviceWith([
      ...roll.everyCategory(),
      roll.item('recording', 'blurred', 9000, { byteSize: 9 }),
    ]);
    device.beforeCall = (_, id) =>
      id === 'recording' && device.library.put([{ id, modifiedAt: device.calls.length + 1 }]);
    await device.launchAndScan();
    expect(device.select(app.selectScanStatus)).toBe('done');
    expect(device.groups().map(({ category }) => category)).toEqual(app.CATEGORIES);
  });
});

test('a change in the library prunes the groups by itself', async () => {
  const device = await deviceWith(roll.everyCategory()).launchAndScan();
  jest.useFakeTimers();
  device.library.remove(['field']);
  await jest.advanceTimersByTimeAsync(CHANGE_SETTLE_MS + 1000);
  expect(device.select(app.selectGroups, 'identical')).toEqual([]);
});

test('a return to the foreground reads the flags afresh', async () => {
  const device = await deviceWith(roll.everyCategory()).launchAndScan();
  device.dispatch(app.enterBackground());
  device.library.put([{ id: 'blurred', isFavorite: true }]);
  await device.dispatch(app.enterForeground());
  expect(device.select(app.selectGroups, 'blurry')).toEqual([]);
});
