// The fixture is what a released version wrote. It is never regenerated: a new format gets its own.
import * as app from '../src/state/stateApi.js';
import { createMemoryStorage } from '../src/storage/memoryStorage.js';
import fixture from './fixtures/saved-v1.json';
import { createDevice } from './support/device.js';
import { drawPictures } from './support/roll.js';

test('saved data of format version 1 opens whole', async () => {
  const { item, pixels } = await drawPictures();
  const items = fixture.library.map(({ id, picture, ...fields }) => item(id, picture, 0, fields));
  const entries = Object.entries(fixture.saved).map(([key, value]) => [key, JSON.stringify(value)]);
  const device = createDevice({ items, pixels, storage: createMemoryStorage(entries) });

  device.start();
  let firstSummary;
  device.store.subscribe(() => (firstSummary ??= device.select(app.selectSummary)));
  await device.dispatch(app.launch());

  expect(device.select(app.selectTrouble)).toBe(null);
  expect(device.calls).toEqual([]);
  expect(firstSummary).toEqual(fixture.saved.summary.data.summary);
  expect(device.select(app.selectSummary)).toEqual(firstSummary);
  expect(device.select(app.selectEntitlement)).toEqual(fixture.saved.entitlement.data);
  expect(device.select(app.selectSettings)).toEqual(fixture.saved.settings.data);
  expect(device.select(app.selectAsset, 'retouched').isEdited).toBe(true);
  expect(device.groups().map(({ category, status }) => `${category} ${status}`)).toEqual([
    'identical accepted',
    'resaved pending',
    'similar manual',
    'blurry keptAll',
    'screenshot accepted',
  ]);

  await device.dispatch(app.deletePending());
  const left = await device.libraryIds();
  const gone = items.map(({ id }) => id).filter((id) => !left.includes(id));
  expect(gone).toEqual(['fieldCopy', 'hill1', 'screenshot', 'large']);
});
