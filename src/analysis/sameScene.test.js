import fc from 'fast-check';
import { drawnOn, laidOn, pictureOf } from '../../test/support/pictures.js';
import {
  blurred,
  captioned,
  edited,
  flat,
  page,
  receipt,
  retake,
  scene,
} from '../../tools/pictures/picturesApi.js';
import { isSameScene } from './analysisApi.js';

/** The verdict, which must not depend on the order. */
async function areOneScene(...images) {
  const [a, b] = await Promise.all(images.map((image) => pictureOf(image)));
  const verdict = isSameScene(a, b);
  expect(isSameScene(b, a)).toBe(verdict);
  return verdict;
}

const areTwoTakes = async (first, second) =>
  areOneScene(retake(await first, 1), retake(await second, 2));

let hill;
beforeAll(async () => (hill = await scene('hill')));

const filtered = (edit) => () => edited(hill, edit);
const eyes = (height) =>
  [490, 534]
    .map((x) => `<ellipse cx="${x}" cy="330" rx="10" ry="${height}" fill="#222"/>`)
    .join('');
const withFace = (eyeHeight) =>
  drawnOn(hill, `<ellipse cx="512" cy="350" rx="70" ry="90" fill="#d9a07c"/>${eyes(eyeHeight)}`);

test.each([
  ['a hand-held shift', () => hill],
  ['another exposure', filtered((image) => image.linear(0.8, 0))],
  ['missed focus', () => blurred(hill, 1.5)],
  [
    'a step closer',
    filtered((image) => image.extract({ left: 90, top: 20, width: 920, height: 690 })),
  ],
  ['a smaller size', filtered((image) => image.resize(400))],
])('a re-take with %s is the same scene', async (_, draw) => {
  expect(await areTwoTakes(hill, draw())).toBe(true);
});

test('a re-take with a blink is the same scene', async () => {
  expect(await areTwoTakes(withFace(7), withFace(1.5))).toBe(true);
});

test.each([
  ['exposure', filtered((image) => image.linear(0.92, 0))],
  ['focus', () => blurred(hill, 1.2)],
])('from a tripod, a change of %s leaves the same scene', async (_, draw) => {
  expect(await areOneScene(hill, draw())).toBe(true);
});

test.each([
  ['a caption', () => captioned(hill)],
  ['a sticker', () => drawnOn(hill, '<circle cx="700" cy="150" r="12" fill="#e22"/>')],
  ['a warm filter', filtered((image) => image.linear([1.06, 1, 0.92], [0, 0, 0]))],
  ['more contrast', filtered((image) => image.linear(1.08, -10))],
  ['no colour', filtered((image) => image.greyscale())],
])('an export with %s is no re-take', async (_, edit) => {
  expect(await areOneScene(hill, edit())).toBe(false);
});

test('colour and black-and-white are not the same scene, even from two takes', async () => {
  expect(
    await areTwoTakes(
      hill,
      edited(hill, (image) => image.greyscale()),
    ),
  ).toBe(false);
});

test('someone else in front of the same view is another scene', async () => {
  const person = (coat) =>
    drawnOn(hill, `<ellipse cx="512" cy="520" rx="130" ry="220" fill="${coat}"/>`);
  expect(await areTwoTakes(person('#b22'), person('#24a'))).toBe(false);
});

test('two places are never the same scene', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(), async (seed) => {
      expect(await areOneScene(scene(seed), scene(seed + 1))).toBe(false);
    }),
    { numRuns: 10 },
  );
});

const CREASES = `<filter id="creases"><feTurbulence baseFrequency="0.013" numOctaves="3"/>
  <feColorMatrix values="0 0 0 0 0 0 0 0 0 0 0 0 0 0 0 0.45 0 0 0 0"/></filter>
  <rect width="100%" height="100%" filter="url(#creases)"/>`;
const total = (seed) => receipt(1, { total: 1111 * seed });

test.each([
  ['pages with other words', page],
  ['receipts from one shop', receipt],
  ['receipts that differ in their total alone', total],
  ['creased receipts', (seed) => drawnOn(total(seed), CREASES)],
  ['slightly soft receipts', async (seed) => blurred(await total(seed), 1.4)],
  ['slides, light on dark', async (seed) => edited(await page(seed), (image) => image.negate())],
  ['pages on a busy background', (seed) => laidOn(hill, page(seed), 600)],
  ['small pages on a busy background', (seed) => laidOn(hill, page(seed), 300)],
  ['pages too small to read', (seed) => laidOn(hill, page(seed), 180)],
  ['receipts on a busy background', (seed) => laidOn(hill, receipt(seed), 420)],
])('%s are different, hand-held or not', async (_, draw) => {
  const [first, second] = await Promise.all([draw(1), draw(2)]);
  expect(await areTwoTakes(first, second)).toBe(false);
  expect(await areOneScene(first, second)).toBe(false);
});

test.each(['#000', '#fff', '#25c'])(
  'a flat frame of %s matches nothing, not even itself',
  async (colour) => {
    expect(await areOneScene(flat(colour), flat(colour))).toBe(false);
  },
);
