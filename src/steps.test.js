import fc from 'fast-check';
import { finish } from '../test/support/assets.js';
import { sort } from './steps.js';

test('the sliced sort agrees with the native one and leaves its input alone', () => {
  const ascending = (a, b) => a - b;
  fc.assert(
    fc.property(fc.array(fc.nat(500), { maxLength: 3000, size: 'max' }), (list) => {
      const sorted = finish(sort(Object.freeze(list), ascending));
      expect(sorted).toEqual([...list].sort(ascending));
    }),
    { numRuns: 20 },
  );
});
